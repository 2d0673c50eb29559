import BackupScreen from './BackupScreen';

export const backupFeature = { screens: { Backup: { component: BackupScreen } } };

import { usePreventRemove } from '@react-navigation/native';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import BackupMenu from './BackupMenu';
import ImportOutcome from './ImportOutcome';
import ImportPreview from './ImportPreview';
import TaskProgress from './TaskProgress';
import { useExport } from './useExport';
import { useImport } from './useImport';
import { useTask } from './useTask';

export default function BackupScreen() {
  const { progress, runTask, cancelTask } = useTask();
  const importing = useImport(runTask);
  const { notice, dismissNotice, exportFile } = useExport(runTask);
  const { stage } = importing;
  const header = <TopBar title="Backup and import" />;

  // Back leaves the current step of an unfinished import or export, not the screen.
  const hasOpenStep = progress !== null || (stage !== null && stage.name !== 'done');
  usePreventRemove(hasOpenStep, progress ? cancelTask : importing.closeStage);

  function chooseFile() {
    dismissNotice();
    importing.chooseFile();
  }

  if (progress) {
    return (
      <Screen header={header}>
        <TaskProgress {...progress} onCancel={cancelTask} />
      </Screen>
    );
  }
  if (stage?.name === 'preview') {
    return (
      <ImportPreview
        stage={stage}
        onChoose={importing.chooseForSession}
        onConfirm={importing.confirmImport}
        onClose={importing.closeStage}
      />
    );
  }
  if (stage) {
    return (
      <Screen header={header}>
        <ImportOutcome importing={importing} />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable
      header={header}
      footer={notice && <Notice {...notice} onDismiss={dismissNotice} />}
    >
      <BackupMenu onChooseFile={chooseFile} onExport={exportFile} />
    </Screen>
  );
}

import { algPrefsDocument } from './algPrefs';
import { entryDocument } from './entry';
import { playbackDocument } from './playback';
import { settingsDocument } from './settings';

export const DOCUMENTS = [settingsDocument, entryDocument, playbackDocument, algPrefsDocument];

import { algMarksDocument } from './algMarks';
import { algPrefsDocument } from './algPrefs';
import { entryDocument } from './entry';
import { freePlayDocument } from './freePlay';
import { lessonsDocument } from './lessons';
import { playbackDocument } from './playback';
import { scanDocument } from './scan';
import { settingsDocument } from './settings';
import { timerDocument } from './timer';
import { trainerDocument } from './trainer';

export const DOCUMENTS = [
  settingsDocument,
  entryDocument,
  scanDocument,
  playbackDocument,
  algPrefsDocument,
  algMarksDocument,
  trainerDocument,
  lessonsDocument,
  freePlayDocument,
  timerDocument,
];

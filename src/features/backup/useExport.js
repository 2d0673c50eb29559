import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStoreApi } from '../../store/useAppStore';
import { writeBackup } from './formats/backupFile';
import { writeCsTimerJson } from './formats/csTimerJson';
import { writeTimesCsv } from './formats/timesCsv';

// No message says "saved": neither platform reports whether the user closed the share sheet.
const EXPORTS = {
  backup: {
    label: 'backup',
    extension: 'json',
    mimeType: 'application/json',
    writeFile: writeBackup,
    message: 'Backup made. Keep a copy somewhere other than this phone.',
  },
  csTimer: {
    label: 'cstimer',
    // csTimer's own exports are .txt files.
    extension: 'txt',
    mimeType: 'text/plain',
    writeFile: writeCsTimerJson,
    message:
      'In csTimer, choose “Import session(s) from other timers”. Its “Import from file” replaces the times there.',
  },
  csv: {
    label: 'times',
    extension: 'csv',
    mimeType: 'text/csv',
    writeFile: writeTimesCsv,
    message: 'Spreadsheet made. Its dates are in UTC.',
  },
};

const FAILURE_NOTICE = {
  tone: 'error',
  message: 'The file could not be made. Check that this phone has free space, then try again.',
};

const INCOMPLETE_NOTICE = {
  tone: 'warning',
  message: 'The file lacks the data that could not be read. Restart the app, then export again.',
};

/** `exportFile(kind)` writes and shares a key of EXPORTS. `notice` is null or its outcome. */
export function useExport(runTask) {
  const { files } = useServices();
  const store = useAppStoreApi();
  const [notice, setNotice] = useState(null);

  async function writeAndShare({ runPhase, showProgress }, kind) {
    const { label, extension, mimeType, writeFile, message } = EXPORTS[kind];
    setNotice(null);
    const state = store.getState();
    const name = `quarterturn-${label}-${lightFormat(new Date(), 'yyyy-MM-dd-HHmm')}.${extension}`;
    const file = files.createExport({ name, mimeType });
    try {
      await runPhase('Making the file', writeFile(state, file.append));
    } catch (error) {
      files.deleteCachedFiles();
      throw error;
    }
    showProgress('Choose where to save it', 1);
    await file.share();
    setNotice(state.hasFailedRead() ? INCOMPLETE_NOTICE : { tone: 'success', message });
  }

  return {
    notice,
    dismissNotice: () => setNotice(null),
    exportFile: (kind) =>
      runTask(
        (task) => writeAndShare(task, kind),
        () => setNotice(FAILURE_NOTICE),
      ),
  };
}

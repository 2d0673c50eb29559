import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStoreApi } from '../../store/useAppStore';
import { writeBackup } from './formats/backupFile';
import { writeCsTimerJson } from './formats/csTimerJson';
import { writeTimesCsv } from './formats/timesCsv';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from './importErrors';

const EXPORTS = {
  backup: { label: 'backup', extension: 'json', mimeType: 'application/json', write: writeBackup },
  // csTimer's own exports are .txt files.
  csTimer: { label: 'cstimer', extension: 'txt', mimeType: 'text/plain', write: writeCsTimerJson },
  csv: { label: 'times', extension: 'csv', mimeType: 'text/csv', write: writeTimesCsv },
};

const FAILURE_NOTICE = {
  tone: 'error',
  message: 'The file could not be made. Check that this phone has free space, then try again.',
};

function describeExport(name, { textLength, hasUnreadableData }) {
  if (hasUnreadableData) {
    const message = `${name} lacks the data that could not be read. Restart the app, then export again.`;
    return { tone: 'warning', message };
  }
  if (textLength > MAX_FILE_BYTES) {
    const message = `${name} is over ${MAX_FILE_MEGABYTES} MB, more than Quarterturn can import. Export your times for csTimer as well, which makes a smaller file.`;
    return { tone: 'warning', message };
  }
  // Neither platform reports whether the user saved the file or closed the share sheet.
  return { tone: 'success', message: `Made ${name}. Keep a copy somewhere other than this phone.` };
}

/** `exportFile(kind)` writes and shares a key of EXPORTS. `notice` is null or its outcome. */
export function useExport(runTask) {
  const { files } = useServices();
  const store = useAppStoreApi();
  const [notice, setNotice] = useState(null);

  async function writeAndShare({ runPhase, showProgress }, { label, extension, mimeType, write }) {
    setNotice(null);
    const state = store.getState();
    const name = `quarterturn-${label}-${lightFormat(new Date(), 'yyyy-MM-dd-HHmm')}.${extension}`;
    const file = files.createExport({ name, mimeType });
    let textLength = 0;

    function appendText(text) {
      textLength += text.length;
      file.append(text);
    }

    try {
      await runPhase('Making the file', write(state, appendText));
    } catch (error) {
      files.deleteExports();
      throw error;
    }
    showProgress('Choose where to save it', 1);
    await file.share();
    setNotice(describeExport(name, { textLength, hasUnreadableData: state.hasUnreadableData }));
  }

  return {
    notice,
    dismissNotice: () => setNotice(null),
    exportFile: (kind) =>
      runTask(
        (task) => writeAndShare(task, EXPORTS[kind]),
        () => setNotice(FAILURE_NOTICE),
      ),
  };
}

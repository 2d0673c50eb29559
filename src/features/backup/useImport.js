import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAppStoreApi } from '../../store/useAppStore';
import { ImportError } from './importErrors';
import { createImportRecords, createPreview } from './importPlan';
import { openFile } from './openFile';

const READ_FAILURE_MESSAGE =
  'This file could not be opened. Save it on this phone, check that there is free space, then choose it again.';

/**
 * Owns an import. `stage` is null or has a `name`:
 * - 'dateOrder', with the `file` and the `message` that `chooseDateOrder` answers;
 * - 'failed', with a `message`;
 * - 'preview', with `fileName`, `preview`, `choices` and `hasWriteFailed`;
 * - 'done', with `timeCount`, `isBackup` and the `puzzleId` of the newest solve.
 */
export function useImport(runTask) {
  const { files, createId } = useServices();
  const store = useAppStoreApi();
  const [stage, setStage] = useState(null);

  function showReadError(error) {
    const message = error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE;
    setStage({ name: 'failed', message });
  }

  async function openPreview({ runPhase }, file, dateOrder) {
    try {
      const parsedFile = await runPhase('Reading the file', file.read({ dateOrder }));
      const previewSteps = createPreview(parsedFile, store.getState().times);
      const preview = await runPhase('Comparing with your times', previewSteps);
      setStage({ name: 'preview', fileName: file.name, preview, choices: {} });
    } catch (error) {
      if (error.code !== 'ambiguousDate') throw error;
      setStage({ name: 'dateOrder', file, message: error.message });
    }
  }

  async function pickAndPreview(task) {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return;
    setStage(null);
    try {
      const read = await task.runPhase('Opening the file', openFile(pickedFile));
      await openPreview(task, { name: pickedFile.name, read });
    } finally {
      pickedFile.release();
    }
  }

  async function importPreview({ signal, runPhase, showProgress }) {
    const { preview, choices } = stage;
    const { sessions: storedSessions, importData } = store.getState();
    const steps = createImportRecords(preview, { choices, storedSessions, createId });
    const records = await runPhase('Preparing your times', steps);
    const { result, cancel } = importData(records, {
      onProgress: (fraction) => showProgress('Importing', fraction),
    });
    signal.addEventListener('abort', cancel);
    const { timeCount } = await result;
    const isBackup = records.documents !== undefined;
    setStage({ name: 'done', timeCount, isBackup, puzzleId: records.times.at(-1)?.puzzleId });
  }

  return {
    stage,
    closeStage: () => setStage(null),
    chooseFile: () => runTask(pickAndPreview, showReadError),
    chooseDateOrder: (dateOrder) =>
      runTask((task) => openPreview(task, stage.file, dateOrder), showReadError),
    chooseForSession: (sessionId, choice) =>
      setStage({ ...stage, choices: { ...stage.choices, [sessionId]: choice } }),
    confirmImport: () => runTask(importPreview, () => setStage({ ...stage, hasWriteFailed: true })),
  };
}

import { CancellationError } from '../solvers/search/job';
import { createStep } from './solverStep';
import { loadTables, saveTables } from './tableTransfer';

/** Lower values run first and interrupt higher ones, which restart their current step later. */
export const PRIORITY = { request: 0, save: 1, preparation: 2 };

// The part of a job's progress that stands for its tables, when some have to be built.
const TABLE_PROGRESS_SHARE = 0.7;

const JOB_DEFAULTS = {
  selectTableSets: () => [],
  runWithoutTables: null,
  run: () => {},
  onProgress: () => {},
};

/**
 * Runs jobs on the worker, one step at a time. A step either brings one missing table set into
 * memory, from the cache or by building it, or runs a job whose tables are all in memory.
 */
export function createSolverQueue({ transport, tableCache }) {
  let jobs = [];
  let solvers = null;
  let active = null;

  /**
   * Adds a job and returns `{ result, cancel }`. `selectTableSets(solvers)` returns the sets that
   * must be in memory before `run(step, reportProgress)` produces the result. If a set is
   * missing, `runWithoutTables(step, solvers)` runs first, once, and may produce the result instead.
   */
  function addJob(fields) {
    const job = { ...JOB_DEFAULTS, ...fields, progress: 0 };
    const result = new Promise((resolve, reject) => Object.assign(job, { resolve, reject }));
    // Cancelling is not an error for a caller that has stopped waiting for the result.
    result.catch(() => {});
    jobs.push(job);
    scheduleUpdate();
    return { result, cancel: () => rejectJob(job, new CancellationError()) };
  }

  function removeJob(job) {
    jobs = jobs.filter((item) => item !== job);
    scheduleUpdate();
  }

  function resolveJob(job, value) {
    removeJob(job);
    job.resolve(value);
  }

  function rejectJob(job, error) {
    removeJob(job);
    job.reject(error);
  }

  // Deferred, so that a job which is cancelled and replaced at once keeps its table build.
  function scheduleUpdate() {
    Promise.resolve().then(updateActiveStep);
  }

  function updateActiveStep() {
    const topPriority = Math.min(...jobs.map(({ priority }) => priority));
    const topJobs = jobs.filter(({ priority }) => priority === topPriority);
    if (active) {
      const { job: activeJob, step } = active;
      const isNeeded = (job) => job === activeJob || findTableSetIndex(job, step.tableSetId) >= 0;
      if (!topJobs.some(isNeeded)) step.cancel();
    } else if (topJobs.length > 0) {
      startStep(topJobs[0]);
    }
  }

  async function startStep(job) {
    const step = createStep(transport);
    active = { job, step };
    try {
      await advanceJob(job, step);
    } catch (error) {
      if (!step.isCancelled()) rejectJob(job, error);
    }
    active = null;
    scheduleUpdate();
  }

  async function advanceJob(job, step) {
    solvers ??= await step.runTask({ type: 'describeSolvers' });
    const tableSets = job.selectTableSets(solvers);
    const tableSetIds = tableSets.map(({ id }) => id);
    const missingIndex = await step.runTask({ type: 'pinTables', tableSetIds });
    step.checkCancelled();
    if (missingIndex >= 0 && job.runWithoutTables) {
      const earlyValue = await job.runWithoutTables(step, solvers);
      job.runWithoutTables = null;
      if (earlyValue) resolveJob(job, earlyValue);
      return;
    }
    if (missingIndex >= 0) {
      await provideTables(tableSets[missingIndex], step);
      return;
    }

    const startProgress = job.progress;
    const value = await job.run(step, (fraction) =>
      reportProgress(job, startProgress + fraction * (1 - startProgress)),
    );
    resolveJob(job, value);
  }

  async function provideTables(tableSet, step) {
    step.tableSetId = tableSet.id;
    if (await loadTables(tableSet, tableCache, step)) return;
    await step.runLongTask({ type: 'buildTables', tableSetId: tableSet.id }, (fraction) =>
      reportBuildProgress(tableSet.id, fraction),
    );
    // A failed save only means that the next launch builds the tables again.
    addJob({
      priority: PRIORITY.save,
      run: (saveStep) => saveTables(tableSet, tableCache, saveStep),
    });
  }

  /** Returns the index of the set among those that `job` needs, or -1. */
  function findTableSetIndex(job, tableSetId) {
    if (tableSetId === null) return -1;
    return job.selectTableSets(solvers).findIndex(({ id }) => id === tableSetId);
  }

  function reportBuildProgress(tableSetId, fraction) {
    for (const job of jobs) {
      const index = findTableSetIndex(job, tableSetId);
      if (index < 0) continue;
      const tableSetCount = job.selectTableSets(solvers).length;
      reportProgress(job, (TABLE_PROGRESS_SHARE * (index + fraction)) / tableSetCount);
    }
  }

  function reportProgress(job, progress) {
    if (!jobs.includes(job) || progress <= job.progress) return;
    job.progress = progress;
    job.onProgress(progress);
  }

  return { addJob };
}

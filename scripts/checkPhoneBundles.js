/**
 * Exports the Android and iOS bundles and runs the solver through each one's worker path.
 * A mistake in the worklets configuration passes the export, Jest and the preview, but fails here.
 * The bundles run in V8 against a mock of the native module: this does not test Hermes or threads.
 */
const { exportBundles } = require('./phoneBundle/exportBundles');
const { loadBundle } = require('./phoneBundle/loadBundle');
const { WORKER_CHECKS } = require('./phoneBundle/workerChecks');

async function checkPhoneBundles() {
  for (const { platform, bundlePath } of exportBundles(['android', 'ios'])) {
    const bundle = loadBundle(bundlePath);
    for (const [title, runCheck] of Object.entries(WORKER_CHECKS)) {
      await runCheck(bundle);
      console.log(`${platform}: ${title}`);
    }
  }
}

// Node exits with code 0 if a promise never settles, so success has to be explicit.
process.exitCode = 1;
checkPhoneBundles().then(() => {
  process.exitCode = 0;
});

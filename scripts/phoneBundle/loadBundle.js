const assert = require('node:assert/strict');
const fs = require('node:fs');
const vm = require('node:vm');
const { version: workletsVersion } = require('react-native-worklets/package.json');
const { createWorkletsModule } = require('./workletsModule');

// From react-native-worklets: RuntimeKind in src/runtimeKind.ts, and bundleMode/index.js.
const RUNTIME_KIND = { main: 1, worker: 3 };
const WORKLETS_ENTRY_MODULE_ID = -2;

/** Evaluates the bundle in a new context and runs only the worklets entry, as ScriptLoader.h does. */
function createRuntime(script, runtimeKind, workletsModule) {
  const runtime = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  Object.assign(runtime, {
    global: runtime,
    performance,
    nativeLoggingHook: console.log,
    __RUNTIME_KIND: runtimeKind,
    __workletsModuleProxy: workletsModule,
    _WORKLETS_VERSION_CPP: workletsVersion,
  });
  script.runInContext(runtime);
  runtime.__r(WORKLETS_ENTRY_MODULE_ID);
  return runtime;
}

/** Removes the `__r(id)` statements at the end of a bundle, which would start the app. */
function removeEntryCalls(source) {
  return source.replace(/^__r\(-?\d+\);$/gm, '');
}

/** Returns `{ getFunction, copyToMain }` for the bundle's main runtime. */
function loadBundle(bundlePath) {
  const source = fs.readFileSync(bundlePath, 'utf8');
  const moduleSources = source.split(/^__d\(/m);
  const script = new vm.Script(removeEntryCalls(source), { filename: bundlePath });
  const workletsModule = createWorkletsModule({
    getMainRuntime: () => mainRuntime,
    createWorkerRuntime: () => createRuntime(script, RUNTIME_KIND.worker, workletsModule),
  });
  const mainRuntime = createRuntime(script, RUNTIME_KIND.main, workletsModule);
  assert.equal(mainRuntime._WORKLETS_BUNDLE_MODE_ENABLED, true, 'Bundle Mode is disabled');

  return {
    /** Returns the function that a module of the bundle exports as `name`. */
    getFunction(name) {
      const exportPattern = new RegExp(`exports(\\.|, ")${name}\\b`);
      const moduleSource = moduleSources.find((item) => exportPattern.test(item));
      assert.ok(moduleSource, `No module has an export with name "${name}"`);
      const [, moduleId] = moduleSource.match(/^\},(\d+),\[/m);
      return mainRuntime.__r(Number(moduleId))[name];
    },
    /** Worklets serializes only objects whose prototype belongs to the sending runtime. */
    copyToMain: (value) => mainRuntime.JSON.parse(JSON.stringify(value)),
  };
}

module.exports = { loadBundle };

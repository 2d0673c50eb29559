/**
 * A mock of the native module of react-native-worklets (JSIWorkletsModuleProxy.cpp), limited to what
 * the solver uses. A runtime is the global object of a V8 context.
 */

/** A value in transit. `copyTo(runtime)` recreates it from that runtime's own constructors. */
function createSerializable(copyTo) {
  return { __serializableRef: true, copyTo };
}

function serializePrimitive(value) {
  return createSerializable(() => value);
}

function copyProperties(properties, runtime) {
  const copy = new runtime.Object();
  for (const [key, value] of Object.entries(properties)) copy[key] = value.copyTo(runtime);
  return copy;
}

const SERIALIZERS = {
  createSerializableString: serializePrimitive,
  createSerializableNumber: serializePrimitive,
  createSerializableBoolean: serializePrimitive,
  createSerializableUndefined: () => serializePrimitive(undefined),
  createSerializableNull: () => serializePrimitive(null),
  createSerializableArray: (items) =>
    createSerializable((runtime) => runtime.Array.from(items, (item) => item.copyTo(runtime))),
  createSerializableObject: (properties) =>
    createSerializable((runtime) => copyProperties(properties, runtime)),
  createSerializableWorklet: (properties) =>
    createSerializable((runtime) => runtime.__valueUnpacker(copyProperties(properties, runtime))),
  createSerializableImport: (moduleId, exportName) =>
    createSerializable((runtime) => runtime.__r(moduleId)[exportName]),
  createSerializableError: (name, message, stack) =>
    createSerializable((runtime) => Object.assign(new runtime.Error(message), { name, stack })),
  createSerializableArrayBufferView(typeName, buffer, byteOffset, length) {
    const bytes = new Uint8Array(buffer).slice();
    return createSerializable(
      (runtime) => new runtime[typeName](new runtime.Uint8Array(bytes).buffer, byteOffset, length),
    );
  },
  createSerializableNonWorkletFunction: (callback, name) =>
    createSerializable((runtime) =>
      Object.assign(runtime.__remoteFunctionUnpacker(name), { callback }),
    ),
};

/** Returns `runtime`'s handle on `cell`, which holds a value that all runtimes share. */
function createSynchronizableHandle(cell, runtime) {
  return Object.assign(new runtime.Object(), {
    cell,
    copyTo: (target) => target.__synchronizableUnpacker(createSynchronizableHandle(cell, target)),
  });
}

function createWorkletsModule({ getMainRuntime, createWorkerRuntime }) {
  return {
    ...SERIALIZERS,
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    runOnUISync() {},

    createSynchronizable: (value) => createSynchronizableHandle({ value }, getMainRuntime()),
    synchronizableGetBlocking: ({ cell }) => cell.value.copyTo(getMainRuntime()),
    synchronizableSetBlocking({ cell }, value) {
      cell.value = value;
    },

    createWorkletRuntime(name, initializer) {
      const runtime = createWorkerRuntime();
      initializer.copyTo(runtime)();
      return runtime;
    },
    scheduleOnRuntime: (runtime, worklet) => setImmediate(() => worklet.copyTo(runtime)()),
    // Synchronous, so that a progress callback can cancel a task that is still running.
    scheduleOnRN: ({ callback }, args) => callback(...args.copyTo(getMainRuntime())),
    handlePromise: ({ callback }, value) => callback(value.copyTo(getMainRuntime())),
  };
}

module.exports = { createWorkletsModule };

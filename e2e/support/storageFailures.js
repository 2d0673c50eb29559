const STORE_NAMES = { storage: 'storage', tableCache: 'keyval' };

/** Runs in the page: makes the `methodNames` of one IndexedDB store throw until it is repaired. */
function wrapObjectStore({ storeName, methodNames }) {
  globalThis.failedRequestCount = 0;
  for (const methodName of methodNames) {
    const method = IDBObjectStore.prototype[methodName];
    IDBObjectStore.prototype[methodName] = function (...parameters) {
      if (this.name !== storeName || sessionStorage.isStoreRepaired) {
        return method.apply(this, parameters);
      }
      globalThis.failedRequestCount++;
      throw new Error(`Simulated failure of ${storeName}.${methodName}`);
    };
  }
}

/**
 * Makes `methodNames` ("get", "put") of the preview's "storage" or "tableCache" fail, from the next
 * start of the app until `repairStore` is called.
 */
export async function breakStore(page, store, methodNames) {
  await page.addInitScript(wrapObjectStore, { storeName: STORE_NAMES[store], methodNames });
  return {
    getFailureCount: () => page.evaluate(() => globalThis.failedRequestCount),
    repairStore: () => page.evaluate(() => (sessionStorage.isStoreRepaired = 'true')),
  };
}

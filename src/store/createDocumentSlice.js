/**
 * Returns the store slice of a document: one value, held in `store[key]` and stored under `key`.
 * A document is a format (see storedFormat.js) plus `key` and `createActions(updateValue, services)`.
 */
export function createDocumentSlice(definition, { set, get, persistence, services }) {
  const { key } = definition;

  function updateValue(computeValue) {
    const value = computeValue(get()[key]);
    if (value === get()[key]) return;
    set({ [key]: value });
    persistence.writeValue(key, definition, value);
  }

  return {
    createDefaults: () => ({ [key]: definition.parse(undefined) }),
    actions: definition.createActions(updateValue, services),
    loadData: async () => set({ [key]: await persistence.readValue(key, definition) }),
  };
}

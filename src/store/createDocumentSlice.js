/**
 * Returns the store slice of a document: one value, held in `store[key]` and stored under `key`.
 * A document is a format (see storedFormat.js) plus `key`, `createActions(updateValue, services)`
 * and the pure `merge(current, imported)`, which adds a backup's value without losing the user's.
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

    /** Takes `documents[key]` whole while the document is at its defaults, and merges otherwise. */
    importDocument(documents) {
      if (!Object.hasOwn(documents, key)) return;
      const isDefault = JSON.stringify(get()[key]) === JSON.stringify(definition.parse(undefined));
      updateValue((value) =>
        isDefault ? documents[key] : definition.merge(value, documents[key]),
      );
    },
  };
}

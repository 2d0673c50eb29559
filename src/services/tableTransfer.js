/**
 * Moves table sets between the worker and the table cache, one chunk at a time.
 *
 * A table cache has `readManifest(id)`, `writeManifest(id, manifest)`, `readChunk(id, index)`,
 * `writeChunk(id, index, bytes)` and `remove(id)`. `step` is described in solverStep.js.
 */

/** Loads `tableSet` into the worker. Returns false if it is absent, outdated or damaged. */
export async function loadTables({ id, version }, tableCache, step) {
  try {
    const manifest = await tableCache.readManifest(id);
    if (manifest?.version !== version) return false;
    const chunkCount = await step.runTask({ type: 'startImport', layout: manifest.layout });
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      step.checkCancelled();
      const bytes = await tableCache.readChunk(id, chunkIndex);
      const chunk = { bytes, checksum: manifest.chunkChecksums[chunkIndex] };
      await step.runTask({ type: 'importChunk', chunkIndex, chunk });
    }
    await step.runTask({ type: 'commitImport', tableSetId: id });
    return true;
  } catch {
    await step.runTask({ type: 'abortImport' });
    return false;
  }
}

/** Saves `tableSet`. The manifest is written last, so an interrupted save counts as absent. */
export async function saveTables({ id, version }, tableCache, step) {
  const description = await step.runTask({ type: 'startExport', tableSetId: id });
  if (!description) return;
  await tableCache.remove(id);
  const chunkChecksums = [];
  for (let chunkIndex = 0; chunkIndex < description.chunkCount; chunkIndex++) {
    step.checkCancelled();
    const chunk = await step.runTask({ type: 'exportChunk', tableSetId: id, chunkIndex });
    await tableCache.writeChunk(id, chunkIndex, chunk.bytes);
    chunkChecksums.push(chunk.checksum);
  }
  await tableCache.writeManifest(id, { version, layout: description.layout, chunkChecksums });
}

// Module hooks that let Node import src/ as Metro does: ES modules, no extensions, plain JSON.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const SOURCE_URL = new URL('../src/', import.meta.url).href;

export function resolve(specifier, context, nextResolve) {
  const lacksExtension = specifier.startsWith('.') && path.extname(specifier) === '';
  return nextResolve(lacksExtension ? `${specifier}.js` : specifier, context);
}

export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_URL)) return nextLoad(url, context);
  const text = await readFile(new URL(url), 'utf8');
  const source = url.endsWith('.json') ? `export default ${text};` : text;
  return { format: 'module', source, shortCircuit: true };
}

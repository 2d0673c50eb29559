const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { default: DependencyGraph } = require('@expo/metro/metro/node-haste/DependencyGraph');
const { getDefaultConfig } = require('expo/metro-config');
const { getBundleModeMetroConfig } = require('react-native-worklets/bundleMode');

const workletsDirectory = path.dirname(require.resolve('react-native-worklets/package.json'));
const generatedDirectory = path.join(workletsDirectory, '.worklets');

// The worklets Babel plugin writes its modules after Metro has crawled the project, so they are
// absent from the file map and a first export fails with "Failed to get the SHA-1".
const { getOrComputeSha1 } = DependencyGraph.prototype;
DependencyGraph.prototype.getOrComputeSha1 = async function computeSha1(filePath) {
  if (!filePath.startsWith(generatedDirectory)) return getOrComputeSha1.call(this, filePath);
  const content = await fs.promises.readFile(filePath);
  return { content, sha1: crypto.createHash('sha1').update(content).digest('hex') };
};

// A reinstall empties generatedDirectory. A new cacheVersion then invalidates the cached transforms
// that import from it.
const cacheIdPath = path.join(generatedDirectory, 'cache-id');
if (!fs.existsSync(cacheIdPath)) fs.writeFileSync(cacheIdPath, crypto.randomUUID());

const config = getBundleModeMetroConfig(getDefaultConfig(__dirname));
config.cacheVersion = fs.readFileSync(cacheIdPath, 'utf8');

module.exports = config;

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

/** Exports release bundles as unminified JavaScript and returns `{ platform, bundlePath }` each. */
function exportBundles(platforms) {
  const exportArguments = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--no-bytecode', '--no-minify'],
    ...['--max-workers', String(os.availableParallelism())],
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });

  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const { fileMetadata } = JSON.parse(fs.readFileSync(metadataPath, 'utf8'));
  return platforms.map((platform) => ({
    platform,
    bundlePath: path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
  }));
}

module.exports = { exportBundles };

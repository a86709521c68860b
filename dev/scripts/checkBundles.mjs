// Prints the size of each exported phone bundle, and fails when one holds development code.
// Usage: node checkBundles.mjs <output directory of `expo export --source-maps`>
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PRODUCTION_SOURCE_PATTERN =
  /^\/(index\.js$|App\.js$|src\/(?!.*__tests__\/)|assets\/|node_modules\/)/;

const outputDirectory = process.argv[2];

function readJson(filePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath)));
}

function formatTotalSize(filePaths) {
  const sizes = filePaths.map((filePath) => statSync(path.join(outputDirectory, filePath)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform, { bundle, assets }) {
  // Metro's virtual modules have no leading slash.
  const sources = readJson(`${bundle}.map`).sources.filter((source) => source.startsWith('/'));
  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js.`);
  }
  const unexpectedPaths = sources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source));
  if (unexpectedPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${unexpectedPaths.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; ${formatTotalSize([bundle])} of`,
    `bytecode and ${formatTotalSize(assets.map((asset) => asset.path))} of assets`,
  );
}

for (const [platform, files] of Object.entries(readJson('metadata.json').fileMetadata)) {
  checkBundle(platform, files);
}

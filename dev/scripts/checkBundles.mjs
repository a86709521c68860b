// Fails when an exported phone bundle holds development code.
// Usage: node checkBundles.mjs <output directory of `expo export --source-maps`>
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PRODUCTION_SOURCE_PATTERN = /^\/(index\.js$|App\.js$|src\/|assets\/|node_modules\/)/;
const PLATFORMS = ['ios', 'android'];

function readBundledPaths(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .filter((source) => source.startsWith('/'));
}

for (const platform of PLATFORMS) {
  const bundledPaths = readBundledPaths(process.argv[2], platform);
  if (!bundledPaths.includes('/App.js')) {
    throw new Error(`The ${platform} source map does not list /App.js.`);
  }
  const unexpectedPaths = bundledPaths.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source));
  if (unexpectedPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${unexpectedPaths.join(', ')}`);
  }
  console.log(`${platform}: ${bundledPaths.length} modules, none from dev/`);
}

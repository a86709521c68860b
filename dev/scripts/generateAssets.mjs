// Draws the app's icons from the logo's SVG paths and writes them to assets/.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.mjs';

const OUTPUT_DIRECTORY = new URL('../../assets/', import.meta.url);
const logo = JSON.parse(await readFile(new URL('../../src/constants/logo.json', import.meta.url)));

const COLOR_MARK = `
  <path d="${logo.ring.path}" fill="${logo.ring.color}" />
  <path d="${logo.quarter.path}" fill="${logo.quarter.color}" />`;

// In a single colour, only a gap separates the quarter from the ring.
const SILHOUETTE_MARK = `
  <path d="${logo.ring.path}" fill="white" transform="translate(-3 3)" />
  <path d="${logo.quarter.path}" fill="white" transform="translate(3 -3)" />`;

const SQUARE_TILE = `<rect width="100" height="100" fill="${logo.tile.color}" />`;
const ROUNDED_TILE = `<rect width="100" height="100" rx="${logo.tile.cornerScale * 100}" fill="${logo.tile.color}" />`;

// Android's launchers may mask all but the central 61% of an adaptive or monochrome icon.
const ASSETS = [
  { fileName: 'icon.png', size: 1024, tile: SQUARE_TILE, mark: COLOR_MARK, scale: 0.64 },
  { fileName: 'adaptive-icon.png', size: 1024, mark: COLOR_MARK, scale: 0.43 },
  { fileName: 'monochrome-icon.png', size: 1024, mark: SILHOUETTE_MARK, scale: 0.38 },
  { fileName: 'notification-icon.png', size: 96, mark: SILHOUETTE_MARK, scale: 0.82 },
  { fileName: 'splash-icon.png', size: 1024, tile: ROUNDED_TILE, mark: COLOR_MARK, scale: 0.56 },
];

function createHtml({ tile = '', mark, scale }) {
  return `
    <body style="margin: 0">
      <svg viewBox="${logo.viewBox}" style="display: block">
        ${tile}
        <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>
      </svg>
    </body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const asset of ASSETS) {
    const path = fileURLToPath(new URL(asset.fileName, OUTPUT_DIRECTORY));
    await page.setViewportSize({ width: asset.size, height: asset.size });
    await page.setContent(createHtml(asset));
    await page.screenshot({ path, omitBackground: true });
    console.log(`Wrote assets/${asset.fileName}`);
  }
} finally {
  await browser.close();
}

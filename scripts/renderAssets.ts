import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/colors';

import playwrightConfig from '../playwright.config';

type Asset = {
  fileName: string;
  sourceName?: string;
  width: number;
  height?: number;
  /** Width of the drawing as a fraction of the image's width. */
  scale: number;
  background?: string;
  filter?: string;
};

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const ICON_BACKGROUND = `linear-gradient(#24484B, ${PALETTES.dark.background})`;
const WHITE_SILHOUETTE = 'brightness(0) invert(1)';
/** Keeps the mark inside the circle that every Android launcher mask preserves. */
const ADAPTIVE_ICON_SCALE = 0.48;

const ASSETS: Asset[] = [
  { fileName: 'icon.png', width: 1024, scale: 0.68, background: ICON_BACKGROUND },
  { fileName: 'adaptive-icon.png', width: 1024, scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'monochrome-icon.png', width: 1024, scale: ADAPTIVE_ICON_SCALE, filter: WHITE_SILHOUETTE },
  { fileName: 'notification-icon.png', width: 96, scale: 0.92, filter: WHITE_SILHOUETTE },
  { fileName: 'splash.png', width: 1024, scale: 0.66 },
  { fileName: 'welcome.png', sourceName: 'welcome.svg', width: 1260, height: 1120, scale: 1 },
];

function buildHtml({ sourceName = 'mark.svg', scale, background = 'none', filter = 'none' }: Asset): string {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'source', sourceName), 'utf8');
  return `<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
    svg { width: ${scale * 100}vw; filter: ${filter} }
  </style>${svg}`;
}

/** Renders the PNG files in assets/ from the drawings in assets/source/. */
async function renderAssets(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    for (const asset of ASSETS) {
      const page = await browser.newPage({
        viewport: { width: asset.width, height: asset.height ?? asset.width },
      });
      await page.setContent(buildHtml(asset));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, asset.fileName),
        omitBackground: !asset.background,
      });
    }
  } finally {
    await browser.close();
  }
}

renderAssets();

import { chromium, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import { createAppIconSpecs } from './assets/appIcons';
import type { ImageSpec } from './assets/imageSpec';
import { createCatalogImageSpecs, createCatalogManifests } from './assets/iosWidgetCatalog';
import { createWidgetPreviewSpecs } from './assets/widgetPreviews';
import { findChromium } from './findChromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');

async function renderImage(page: Page, spec: ImageSpec): Promise<void> {
  await page.setViewportSize({ width: spec.width, height: spec.height });
  await page.setContent(`<!doctype html>
    <style>
      body { margin: 0; background: ${spec.background ?? 'transparent'} }
      body > svg { display: block; width: 100vw; height: 100vh }
    </style>
    <body>${spec.html}</body>`);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, spec.path), omitBackground: !spec.background });
  console.log(`assets/${spec.path}: ${spec.width} × ${spec.height}`);
}

async function writeJson(relativePath: string, contents: object): Promise<void> {
  const filepath = path.join(OUTPUT_DIRECTORY, relativePath);
  await writeFile(
    filepath,
    await format(JSON.stringify(contents), { ...(await resolveConfig(filepath)), filepath }),
  );
}

async function renderAssets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of [
      ...createAppIconSpecs(),
      ...createWidgetPreviewSpecs(),
      ...createCatalogImageSpecs(),
    ]) {
      await renderImage(page, spec);
    }
  } finally {
    await browser.close();
  }
  for (const manifest of createCatalogManifests()) await writeJson(manifest.path, manifest.contents);
}

void renderAssets();

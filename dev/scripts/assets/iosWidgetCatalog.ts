import { createCaseMarkup, createLightsMarkup, wrapArtMarkup } from '@/components/widget/android/rigArt';
import { createSpecIconSvg } from '@/components/widget/android/specIcons';

import type { ImageSpec } from './imageSpec';

interface CatalogImage {
  /** The `assetName` in the iOS widget. */
  name: string;
  svg: string;
  pixelSize: number;
  /** iOS tints a `template` image with the foreground colour. */
  renderingIntent: 'template' | 'original';
}

const CATALOG_PATH = 'widget/Widget.xcassets';
const CATALOG_INFO = { author: 'xcode', version: 1 };

const CATALOG_IMAGES: CatalogImage[] = [
  { name: 'cpu', svg: createSpecIconSvg('cpu', '#000'), pixelSize: 51, renderingIntent: 'template' },
  { name: 'gpu', svg: createSpecIconSvg('gpu', '#000'), pixelSize: 51, renderingIntent: 'template' },
  { name: 'ram', svg: createSpecIconSvg('ram', '#000'), pixelSize: 51, renderingIntent: 'template' },
  { name: 'monitor', svg: createSpecIconSvg('monitor', '#000'), pixelSize: 51, renderingIntent: 'template' },
  { name: 'rig-case', svg: wrapArtMarkup(createCaseMarkup()), pixelSize: 360, renderingIntent: 'original' },
  {
    name: 'rig-lights',
    svg: wrapArtMarkup(createLightsMarkup('#000')),
    pixelSize: 360,
    renderingIntent: 'template',
  },
];

export function createCatalogImageSpecs(): ImageSpec[] {
  return CATALOG_IMAGES.map(({ name, svg, pixelSize }) => ({
    path: `${CATALOG_PATH}/${name}.imageset/${name}.png`,
    html: svg,
    width: pixelSize,
    height: pixelSize,
  }));
}

/** Returns the catalog's Contents.json files, with paths relative to assets/. */
export function createCatalogManifests(): { path: string; contents: object }[] {
  const imageManifests = CATALOG_IMAGES.map(({ name, renderingIntent }) => ({
    path: `${CATALOG_PATH}/${name}.imageset/Contents.json`,
    contents: {
      images: [{ filename: `${name}.png`, idiom: 'universal' }],
      info: CATALOG_INFO,
      properties: { 'template-rendering-intent': renderingIntent },
    },
  }));
  return [{ path: `${CATALOG_PATH}/Contents.json`, contents: { info: CATALOG_INFO } }, ...imageManifests];
}

import type { ProductEntry, ProductType } from '../types';
import caseProducts from './case.json';
import controllerProducts from './controller.json';
import coolerProducts from './cooler.json';
import drawingTabletProducts from './drawing_tablet.json';
import headsetProducts from './headset.json';
import keyboardProducts from './keyboard.json';
import microphoneProducts from './microphone.json';
import monitorProducts from './monitor.json';
import motherboardProducts from './motherboard.json';
import mouseProducts from './mouse.json';
import networkProducts from './network.json';
import osProducts from './os.json';
import otherHwProducts from './other_hw.json';
import otherPeriphProducts from './other_periph.json';
import psuProducts from './psu.json';
import ramProducts from './ram.json';
import soundcardProducts from './soundcard.json';
import speakersProducts from './speakers.json';
import storageProducts from './storage.json';
import vrHeadsetProducts from './vr_headset.json';
import webcamProducts from './webcam.json';

type ProductFields = Omit<ProductEntry, 'type' | 'name' | 'manufacturer' | 'perfScore'>;
/** Keyed by manufacturer, then by product name. Both levels list the popular ones first. */
type ProductFile = Record<string, Record<string, ProductFields>>;

const PRODUCT_FILES: Record<ProductType, ProductFile> = {
  ram: ramProducts,
  motherboard: motherboardProducts,
  storage: storageProducts,
  psu: psuProducts,
  case: caseProducts,
  cooler: coolerProducts,
  os: osProducts,
  soundcard: soundcardProducts,
  network: networkProducts,
  other_hw: otherHwProducts,
  monitor: monitorProducts,
  keyboard: keyboardProducts,
  mouse: mouseProducts,
  headset: headsetProducts,
  speakers: speakersProducts,
  microphone: microphoneProducts,
  controller: controllerProducts,
  webcam: webcamProducts,
  vr_headset: vrHeadsetProducts,
  drawing_tablet: drawingTabletProducts,
  other_periph: otherPeriphProducts,
};

const entriesByType: Partial<Record<ProductType, readonly ProductEntry[]>> = {};

/** Interleaves the manufacturers, so that the first one does not fill every suggestion list. */
function createProductEntries(type: ProductType): ProductEntry[] {
  return Object.entries(PRODUCT_FILES[type])
    .flatMap(([manufacturer, products], manufacturerIndex) =>
      Object.entries(products).map(([name, fields], productIndex) => ({
        entry: { type, name, manufacturer, perfScore: null, ...fields },
        rank: manufacturerIndex + productIndex,
      })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Returns the products of `type`, popular first, built on first use. */
export function getProductEntries(type: ProductType): readonly ProductEntry[] {
  return (entriesByType[type] ??= createProductEntries(type));
}

import { readBytes } from './memoryFileSystem';
import { decodeMockImage, type MockImage } from './mockImage';
import { SharedObject } from './sharedObject';

const PIXELS_PER_LOGICAL_UNIT = 2;

/** The native loader caches by URI and does not notice that a file has changed. */
export const decodedImageCache = new Map<string, MockImage>();

export class ImageRef extends SharedObject {
  image: MockImage;
  width: number;
  height: number;

  constructor(image: MockImage) {
    super();
    this.image = image;
    this.width = image.width / PIXELS_PER_LOGICAL_UNIT;
    this.height = image.height / PIXELS_PER_LOGICAL_UNIT;
  }
}

export const Image = {
  async loadAsync(uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const source = decodedImageCache.get(uri) ?? decodeMockImage(readBytes(uri));
    const scale = Math.min(1, maxWidth / source.width, maxHeight / source.height);
    const image = {
      ...source,
      width: Math.round(source.width * scale),
      height: Math.round(source.height * scale),
    };
    decodedImageCache.set(uri, image);
    return new ImageRef(image);
  },

  async clearDiskCache() {
    decodedImageCache.clear();
    return true;
  },
};

import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import type { ImageRef } from './expoImage';
import { addFile, CACHE_URI } from './memoryFileSystem';
import { encodeMockImage, type MockImage } from './mockImage';
import { SharedObject } from './sharedObject';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' } as const;

class RenderedImage extends SharedObject {
  width: number;
  height: number;
  private content: string;

  constructor({ width, height, content }: MockImage) {
    super();
    this.width = width;
    this.height = height;
    this.content = content;
  }

  /** Encodes only the pixels, to a new cache file. */
  async saveAsync({ format }: Pick<MockImage, 'format'>) {
    this.assertNotReleased();
    const { width, height, content } = this;
    const bytes = encodeMockImage({ format, width, height, content });
    return { uri: addFile(`${CACHE_URI}/ImageManipulator/${randomUUID()}.${format}`, bytes), width, height };
  }
}

/** Transformations accumulate across renders, and an invalid one is reported by `renderAsync`. */
class ManipulatorContext extends SharedObject {
  private image: MockImage;
  private hasInvalidCrop = false;

  constructor(image: MockImage) {
    super();
    this.image = image;
  }

  crop({ originX, originY, width, height }: Record<'originX' | 'originY' | 'width' | 'height', number>) {
    this.hasInvalidCrop ||=
      ![originX, originY, width, height].every((value) => Number.isInteger(value) && value >= 0) ||
      originX + width > this.image.width ||
      originY + height > this.image.height;
    return this.resize({ width, height });
  }

  /** Enlarges as well as shrinks. */
  resize({ width, height }: Record<'width' | 'height', number>) {
    this.image = { ...this.image, width, height };
    return this;
  }

  async renderAsync() {
    this.assertNotReleased();
    if (this.hasInvalidCrop) throw new Error('Crop rectangle is outside the image');
    return new RenderedImage(this.image);
  }
}

export const ImageManipulator = {
  manipulate(source: ImageRef) {
    source.assertNotReleased();
    if (Platform.OS === 'android' && source.image.isAnimated) throw new Error('source is not a bitmap');
    return new ManipulatorContext(source.image);
  },
};

import { LIMITS } from '@/src/data/schemas/limits';

interface PixelSize {
  width: number;
  height: number;
}

interface CropRectangle extends PixelSize {
  originX: number;
  originY: number;
}

export const PHOTO_ASPECT = { width: 4, height: 3 } as const;

const PHOTO_ASPECT_RATIO = PHOTO_ASPECT.width / PHOTO_ASPECT.height;

export const MAX_PHOTO_SIZE: PixelSize = {
  width: LIMITS.photoEdgePixels,
  height: Math.round(LIMITS.photoEdgePixels / PHOTO_ASPECT_RATIO),
};

/**
 * Returns the largest centred 4:3 rectangle, in whole pixels. An image less than one pixel from 4:3 is
 * kept whole, so repeated export and import does not shrink it.
 */
export function getCropRectangle({ width, height }: PixelSize): CropRectangle {
  if (Math.abs(height - width / PHOTO_ASPECT_RATIO) < 1) return { originX: 0, originY: 0, width, height };

  const cropWidth = Math.min(width, Math.round(height * PHOTO_ASPECT_RATIO));
  const cropHeight = Math.min(height, Math.round(width / PHOTO_ASPECT_RATIO));
  return {
    originX: Math.floor((width - cropWidth) / 2),
    originY: Math.floor((height - cropHeight) / 2),
    width: cropWidth,
    height: cropHeight,
  };
}

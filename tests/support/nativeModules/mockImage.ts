/** A mock image file is a real three-byte signature followed by these properties as JSON. */
export interface MockImage {
  format: keyof typeof SIGNATURES;
  /** In pixels, after applying the orientation. */
  width: number;
  height: number;
  /** Identifies the pixels, and survives every transformation. */
  content: string;
  isAnimated?: boolean;
  metadata?: string;
}

const SIGNATURES = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e], gif: [0x47, 0x49, 0x46] };
const SIGNATURE_LENGTH = 3;

export function encodeMockImage(overrides: Partial<MockImage> = {}) {
  const image: MockImage = { format: 'jpeg', width: 800, height: 600, content: 'desk', ...overrides };
  return Buffer.concat([Buffer.from(SIGNATURES[image.format]), Buffer.from(JSON.stringify(image))]);
}

export function decodeMockImage(bytes: Uint8Array): MockImage {
  try {
    return JSON.parse(Buffer.from(bytes.subarray(SIGNATURE_LENGTH)).toString());
  } catch {
    throw new Error('Failed to load an image');
  }
}

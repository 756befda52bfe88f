import type { RefObject } from 'react';

import { encodeMockImage } from './mockImage';

export const CAPTURED_PNG = encodeMockImage({ format: 'png', content: 'spec sheet' });

export async function captureRef(viewRef: RefObject<unknown>, { format = 'png', result = 'tmpfile' } = {}) {
  if (!viewRef.current) throw new Error('viewRef.current is null');
  if (format !== 'png' || result !== 'base64')
    throw new Error(`Unmocked format ${format} or result ${result}`);
  return CAPTURED_PNG.toString('base64');
}

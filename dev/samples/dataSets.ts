import { DOCUMENT_VERSION, EMPTY_DOCUMENT } from '@/src/data/schemas/document';

import { createLargeDocument } from './createLargeDocument';
import { SAMPLE_DOCUMENT } from './sampleDocument';

/** Each function returns a text to store as the document. */
export const DATA_SETS = {
  empty: () => JSON.stringify(EMPTY_DOCUMENT),
  sample: () => JSON.stringify(SAMPLE_DOCUMENT),
  large: () => JSON.stringify(createLargeDocument()),
  truncated: () => JSON.stringify(SAMPLE_DOCUMENT).slice(0, 500),
  newer: () => JSON.stringify({ ...SAMPLE_DOCUMENT, version: DOCUMENT_VERSION + 1 }),
} satisfies Record<string, () => string>;

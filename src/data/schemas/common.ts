import { z } from 'zod';

import { LIMITS } from './limits';

export const idSchema = z.string().min(1).max(LIMITS.idLength);

export const timestampSchema = z.iso.datetime({ offset: true });

/** A generated name such as `3f2c9a.jpg`. It has no separator, so it cannot leave the photo directory. */
export const photoFileNameSchema = z.string().regex(/^[\w-]+\.jpg$/);

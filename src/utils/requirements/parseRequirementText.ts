import type { Requirements } from '@/src/data/schemas/profile';

import { groupBlocks } from './layout/groupBlocks';
import { groupSections } from './layout/groupSections';
import { selectSection } from './layout/selectSection';
import { tokenizeEntries } from './layout/tokenizeEntries';
import { transposeTierRows } from './layout/transposeTierRows';
import { normalizePageText } from './normalizeText';
import { buildNotes } from './values/buildNotes';
import { buildTier } from './values/buildTier';
import { listTierSizes } from './values/resolveSizes';
import { splitChipTiers } from './values/splitChipTiers';

/**
 * Reads the Windows requirements in `text`, a block copied from a store or vendor page.
 * The result fits the profile schema. Without a requirement, both tiers are null and `notes` is empty.
 */
export function parseRequirementText(text: string): Requirements {
  const entries = transposeTierRows(tokenizeEntries(normalizePageText(text)));
  const pageSection = selectSection(groupSections(groupBlocks(entries)));
  if (!pageSection) return { minimum: null, recommended: null, notes: '' };

  const section = splitChipTiers(pageSection);
  const sizes = listTierSizes(section);
  const minimum = buildTier('minimum', section.minimum, sizes.minimum);
  const recommended = buildTier('recommended', section.recommended, sizes.recommended);
  return { minimum, recommended, notes: (minimum ?? recommended) ? buildNotes(section) : '' };
}

import { useDeferredValue, useMemo } from 'react';

import type { RequirementProfile } from '@/src/data/schemas/profile';
import { createSearchIndex, querySearchIndex } from '@/src/utils/catalog/search/searchIndex';

/** Returns the profiles whose title matches `query`, best first; all of them, newest first, for a blank query. */
export function useProfileSearch(
  profiles: readonly RequirementProfile[],
  query: string | null,
): RequirementProfile[] {
  const deferredQuery = useDeferredValue(query?.trim());
  const isSearching = deferredQuery !== undefined;
  const newestFirst = useMemo(() => [...profiles].reverse(), [profiles]);
  const index = useMemo(
    () => (isSearching ? createSearchIndex(newestFirst, ({ title }) => title) : null),
    [isSearching, newestFirst],
  );
  return useMemo(
    () => (index && deferredQuery ? querySearchIndex(index, deferredQuery, newestFirst.length) : newestFirst),
    [index, deferredQuery, newestFirst],
  );
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { readUnreadableCopy, removeUnreadableCopy } from '@/src/data/storage/unreadableCopyStorage';

import { runWithErrorToast } from './feedback';

/** Returns the preserved text of a document that failed to load, or `null` when there is none. */
export function useUnreadableCopy(): { rawText: string | null; deleteCopy: () => Promise<void> } {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [rawText, setRawText] = useState<string | null>(null);

  useEffect(() => {
    void readUnreadableCopy(storage).then(setRawText);
  }, [storage]);

  async function deleteCopy(): Promise<void> {
    if (await runWithErrorToast(removeUnreadableCopy(storage), t('saveError.write_failed'))) setRawText(null);
  }

  return { rawText, deleteCopy };
}

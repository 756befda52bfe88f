import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';
import { UNREADABLE_DOCUMENT_KEY } from '@/src/data/storage/storageKeys';

import { runWithErrorToast } from './feedback';

/** Returns the preserved text of a document that failed to load, or `null` when there is none. */
export function useUnreadableCopy(): { rawText: string | null; deleteCopy: () => Promise<void> } {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [rawText, setRawText] = useState<string | null>(null);

  useEffect(() => {
    storage.getItem(UNREADABLE_DOCUMENT_KEY).then(setRawText, () => setRawText(null));
  }, [storage]);

  async function deleteCopy(): Promise<void> {
    if (await runWithErrorToast(storage.removeItem(UNREADABLE_DOCUMENT_KEY), t('saveError.write_failed')))
      setRawText(null);
  }

  return { rawText, deleteCopy };
}

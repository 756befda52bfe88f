import { useTranslation } from 'react-i18next';

import type { AppThunk } from '@/context/store/createStore';
import { useAppDispatch } from '@/context/store/hooks';
import { LIMITS } from '@/src/data/schemas/limits';
import type { SaveStatus } from '@/src/data/storage/documentStorage';
import { formatByteLimit } from '@/src/utils/format/formatValues';

import { playHaptic, showToast } from './feedback';

/** Returns a function that dispatches a document change, reports a failure and resolves whether it was stored. */
export function useSave(): (change: AppThunk<SaveStatus>) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return async (change) => {
    const status = await dispatch(change);
    if (status === 'ok') {
      playHaptic();
      return true;
    }
    const limit = status === 'rig_limit' ? LIMITS.rigCount : LIMITS.profileCount;
    showToast(
      'error',
      t(`saveError.${status}`, { limit, size: formatByteLimit(LIMITS.storedDocumentBytes, t) }),
    );
    return false;
  };
}

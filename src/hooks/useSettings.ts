import { selectSettings } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { saveSettings } from '@/context/store/thunks/documentThunks';
import type { Settings } from '@/src/data/schemas/settings';

import { useSave } from './useSave';

export function useSettings(): {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => Promise<boolean>;
} {
  const save = useSave();
  return {
    settings: useAppSelector(selectSettings),
    changeSettings: (changes) => save(saveSettings(changes)),
  };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/src/data/schemas/limits';
import type { Requirements, TierName } from '@/src/data/schemas/profile';
import {
  createStatedTierFormValues,
  createTierFormValues,
  mergeNotes,
  type ProfileFormValues,
} from '@/src/utils/forms/profileForm';
import type { KnownGame } from '@/src/utils/requirements/knownGames';
import { parseRequirementText } from '@/src/utils/requirements/parseRequirementText';

import { showToast } from './feedback';
import type { ProfileForm } from './useProfileEditor';
import { fillForm } from './useSchemaForm';
import { useSharing } from './useSharing';

interface Autofill {
  source: 'clipboard' | 'known_game';
  fieldCount: number;
  tierFieldNames: string[];
  addedNotes: string;
  /** The whole notes field as the fill left it. */
  filledNotes: string;
  previousValues: Omit<ProfileFormValues, 'title'>;
}

export interface ProfileAutofill {
  lastFill: Autofill | null;
  fillFromClipboard: () => Promise<void>;
  fillFromKnownGame: (game: KnownGame) => void;
  undoFill: () => void;
}

/** Fills the requirement editor from a store page or a known game, with one level of undo. */
export function useProfileAutofill(
  form: ProfileForm,
  showTier: (tierName: TierName) => void,
): ProfileAutofill {
  const { t, i18n } = useTranslation();
  const { readClipboard } = useSharing();
  const [lastFill, setLastFill] = useState<Autofill | null>(null);

  function fillRequirements(source: Autofill['source'], requirements: Requirements): void {
    const { title: _title, ...previousValues } = form.getValues();
    // A known game replaces both tiers, whereas a store page is often copied one tier at a time.
    const tierValues =
      source === 'known_game'
        ? createTierFormValues(requirements, i18n.language)
        : createStatedTierFormValues(requirements, i18n.language);
    const fieldCount = [...Object.values(tierValues), requirements.notes].filter(Boolean).length;
    // The last fill's notes stay as long as any of its fields does.
    const replacedNotes = lastFill?.tierFieldNames.every((name) => name in tierValues)
      ? lastFill.addedNotes
      : '';
    const filledNotes = mergeNotes(previousValues.notes, replacedNotes, requirements.notes);
    fillForm(form, { ...tierValues, notes: filledNotes });
    setLastFill({
      source,
      fieldCount,
      tierFieldNames: Object.keys(tierValues),
      addedNotes: requirements.notes,
      filledNotes,
      previousValues,
    });
    showTier(requirements.minimum ? 'minimum' : 'recommended');
  }

  async function fillFromClipboard(): Promise<void> {
    const text = await readClipboard();
    if (text === null) return;
    if (text.length > LIMITS.pastedRequirementsLength) {
      return showToast('error', t('profileEditor.pasteTooLong', { limit: LIMITS.pastedRequirementsLength }));
    }
    const requirements = parseRequirementText(text);
    if (requirements.minimum || requirements.recommended) fillRequirements('clipboard', requirements);
    else showToast('error', t('profileEditor.pasteNotFound'));
  }

  function fillFromKnownGame(game: KnownGame): void {
    fillForm(form, { title: game.title });
    fillRequirements('known_game', {
      ...game,
      notes: game.requiresSsd ? t('profileEditor.ssdRequired') : '',
    });
  }

  function undoFill(): void {
    if (!lastFill) return;
    const { filledNotes, previousValues } = lastFill;
    fillForm(form, {
      ...previousValues,
      notes: mergeNotes(form.getValues('notes'), filledNotes, previousValues.notes),
    });
    setLastFill(null);
  }

  return { lastFill, fillFromClipboard, fillFromKnownGame, undoFill };
}

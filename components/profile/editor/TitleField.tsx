import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionField } from '@/components/ui/form/SuggestionField';
import type { ProfileForm } from '@/src/hooks/useProfileEditor';
import { useTextField } from '@/src/hooks/useTextField';
import { type KnownGame, searchKnownGames } from '@/src/utils/requirements/knownGames';

export function TitleField({
  control,
  onPickGame,
}: {
  control: ProfileForm['control'];
  onPickGame: (game: KnownGame) => void;
}): ReactNode {
  const { t } = useTranslation();
  const binding = useTextField({ control, name: 'title' });
  return (
    <SuggestionField
      {...binding}
      autoCapitalize="words"
      label={t('profileEditor.title')}
      placeholder={t('profileEditor.titlePlaceholder')}
      search={(query) => searchKnownGames(query).map((game) => ({ game, name: game.title }))}
      onPick={({ game }) => onPickGame(game)}
    />
  );
}

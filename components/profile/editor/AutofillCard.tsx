import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionRow';
import { ClipboardPaste, Gamepad2 } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import type { ProfileAutofill } from '@/src/hooks/useProfileAutofill';
import { KNOWN_GAMES_YEAR } from '@/src/utils/requirements/knownGames';

export function AutofillCard({
  autofill: { lastFill, fillFromClipboard, undoFill },
}: {
  autofill: ProfileAutofill;
}): ReactNode {
  const { t } = useTranslation();
  if (!lastFill) {
    return (
      <ActionCard
        icon={ClipboardPaste}
        title={t('profileEditor.paste')}
        subtitle={t('profileEditor.pasteHint')}
        hasChevron={false}
        onPress={fillFromClipboard}
      />
    );
  }
  const isKnownGame = lastFill.source === 'known_game';
  return (
    <Notice
      icon={isKnownGame ? Gamepad2 : ClipboardPaste}
      title={
        isKnownGame ? t('profileEditor.knownGame', { year: KNOWN_GAMES_YEAR }) : t('profileEditor.paste')
      }
      body={t('profileEditor.filled', { count: lastFill.fieldCount })}
      onPress={isKnownGame ? undefined : fillFromClipboard}
      action={{ label: t('common.undo'), onPress: undoFill }}
    />
  );
}

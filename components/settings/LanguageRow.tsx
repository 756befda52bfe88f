import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chevron } from '@/components/ui/Chevron';
import { Select } from '@/components/ui/form/Select';
import { Languages } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { LANGUAGE_NAMES } from '@/src/data/locales/languageNames';
import { LANGUAGES, type Settings } from '@/src/data/schemas/settings';
import { useSettings } from '@/src/hooks/useSettings';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  return (
    <Select<Settings['language']>
      label={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.systemLanguage') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={settings.language}
      onChange={(language) => void changeSettings({ language })}
      renderValue={(selectedLabel) => (
        <ListRow icon={Languages} title={t('settings.language')} value={selectedLabel}>
          <Chevron />
        </ListRow>
      )}
    />
  );
}

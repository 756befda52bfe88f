import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldGroup } from '@/components/ui/form/FieldGroup';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Search, X } from '@/components/ui/icons';
import { TopBar } from '@/components/ui/screen/TopBar';
import { spacing } from '@/src/data/themes';

interface ProfileListHeaderProps {
  /** `null` while the search field is closed. */
  query: string | null;
  onChangeQuery: (query: string | null) => void;
}

export function ProfileListHeader({ query, onChangeQuery }: ProfileListHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TopBar title={t('profiles.title')}>
        {query === null ? (
          <IconButton icon={Search} label={t('profiles.search')} onPress={() => onChangeQuery('')} />
        ) : (
          <IconButton icon={X} label={t('profiles.closeSearch')} onPress={() => onChangeQuery(null)} />
        )}
      </TopBar>
      {query !== null && (
        <View style={styles.search}>
          <FieldGroup>
            <TextField
              autoFocus
              isClearable
              returnKeyType="search"
              label={t('profiles.search')}
              value={query}
              onChangeText={onChangeQuery}
            />
          </FieldGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });

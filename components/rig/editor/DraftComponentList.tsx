import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, CardRow } from '@/components/ui/Card';
import { FormList } from '@/components/ui/form/FormList';
import { ArrowDownUp } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { Section } from '@/src/data/schemas/component';
import type { DraftComponent } from '@/src/data/schemas/rigDraft';
import { spacing } from '@/src/data/themes';
import type { ChangeDraft } from '@/src/hooks/useRigDraft';
import { filterBySection } from '@/src/utils/rig/filterBySection';

import { DraftComponentRow } from './DraftComponentRow';

interface DraftComponentListProps {
  section: Section;
  components: readonly DraftComponent[];
  isReordering: boolean;
  header: ReactElement;
  footer: ReactElement;
  changeDraft: ChangeDraft;
  onEdit: (component: DraftComponent) => void;
  onReorder: () => void;
}

/** The editor's scrolling content: the components of `section`, between `header` and `footer`. */
export function DraftComponentList({
  section,
  components,
  isReordering,
  header,
  footer,
  changeDraft,
  onEdit,
  onReorder,
}: DraftComponentListProps): ReactNode {
  const { t } = useTranslation();
  const rows = filterBySection(components, section);
  const hasReorderButton = rows.length > 1 && !isReordering;
  return (
    <FormList
      data={rows}
      initialNumToRender={8}
      renderItem={({ item, index }) => (
        <DraftComponentRow
          component={item}
          isReordering={isReordering}
          isFirst={index === 0}
          isLast={index === rows.length - 1 && !hasReorderButton}
          changeDraft={changeDraft}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <Card isPadded>
          <Text color="textMuted" align="center">
            {t(`rigEditor.empty.${section}`)}
          </Text>
        </Card>
      }
      ListFooterComponent={
        <>
          {hasReorderButton && (
            <CardRow isFirst={false} isLast>
              <Button variant="link" icon={ArrowDownUp} label={t('rigEditor.reorder')} onPress={onReorder} />
            </CardRow>
          )}
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radius, spacing } from '@/src/data/themes';
import type { Action } from '@/src/hooks/usePendingAction';

import { Button } from '../Button';
import { Card } from '../Card';
import type { IconData } from '../icons';
import { IconTile } from '../IconTile';
import { Column } from '../layout';
import { Text } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';

export interface DialogProps extends OverlayProps {
  icon: IconData;
  body: string;
  confirmLabel: string;
  onConfirm: Action;
  closeLabel?: string;
  isDestructive?: boolean;
  isError?: boolean;
}

export function Dialog({
  icon,
  title,
  body,
  confirmLabel,
  onConfirm,
  closeLabel,
  onClose,
  isDestructive,
  isError,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay title={title} onClose={onClose}>
      <Card style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} color={isDestructive || isError ? 'notMet' : 'accent'} size={48} />
          <Column gap="xs">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textMuted">{body}</Text>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
            />
            <Button label={closeLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
          </Column>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.xxl, maxHeight: '80%', borderRadius: radius.sheet },
  content: { padding: spacing.xl, gap: spacing.lg },
});

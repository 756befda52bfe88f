import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Action } from '@/src/hooks/usePendingAction';
import { useWindowSize } from '@/src/hooks/useWindowSize';

import { ActionRow } from './ActionRow';
import { Button, type ButtonProps } from './Button';
import { Card, Divider } from './Card';
import type { IconData } from './icons';
import { ListRow, type ListRowProps } from './ListRow';

interface NoticeProps {
  icon: IconData;
  title: string;
  body?: string;
  isWarning?: boolean;
  /** Makes the message itself a button. */
  onPress?: Action;
  /** Shown beside the message, or beneath it in a narrow window. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ icon, title, body, isWarning, onPress, action }: NoticeProps): ReactNode {
  const { isNarrow } = useWindowSize();
  useAnnouncement([title, body].filter(Boolean).join('\n'));
  const hasInlineAction = action !== undefined && !isNarrow;
  const rowProps: ListRowProps = { icon, title, subtitle: body, color: isWarning ? 'notMet' : undefined };
  return (
    <Card borderColor={isWarning ? 'notMet' : 'accent'} style={hasInlineAction && styles.inline}>
      <View style={hasInlineAction && styles.inlineMessage}>
        {onPress ? (
          <ActionRow {...rowProps} hasChevron={false} onPress={onPress} />
        ) : (
          <ListRow {...rowProps} />
        )}
      </View>
      {action && isNarrow && <Divider />}
      {action && <Button variant="link" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  inlineMessage: { flex: 1, marginRight: -10 },
});

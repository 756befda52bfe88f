import type { ReactNode } from 'react';

import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';

import { Card } from './Card';
import { Chevron } from './Chevron';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ActionRowProps extends ListRowProps {
  onPress: Action;
  hasChevron?: boolean;
}

export function ActionRow({ onPress, hasChevron = true, ...rowProps }: ActionRowProps): ReactNode {
  const { isPending, run } = usePendingAction(onPress);
  return (
    <Touchable aria-busy={isPending} onPress={run}>
      <ListRow {...rowProps} isBusy={isPending}>
        {hasChevron && <Chevron />}
      </ListRow>
    </Touchable>
  );
}

export function ActionCard(props: ActionRowProps): ReactNode {
  return (
    <Card>
      <ActionRow {...props} />
    </Card>
  );
}

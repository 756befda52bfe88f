import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  isWarning?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Notice({ icon, title, body, isWarning, action }: NoticeProps): ReactNode {
  return (
    <Card aria-live="polite" borderColor={isWarning ? 'notMet' : 'accent'}>
      <ListRow icon={icon} title={title} subtitle={body} color={isWarning ? 'notMet' : undefined}>
        {action && <Button variant="link" {...action} />}
      </ListRow>
    </Card>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconData } from '@/components/ui/icons';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';

interface MessageScreenProps {
  icon: IconData;
  title: string;
  body: string;
  isError?: boolean;
  overlay?: ReactNode;
}

/** A screen that explains a problem; `children` are the buttons that lead out of it. */
export function MessageScreen({
  icon,
  title,
  body,
  isError,
  overlay,
  children,
}: PropsWithChildren<MessageScreenProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar exit="none" title={t('common.appName')} />} footer={children} overlay={overlay}>
      <ScreenScroll>
        <EmptyState title={title} body={body}>
          <IconTile icon={icon} color={isError ? 'notMet' : 'accent'} size={88} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}

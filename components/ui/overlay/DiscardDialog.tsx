import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TriangleAlert } from '../icons';
import { Dialog, type DialogProps } from './Dialog';

export function DiscardDialog(props: Pick<DialogProps, 'onConfirm' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      icon={TriangleAlert}
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      closeLabel={t('discard.cancel')}
      isDestructive
      {...props}
    />
  );
}

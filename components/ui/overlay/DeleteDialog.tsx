import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Trash } from '../icons';
import { Dialog, type DialogProps } from './Dialog';

export function DeleteDialog(
  props: Pick<DialogProps, 'title' | 'body' | 'onConfirm' | 'onClose'>,
): ReactNode {
  const { t } = useTranslation();
  return <Dialog icon={Trash} confirmLabel={t('common.delete')} isDestructive {...props} />;
}

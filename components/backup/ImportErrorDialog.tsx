import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileX } from '@/components/ui/icons';
import { Dialog } from '@/components/ui/overlay/Dialog';
import type { ImportPicker } from '@/src/hooks/useImportPicker';
import { formatImportError } from '@/src/utils/format/formatImportError';

export function ImportErrorDialog({
  picker: { error, pickFile, dismissError },
}: {
  picker: ImportPicker;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Dialog
      isError
      icon={FileX}
      title={t(error.status === 'newer_version' ? 'import.newerTitle' : 'import.invalidTitle')}
      body={formatImportError(error, t)}
      confirmLabel={t('import.chooseAnother')}
      closeLabel={t('common.close')}
      onConfirm={pickFile}
      onClose={dismissError}
    />
  );
}

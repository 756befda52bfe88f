import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Gauge } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { LIMITS } from '@/src/data/schemas/limits';
import type { ImportPreview } from '@/src/hooks/useImportPreview';

function formatStatus({ newProfileCount, isWithinProfileLimit }: ImportPreview, t: TFunction): string {
  if (newProfileCount === 0) return t('import.noNewProfiles');
  if (!isWithinProfileLimit) return t('import.noRoomForProfiles', { limit: LIMITS.profileCount });
  return t('import.newProfiles', { count: newProfileCount });
}

export function ImportProfilesCard({
  profileCount,
  preview,
}: {
  profileCount: number;
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Checkbox
        isChecked={preview.includesProfiles}
        disabled={preview.newProfileCount === 0 || !preview.isWithinProfileLimit}
        onChange={preview.setIncludesProfiles}
      >
        <ListRow
          icon={Gauge}
          title={t('import.profiles', { count: profileCount })}
          subtitle={formatStatus(preview, t)}
        />
      </Checkbox>
    </Card>
  );
}

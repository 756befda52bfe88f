import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Check, Info } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { FooterAction } from '@/components/ui/screen/FooterAction';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Section } from '@/components/ui/Section';
import type { PendingImport } from '@/context/store/sessionSlice';
import { LIMITS } from '@/src/data/schemas/limits';
import { useImportPreview } from '@/src/hooks/useImportPreview';
import { formatDate } from '@/src/utils/format/formatValues';

import { ImportProfilesCard } from './ImportProfilesCard';
import { ImportRigCard } from './ImportRigCard';
import { RigLimitSection } from './RigLimitSection';

export function ImportPreviewScreen({ file, decodablePhotoIndexes }: PendingImport): ReactNode {
  const { t } = useTranslation();
  const preview = useImportPreview(file);
  const { savedRigs, rigImports, rigCountAfter, includesProfiles } = preview;
  const limit = LIMITS.rigCount;
  const profileCount = file.requirementProfiles?.length ?? 0;
  const importCount = rigImports.filter(({ action }) => action !== 'skip').length;
  const hasSelection = importCount > 0 || includesProfiles;
  const labelWithoutRigs = t(includesProfiles ? 'import.confirmProfiles' : 'import.confirmNone');
  const rigLimitMessage = t(savedRigs.length < limit ? 'import.noRoom' : 'import.noRoomFull');

  return (
    <Screen
      header={<TopBar exit="close" title={t('import.title')} />}
      footer={
        <FooterAction
          icon={Check}
          label={importCount > 0 ? t('import.confirm', { count: importCount }) : labelWithoutRigs}
          disabled={!hasSelection}
          note={
            hasSelection ? t('import.rigsAfter', { used: rigCountAfter, limit }) : t('import.nothingSelected')
          }
          onPress={preview.confirmImport}
        />
      }
    >
      <ScreenScroll>
        {preview.isOverRigLimit && (
          <Notice
            icon={Info}
            title={t('import.chooseTitle')}
            body={t('import.chooseBody', { count: savedRigs.length, limit })}
          />
        )}
        <Section title={t('import.inFile', { date: formatDate(file.exportedAt, t) })}>
          {rigImports.map((rigImport, index) => (
            <ImportRigCard
              key={index}
              rigImport={rigImport}
              isPhotoDecodable={decodablePhotoIndexes.includes(index)}
              hasFreeSlot={rigCountAfter < limit}
              rigLimitMessage={rigLimitMessage}
              onChange={(action) => preview.setRigAction(rigImport, action)}
            />
          ))}
          {profileCount > 0 && <ImportProfilesCard profileCount={profileCount} preview={preview} />}
          {rigImports.length + profileCount === 0 && <Notice icon={Info} title={t('import.emptyFile')} />}
        </Section>
        {preview.needsFreeSlot && <RigLimitSection savedRigs={savedRigs} />}
      </ScreenScroll>
    </Screen>
  );
}

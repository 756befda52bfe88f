import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CannotSaveDialog } from '@/components/backup/CannotSaveDialog';
import { ExportActions } from '@/components/backup/ExportActions';
import { ImportErrorDialog } from '@/components/backup/ImportErrorDialog';
import { LastBackupCard } from '@/components/backup/LastBackupCard';
import { UnreadableCopySheet } from '@/components/backup/UnreadableCopySheet';
import { ActionCard } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/form/SelectField';
import { Hint } from '@/components/ui/Hint';
import { FileUp, LifeBuoy, Lock, Plus } from '@/components/ui/icons';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenScroll } from '@/components/ui/screen/ScreenScroll';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Section } from '@/components/ui/Section';
import { selectDocument } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useExport } from '@/src/hooks/useExport';
import { useImportPicker } from '@/src/hooks/useImportPicker';
import { useUnreadableCopy } from '@/src/hooks/useUnreadableCopy';

/** The picker value for a full export. No rig id contains an asterisk. */
const ALL_RIGS = '*';

export default function BackupRoute(): ReactNode {
  const { t } = useTranslation();
  const { rigs, profiles, settings } = useAppSelector(selectDocument);
  const [scope, setScope] = useState(ALL_RIGS);
  const rig = rigs.find(({ id }) => id === scope);
  const exporter = useExport(rig?.id ?? null);
  const importPicker = useImportPicker();
  const { rawText, deleteCopy } = useUnreadableCopy();
  const [isCopyOpen, setIsCopyOpen] = useState(false);
  const scopeOptions = [
    { value: ALL_RIGS, label: t('backup.everything') },
    ...rigs.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const overlay = (
    <>
      <CannotSaveDialog exporter={exporter} />
      <ImportErrorDialog picker={importPicker} />
      {isCopyOpen && rawText !== null && (
        <UnreadableCopySheet rawText={rawText} onDelete={deleteCopy} onClose={() => setIsCopyOpen(false)} />
      )}
    </>
  );

  return (
    <Screen header={<TopBar title={t('backup.title')} />} overlay={overlay}>
      <ScreenScroll>
        <LastBackupCard settings={settings} />
        <Section title={t('backup.export')}>
          {rigs.length + profiles.length === 0 ? (
            <ActionCard
              icon={Plus}
              title={t('backup.nothingToExport')}
              subtitle={t('home.addFirstRig')}
              onPress={() => router.navigate('/rigs/new')}
            />
          ) : (
            <Card isPadded>
              <SelectField
                label={t('backup.what')}
                options={scopeOptions}
                value={rig?.id ?? ALL_RIGS}
                onChange={setScope}
              />
              <ExportActions rig={rig} exporter={exporter} />
            </Card>
          )}
        </Section>
        <Section title={t('import.title')}>
          <ActionCard
            icon={FileUp}
            title={t('backup.importFile')}
            subtitle={t('backup.importHint')}
            onPress={importPicker.pickFile}
          />
        </Section>
        {rawText !== null && (
          <ActionCard icon={LifeBuoy} title={t('recovery.copyTitle')} onPress={() => setIsCopyOpen(true)} />
        )}
        <Hint icon={Lock} text={t('backup.privacy')} />
      </ScreenScroll>
    </Screen>
  );
}

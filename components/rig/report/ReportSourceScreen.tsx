import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScroll } from '@/components/ui/form/FormScroll';
import { TextField } from '@/components/ui/form/TextField';
import { ClipboardPaste, FileUp, FileX } from '@/components/ui/icons';
import { Grid } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DiscardDialog } from '@/components/ui/overlay/DiscardDialog';
import { Screen } from '@/components/ui/screen/Screen';
import { TopBar } from '@/components/ui/screen/TopBar';
import { Section } from '@/components/ui/Section';
import { TextList } from '@/components/ui/TextList';
import { LIMITS } from '@/src/data/schemas/limits';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import type { ReportReader } from '@/src/hooks/useSystemReport';
import { formatByteLimit } from '@/src/utils/format/formatValues';

import { COMPONENT_ICONS } from '../componentIcons';
import { SOURCE_NAMES } from './sourceNames';

const SOURCES = ['dxdiag', 'steam', 'pcpartpicker', 'msinfo32', 'speccy', 'linux'] as const;

function ReaderStatus({ status }: { status: ReportReader['state']['status'] }): ReactNode {
  const { t } = useTranslation();
  if (status === 'unrecognized') {
    return (
      <Notice
        isWarning
        icon={FileX}
        title={t('report.unrecognizedTitle')}
        body={t('report.unrecognizedBody')}
      />
    );
  }
  if (status === 'too_large') {
    const size = formatByteLimit(LIMITS.systemReportBytes, t);
    return (
      <Notice
        isWarning
        icon={FileX}
        title={t('report.tooLargeTitle')}
        body={t('report.tooLargeBody', { size })}
      />
    );
  }
  return (
    <Card>
      <ListRow icon={COMPONENT_ICONS.case} title={t('report.introTitle')} subtitle={t('report.introBody')} />
    </Card>
  );
}

export function ReportSourceScreen({ reader }: { reader: ReportReader }): ReactNode {
  const { t } = useTranslation();
  const { typedText, setTypedText } = reader;
  const hasTypedText = typedText.trim() !== '';
  const guard = useDiscardGuard(hasTypedText);
  return (
    <Screen
      header={<TopBar title={t('report.title')} />}
      footer={
        <Grid minColumnWidth={160}>
          <Button
            variant="secondary"
            icon={FileUp}
            label={t('report.openFile')}
            onPress={reader.readFromFile}
          />
          <Button icon={ClipboardPaste} label={t('report.paste')} onPress={reader.readFromClipboard} />
        </Grid>
      }
      overlay={guard.prompt && <DiscardDialog {...guard.prompt} />}
    >
      <FormScroll>
        <ReaderStatus status={reader.state.status} />
        <TextField
          multiline
          label={t('report.typeLabel')}
          placeholder={t('report.typePlaceholder')}
          value={typedText}
          onChangeText={setTypedText}
        />
        {hasTypedText && (
          <Button
            variant="secondary"
            label={t('report.readText')}
            onPress={() => reader.readText(typedText)}
          />
        )}
        <Section title={t('report.sourcesTitle')}>
          <TextList
            items={SOURCES.map((source) => ({
              title: SOURCE_NAMES[source],
              body: t(`report.source.${source}`),
            }))}
          />
        </Section>
      </FormScroll>
    </Screen>
  );
}

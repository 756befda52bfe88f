import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RigArt } from '@/components/rig/art/RigArt';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Hint } from '@/components/ui/Hint';
import { ImageOff, Info, TriangleAlert } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/layout';
import { Radio } from '@/components/ui/Radio';
import { Text } from '@/components/ui/Text';
import type { ExportedRig } from '@/src/data/schemas/exportFile';
import { radius, spacing } from '@/src/data/themes';
import { type ImportAction, listAvailableActions, type RigImport } from '@/src/utils/backup/importPlan';
import { joinDetails } from '@/src/utils/format/formatValues';
import { getKeySpecs } from '@/src/utils/rig/keySpecs';

function RigSummary({ rig, hasPhoto }: { rig: ExportedRig; hasPhoto: boolean }): ReactNode {
  const { t } = useTranslation();
  const specs = getKeySpecs(rig.components, t)
    .slice(0, 2)
    .map(({ shortValue }) => shortValue);
  return (
    <Row gap="md" style={styles.inset}>
      <RigArt
        rigName={rig.name}
        photoUri={hasPhoto ? `data:image/jpeg;base64,${rig.photoBase64}` : null}
        illustrationHeight={50}
        style={styles.thumbnail}
      />
      <Column fill>
        <Text variant="bodyStrong">{rig.name}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(specs) || t('format.components', { count: rig.components.length })}
        </Text>
      </Column>
    </Row>
  );
}

interface ImportRigCardProps {
  rigImport: RigImport;
  isPhotoDecodable: boolean;
  hasFreeSlot: boolean;
  rigLimitMessage: string;
  onChange: (action: ImportAction) => void;
}

export function ImportRigCard({
  rigImport: { rig, conflict, action },
  isPhotoDecodable,
  hasFreeSlot,
  rigLimitMessage,
  onChange,
}: ImportRigCardProps): ReactNode {
  const { t } = useTranslation();
  const availableActions = listAvailableActions({ rig, conflict, action }, hasFreeSlot);
  const [defaultAction = 'skip'] = availableActions;
  const isBlocked = availableActions.length === 0;

  return (
    <Card style={styles.card}>
      <Checkbox
        isChecked={action !== 'skip'}
        disabled={isBlocked}
        onChange={(isChecked) => onChange(isChecked ? defaultAction : 'skip')}
      >
        <RigSummary rig={rig} hasPhoto={isPhotoDecodable} />
      </Checkbox>
      {availableActions.includes('replace') && (
        <Column role="radiogroup" aria-label={rig.name} style={styles.inset}>
          <Radio
            label={t('import.replace')}
            isSelected={action === 'replace'}
            onSelect={() => onChange('replace')}
          />
          <Radio
            label={t('import.copy')}
            isSelected={action === 'add'}
            disabled={!availableActions.includes('add')}
            onSelect={() => onChange('add')}
          />
          {!availableActions.includes('add') && <Hint icon={Info} text={t('import.noRoomForCopy')} />}
        </Column>
      )}
      {conflict === 'stored_is_newer' && (
        <Hint icon={TriangleAlert} color="notMet" text={t('import.phoneIsNewer')} style={styles.inset} />
      )}
      {rig.photoBase64 !== null && !isPhotoDecodable && (
        <Hint icon={ImageOff} text={t('import.photoUnreadable')} style={styles.inset} />
      )}
      {isBlocked && <Hint icon={Info} text={rigLimitMessage} style={styles.inset} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  inset: { paddingHorizontal: spacing.md },
  thumbnail: { width: 72, height: 54, borderRadius: radius.chip },
});

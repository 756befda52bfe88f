import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '@/components/ui/ActionRow';
import { ChipButton } from '@/components/ui/Chip';
import { ClipboardPaste, Plus } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import type { ComponentType } from '@/src/data/schemas/component';
import type { DraftComponent } from '@/src/data/schemas/rigDraft';
import { getMissingTypes } from '@/src/utils/rig/rigDraft';

const MAX_CHIP_COUNT = 5;

interface AddShortcutsProps {
  components: readonly DraftComponent[];
  section: DraftComponent['section'];
  savedRigId: string | undefined;
  isFull: boolean;
  onAdd: (type: ComponentType) => void;
}

/** The quick ways to add components: a chip for each common type that is missing, and a system report. */
export function AddShortcuts({
  components,
  section,
  savedRigId,
  isFull,
  onAdd,
}: AddShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const types = isFull ? [] : getMissingTypes(components, section).slice(0, MAX_CHIP_COUNT);
  return (
    <>
      {types.length > 0 && (
        <Section title={t('rigEditor.addNext')}>
          <Row wrap gap="sm">
            {types.map((type) => {
              const label = t(`componentType.${type}`);
              return (
                <ChipButton
                  key={type}
                  icon={Plus}
                  label={label}
                  accessibilityLabel={t('rigEditor.addType', { type: label })}
                  onPress={() => onAdd(type)}
                />
              );
            })}
          </Row>
        </Section>
      )}
      <ActionCard
        icon={ClipboardPaste}
        title={t('report.open')}
        subtitle={t('report.openHint')}
        onPress={() => router.navigate({ pathname: '/rigs/system-report', params: { rigId: savedRigId } })}
      />
    </>
  );
}

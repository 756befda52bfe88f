import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogField } from '@/components/rig/CatalogField';
import { ChipRecognition } from '@/components/rig/componentForm/ChipRecognition';
import { COMPONENT_ICONS } from '@/components/rig/componentIcons';
import { ChipButton } from '@/components/ui/Chip';
import { Field } from '@/components/ui/form/Field';
import { Hint } from '@/components/ui/Hint';
import { TrendingUp } from '@/components/ui/icons';
import { Row } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { ChipType } from '@/src/data/catalog/types';
import type { Rig } from '@/src/data/schemas/rig';
import type { ProfileComparison } from '@/src/utils/comparison/types';
import { formatGb } from '@/src/utils/format/formatValues';
import { suggestUpgrades } from '@/src/utils/profiles/suggestUpgrades';
import { getMainChipName } from '@/src/utils/rig/keySpecs';
import { getTotalGb } from '@/src/utils/rig/totals';

const RAM_SIZES_GB = [8, 16, 32, 64, 128, 256];
const RAM_OPTION_COUNT = 3;

interface ChipUpgradeFieldProps {
  type: ChipType;
  rig: Rig;
  /** Results without the upgrade, which the suggested parts have to fix. */
  comparisons: readonly ProfileComparison[];
  value: string;
  onChange: (name: string) => void;
}

export function ChipUpgradeField({
  type,
  rig,
  comparisons,
  value,
  onChange,
}: ChipUpgradeFieldProps): ReactNode {
  const { t } = useTranslation();
  const deferredComparisons = useDeferredValue(comparisons, []);
  const suggestions = useMemo(() => suggestUpgrades(type, deferredComparisons), [type, deferredComparisons]);
  return (
    <CatalogField
      type={type}
      label={t(`componentType.${type}`)}
      placeholder={t('upgrade.placeholder')}
      value={value}
      onChangeText={onChange}
      onPick={({ name }) => onChange(name)}
    >
      <Hint
        icon={COMPONENT_ICONS[type]}
        text={t('upgrade.current', { part: getMainChipName(rig.components, type) ?? t('home.notAdded') })}
      />
      <ChipRecognition type={type} name={value} onPick={({ name }) => onChange(name)} />
      {value === '' && suggestions.length > 0 && (
        <>
          <Text variant="caption" color="textMuted">
            {t('upgrade.suggested')}
          </Text>
          <Row wrap gap="sm">
            {suggestions.map(({ name }) => (
              <ChipButton key={name} icon={TrendingUp} label={name} onPress={() => onChange(name)} />
            ))}
          </Row>
        </>
      )}
    </CatalogField>
  );
}

interface RamUpgradeFieldProps {
  rig: Rig;
  ramGb: number | null;
  onChange: (ramGb: number) => void;
}

export function RamUpgradeField({ rig, ramGb, onChange }: RamUpgradeFieldProps): ReactNode {
  const { t } = useTranslation();
  const currentGb = getTotalGb(rig.components, 'ram');
  const largerSizes = RAM_SIZES_GB.filter((sizeGb) => sizeGb > (currentGb ?? 0)).slice(0, RAM_OPTION_COUNT);
  const sizes = currentGb === null ? largerSizes : [currentGb, ...largerSizes];
  return (
    <Field label={t('componentType.ram')}>
      <SegmentedControl
        role="radio"
        label={t('componentType.ram')}
        options={sizes.map((sizeGb) => ({ value: String(sizeGb), label: formatGb(sizeGb, t) }))}
        value={String(ramGb ?? currentGb)}
        onChange={(value) => onChange(Number(value))}
      />
    </Field>
  );
}

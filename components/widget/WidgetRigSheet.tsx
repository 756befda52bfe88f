import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Info, Plus } from '@/components/ui/icons';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { Radio } from '@/components/ui/Radio';
import { selectRigs, selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { useSettings } from '@/src/hooks/useSettings';
import { useWidgetSnapshot } from '@/src/hooks/useWidgetSync';

import { WidgetPreview } from './WidgetPreview';

export function WidgetRigSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = useSettings();
  const rigs = useAppSelector(selectRigs);
  const widgetRig = useAppSelector(selectWidgetRig);
  const snapshot = useWidgetSnapshot();
  return (
    <Sheet title={t('widget.title')} onClose={onClose}>
      <WidgetPreview snapshot={snapshot} />
      {rigs.length > 0 && (
        <Column role="radiogroup" aria-label={t('widget.title')}>
          {rigs.map((rig) => (
            <Radio
              key={rig.id}
              label={rig.name}
              isSelected={rig === widgetRig}
              onSelect={() => void changeSettings({ widgetRigId: rig.id })}
            />
          ))}
        </Column>
      )}
      <Hint icon={Info} text={t('widget.howToAdd')} />
      {rigs.length === 0 && (
        <Button icon={Plus} label={t('home.addRig')} onPress={() => router.navigate('/rigs/new')} />
      )}
    </Sheet>
  );
}

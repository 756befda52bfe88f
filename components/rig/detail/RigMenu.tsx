import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { CardList } from '@/components/ui/CardList';
import { FolderDown, LayoutGrid, Trash } from '@/components/ui/icons';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Rig } from '@/src/data/schemas/rig';
import { useSettings } from '@/src/hooks/useSettings';

export type RigMenuItem = 'widget' | 'export' | 'delete';

interface RigMenuProps {
  rig: Rig;
  onSelect: (item: RigMenuItem) => void;
  onClose: () => void;
}

export function RigMenu({ rig, onSelect, onClose }: RigMenuProps): ReactNode {
  const { t } = useTranslation();
  const { changeSettings } = useSettings();

  async function handleSetWidgetRig(): Promise<void> {
    if (await changeSettings({ widgetRigId: rig.id })) onSelect('widget');
  }

  return (
    <Sheet title={rig.name} onClose={onClose}>
      <CardList>
        <ActionRow icon={LayoutGrid} title={t('rig.setAsWidget')} onPress={handleSetWidgetRig} />
        <ActionRow icon={FolderDown} title={t('rig.export')} onPress={() => onSelect('export')} />
        <ActionRow
          icon={Trash}
          title={t('rig.delete')}
          color="notMet"
          hasChevron={false}
          onPress={() => onSelect('delete')}
        />
      </CardList>
    </Sheet>
  );
}

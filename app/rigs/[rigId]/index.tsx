import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RigExportSheet } from '@/components/backup/RigExportSheet';
import { RigMenu, type RigMenuItem } from '@/components/rig/detail/RigMenu';
import { RigOverview } from '@/components/rig/detail/RigOverview';
import { ShareSheet } from '@/components/rig/share/ShareSheet';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Ellipsis, Gauge, Pencil, Plus, Share2 } from '@/components/ui/icons';
import { Grid } from '@/components/ui/layout';
import { DeleteDialog } from '@/components/ui/overlay/DeleteDialog';
import { Screen } from '@/components/ui/screen/Screen';
import { WidgetRigSheet } from '@/components/widget/WidgetRigSheet';
import { selectRig } from '@/context/store/documentSlice';
import { useAppDispatch, useAppSelector } from '@/context/store/hooks';
import { comparedRigSelected } from '@/context/store/sessionSlice';
import { deleteRig } from '@/context/store/thunks/documentThunks';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useRetainedValue } from '@/src/hooks/useRetainedValue';
import { useSave } from '@/src/hooks/useSave';

export default function RigDetailRoute(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const goBack = useGoBack();
  const { rigId } = useLocalSearchParams<{ rigId: string }>();
  const [rig, retainRig] = useRetainedValue(useAppSelector((state) => selectRig(state, rigId)));
  const [overlayName, setOverlayName] = useState<'menu' | 'share' | RigMenuItem | null>(null);
  if (!rig) return <NotFoundScreen />;

  function handleCompare(): void {
    dispatch(comparedRigSelected(rigId));
    router.navigate('/profiles');
  }

  async function handleDelete(): Promise<void> {
    retainRig();
    if (await save(deleteRig(rigId))) goBack();
  }

  const openEditor = (): void => router.navigate(`/rigs/${rigId}/edit`);
  const closeOverlay = (): void => setOverlayName(null);
  const overlays = {
    menu: <RigMenu rig={rig} onSelect={setOverlayName} onClose={closeOverlay} />,
    share: <ShareSheet rig={rig} onClose={closeOverlay} />,
    widget: <WidgetRigSheet onClose={closeOverlay} />,
    export: <RigExportSheet rig={rig} onClose={closeOverlay} />,
    delete: (
      <DeleteDialog
        title={t('rig.deleteTitle', { name: rig.name })}
        body={t('rig.deleteBody')}
        onConfirm={handleDelete}
        onClose={closeOverlay}
      />
    ),
  };

  const footer =
    rig.components.length === 0 ? (
      <Button icon={Plus} label={t('rigEditor.addComponent')} onPress={openEditor} />
    ) : (
      <Grid>
        <Button
          variant="secondary"
          icon={Share2}
          label={t('common.share')}
          onPress={() => setOverlayName('share')}
        />
        <Button icon={Gauge} label={t('rig.compare')} onPress={handleCompare} />
      </Grid>
    );

  return (
    <Screen footer={footer} hasGlow={false} overlay={overlayName && overlays[overlayName]}>
      <RigOverview rig={rig}>
        <IconButton icon={Pencil} label={t('rig.edit')} onPress={openEditor} />
        <IconButton
          icon={Ellipsis}
          label={t('common.moreActions', { name: rig.name })}
          onPress={() => setOverlayName('menu')}
        />
      </RigOverview>
    </Screen>
  );
}

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Copy, Share2 } from '@/components/ui/icons';
import { Column, Grid } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import type { Rig } from '@/src/data/schemas/rig';
import { spacing } from '@/src/data/themes';
import { usePhotoUri } from '@/src/hooks/usePhotoUri';
import { useSharing } from '@/src/hooks/useSharing';
import { formatSpecSheet } from '@/src/utils/share/formatSpecSheet';
import { createSpecSheet } from '@/src/utils/share/specSheet';

import { SpecImage } from './SpecImage';

const FORMATS = ['text', 'markdown', 'bbcode', 'image'] as const;

export function ShareSheet({ rig, onClose }: { rig: Rig; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sharing = useSharing();
  const photoUri = usePhotoUri(rig.photoFileName);
  const imageRef = useRef<View>(null);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('text');
  const [includesNotes, setIncludesNotes] = useState(false);
  const sheet = createSpecSheet(rig, includesNotes, t);
  const text = format === 'image' ? null : formatSpecSheet(sheet, format, t);

  const handleCopy = (): Promise<void> =>
    text === null ? sharing.copyImage(imageRef) : sharing.copyText(text);
  const handleShare = (): Promise<unknown> =>
    text === null ? sharing.shareImage(imageRef, rig.name) : sharing.shareText(text);

  return (
    <Sheet isFullHeight title={t('share.title', { name: rig.name })} onClose={onClose}>
      <Column fill gap="sm" style={styles.content}>
        <SegmentedControl
          label={t('share.formatLabel')}
          options={FORMATS.map((value) => ({ value, label: t(`share.format.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
        <Card style={[styles.preview, { backgroundColor: colors.background }]}>
          <BottomSheetScrollView tabIndex={0}>
            {text === null ? (
              <SpecImage ref={imageRef} sheet={sheet} photoUri={photoUri} />
            ) : (
              <Text variant="detail" style={styles.text}>
                {text}
              </Text>
            )}
          </BottomSheetScrollView>
        </Card>
        <Checkbox isChecked={includesNotes} onChange={setIncludesNotes} style={styles.checkbox}>
          <Text>{t('share.includeNotes')}</Text>
        </Checkbox>
        <Grid>
          <Button variant="secondary" icon={Copy} label={t('common.copy')} onPress={handleCopy} />
          <Button icon={Share2} label={t('common.share')} onPress={handleShare} />
        </Grid>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  preview: { flex: 1, marginTop: spacing.xs },
  text: { padding: spacing.lg },
  checkbox: { paddingLeft: spacing.xs, paddingRight: spacing.xs },
});

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { mixColors } from '@/src/utils/format/color';

import { RigIllustration } from './RigIllustration';

/** The art area is dark in both colour schemes, so the lighting reads. */
const BACKDROP_COLOR = '#070910';

interface RigArtProps {
  rigName: string;
  photoUri: string | null;
  illustrationHeight: number;
  style: StyleProp<ViewStyle>;
}

/** The photo covers the illustration, which therefore shows while it loads, is missing or fails. */
export function RigArt({ rigName, photoUri, illustrationHeight, style }: RigArtProps): ReactNode {
  const { t } = useTranslation();
  const { gradient } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <LinearGradient
      colors={[mixColors(gradient[0], BACKDROP_COLOR, 0.55), BACKDROP_COLOR]}
      locations={[0, 0.75]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.art, style]}
    >
      <RigIllustration height={illustrationHeight} />
      {photoUri !== null && photoUri !== failedUri && (
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel={t('rig.photo', { name: rigName })}
          // A disk cache would keep a copy of the photo after its rig is deleted.
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

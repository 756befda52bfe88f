import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { joinDetails } from '@/src/utils/format/formatValues';
import type { SpecSheet } from '@/src/utils/share/specSheet';

import { RigArt } from '../art/RigArt';
import { SpecGrid } from '../SpecGrid';

interface SpecImageProps {
  sheet: SpecSheet;
  photoUri: string | null;
  ref: Ref<View>;
}

/** The view that is captured as the shared image. A capture needs it uncollapsed and opaque. */
export function SpecImage({ sheet, photoUri, ref }: SpecImageProps): ReactNode {
  const { colors } = useTheme();
  const specs = sheet.sections
    .flatMap(({ rows }) => rows)
    .map(({ type, label, name, manufacturer, detail, notes }) => ({
      type,
      label,
      value: name,
      notes: joinDetails([manufacturer, detail, notes]),
    }));
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={sheet.title}
      collapsable={false}
      style={{ backgroundColor: colors.background }}
    >
      <RigArt
        rigName={sheet.title}
        photoUri={photoUri}
        illustrationHeight={172}
        style={photoUri ? styles.photo : styles.illustration}
      />
      <SpecGrid title={sheet.title} specs={specs} />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 }, illustration: { height: 190 } });

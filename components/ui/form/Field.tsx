import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, CONTROL_HEIGHT, radius } from '@/src/data/themes';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { Row } from '../layout';
import { Text } from '../Text';

/** A label above a control, and its error beneath. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="notMet">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldBox({
  borderColor = 'border',
  style,
  ...props
}: ViewProps & { borderColor?: ColorName }): ReactNode {
  const { colors, scheme } = useTheme();
  // A light raised surface is too close to the screen's glow to read as a field.
  const backgroundColor = scheme === 'light' ? colors.surface : colors.surfaceRaised;
  return (
    <Row style={[styles.box, { backgroundColor, borderColor: colors[borderColor] }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { minHeight: CONTROL_HEIGHT, borderWidth: 1, borderRadius: radius.control },
});

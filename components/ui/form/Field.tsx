import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { type ColorName, CONTROL_HEIGHT, radius } from '@/src/data/themes';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { createThemedStyles } from '../createThemedStyles';
import { Hint } from '../Hint';
import { CircleAlert } from '../icons';
import { Row } from '../layout';
import { Text } from '../Text';

/** A label above a control, and its error beneath. */
export function Field({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactNode {
  const styles = useStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <Hint role="alert" icon={CircleAlert} color="notMet" text={error} /> : null}
    </View>
  );
}

export function FieldBox({
  borderColor,
  style,
  ...props
}: ViewProps & { borderColor?: ColorName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return <Row style={[styles.box, borderColor && { borderColor: colors[borderColor] }, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  field: { gap: 6 },
  box: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    // A light raised surface is too close to the screen's glow to read as a field.
    backgroundColor: scheme === 'light' ? colors.surface : colors.surfaceRaised,
  },
}));

import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing } from '@/src/data/themes';

const ALIGN_STYLES = StyleSheet.create({
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
  'flex-start': { alignItems: 'flex-start' },
});

const JUSTIFY_STYLES = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const GAP_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: keyof typeof ALIGN_STYLES;
  justify?: keyof typeof JUSTIFY_STYLES;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[
        gap && GAP_STYLES[gap],
        align && ALIGN_STYLES[align],
        justify && JUSTIFY_STYLES[justify],
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Equal columns that stack when one would be narrower than `minColumnWidth` at the user's font scale. */
export function Grid({
  minColumnWidth = 136,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: minColumnWidth * fontScale, flexGrow: 1, flexShrink: 1 };
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

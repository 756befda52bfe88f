import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/src/data/themes';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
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

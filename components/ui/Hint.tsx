import type { ReactNode } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

import type { ColorName } from '@/src/data/themes';
import { typography } from '@/src/data/typography';

import { InlineIcon } from './Icon';
import type { IconData } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';

interface HintProps extends Pick<ViewProps, 'role' | 'style'> {
  icon: IconData;
  text: string;
  color?: ColorName;
}

export function Hint({ icon, text, color = 'textMuted', role, style }: HintProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="sm" align="flex-start" style={style}>
      <Column justify="center" style={{ height: typography.caption.lineHeight * fontScale }}>
        <InlineIcon icon={icon} color={color} size={16} />
      </Column>
      <Text role={role} variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

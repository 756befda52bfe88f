import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/src/data/themes';

import { Icon } from './Icon';
import type { IconData } from './icons';
import { Row } from './layout';
import { Text } from './Text';

interface HintProps {
  icon: IconData;
  text: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Hint({ icon, text, color = 'textMuted', style }: HintProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start" style={style}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 1 } });

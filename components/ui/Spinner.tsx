import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/src/data/themes';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}

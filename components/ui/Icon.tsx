import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/src/data/themes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
});

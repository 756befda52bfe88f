import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';
import type { ColorName } from '@/src/data/themes';

import { Icon } from './Icon';
import { Column } from './layout';
import { Spinner } from './Spinner';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isBusy?: boolean;
}

export function IconTile({ icon, color = 'accent', size = 40, isBusy }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.surfaceRaised }}
    >
      {isBusy ? <Spinner /> : <Icon icon={icon} color={color} size={size / 2} />}
    </Column>
  );
}

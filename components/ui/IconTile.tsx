import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/src/data/themes';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import type { IconData } from './icons';
import { Spinner } from './Spinner';

const DEFAULT_SIZE = 40;

interface IconTileProps {
  icon: IconData;
  color?: ColorName;
  size?: number;
  isBusy?: boolean;
}

function getSizeStyle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size * 0.3 };
}

export function IconTile({ icon, color = 'accent', size = DEFAULT_SIZE, isBusy }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, size !== DEFAULT_SIZE && getSizeStyle(size)]}>
      {isBusy ? <Spinner /> : <Icon icon={icon} color={color} size={size / 2} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    ...getSizeStyle(DEFAULT_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));

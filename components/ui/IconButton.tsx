import type { ReactNode } from 'react';

import { radius } from '@/src/data/themes';
import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import type { IconData } from './icons';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconData;
  label: string;
  onPress: Action;
  /** Draws no background, for use inside a field or row. */
  isPlain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain, disabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { isPending, run } = usePendingAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={run}
      style={[styles.button, !isPlain && styles.framed]}
    >
      {isPending ? <Spinner /> : <Icon icon={icon} color={isPlain ? 'textMuted' : 'text'} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  framed: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
}));

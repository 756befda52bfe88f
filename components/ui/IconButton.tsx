import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { radius } from '@/src/data/themes';
import { type Action, usePendingAction } from '@/src/hooks/usePendingAction';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: Action;
  /** Draws no background, for use inside a field or row. */
  isPlain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain, disabled }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isPending, run } = usePendingAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        !isPlain && { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
      ]}
    >
      {isPending ? <Spinner /> : <Icon icon={icon} color={isPlain ? 'textMuted' : 'text'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});

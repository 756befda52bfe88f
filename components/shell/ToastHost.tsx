import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { CircleAlert, CircleCheck } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { radius, spacing, TOP_BAR_HEIGHT } from '@/src/data/themes';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const color = type === 'error' ? 'notMet' : 'met';
  return (
    <Card
      aria-hidden={!isVisible}
      borderColor={color}
      style={[styles.toast, type === 'error' && styles.error]}
    >
      <Icon icon={type === 'error' ? CircleAlert : CircleCheck} color={color} />
      <Text variant="label">{text1}</Text>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };

/** Shows toasts just below the top bar, clear of its buttons and of the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_BAR_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    boxShadow: '0 8px 24px #00000055',
  },
  error: { alignSelf: 'stretch', paddingVertical: spacing.xl },
});

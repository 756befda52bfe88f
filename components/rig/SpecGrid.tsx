import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text, type TextProps } from '@/components/ui/Text';
import type { ComponentType } from '@/src/data/schemas/component';
import { spacing } from '@/src/data/themes';

import { COMPONENT_ICONS } from './componentIcons';

interface SpecGridProps {
  title: string;
  specs: readonly { type: ComponentType; label: string; value: string; notes?: string }[];
  maxLineCount?: number;
}

/** Text in an image, which ignores the user's font scale. */
function FixedText(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

/** A rig's name above two columns of specs, as the shared image and the widget preview draw them. */
export function SpecGrid({ title, specs, maxLineCount }: SpecGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="md" style={styles.container}>
      <Row gap="sm" justify="space-between">
        <FixedText variant="title" numberOfLines={maxLineCount}>
          {title}
        </FixedText>
        <FixedText variant="caption" color="textMuted" style={styles.appName}>
          {t('common.appName')}
        </FixedText>
      </Row>
      <Row wrap gap="sm" align="flex-start">
        {specs.map(({ type, label, value, notes }, index) => (
          <Row key={index} gap="sm" align="flex-start" style={styles.spec}>
            <View style={styles.icon}>
              <Icon icon={COMPONENT_ICONS[type]} color="accent" size={18} />
            </View>
            <Column fill>
              <FixedText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
                {label}
              </FixedText>
              <FixedText variant="captionStrong" numberOfLines={maxLineCount}>
                {value}
              </FixedText>
              {notes ? (
                <FixedText variant="caption" color="textMuted">
                  {notes}
                </FixedText>
              ) : null}
            </Column>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg, paddingBottom: spacing.md },
  spec: { flexBasis: '40%', flexGrow: 1, marginBottom: spacing.xs },
  appName: { flexShrink: 0 },
  icon: { marginTop: 9 },
});

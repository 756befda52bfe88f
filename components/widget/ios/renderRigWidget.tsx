'use no memo';

import { HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  aspectRatio,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  type ShapeStyle,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { WidgetSnapshot, WidgetSpec } from '@/src/data/schemas/widgetSnapshot';

/**
 * Babel replaces this function with its source text, which the extension evaluates with the `@expo/ui`
 * imports as globals. It can use no other import, no module constant, and no syntax that needs a Babel
 * helper (spread, array destructuring). WidgetKit's placeholder passes `{}` as `snapshot`.
 * The fonts and images are resources of the extension: see plugins/withIosWidgetResources.ts.
 */
export function renderRigWidget(
  snapshot: Partial<WidgetSnapshot>,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  const appName = 'Rigfolio';
  const title = snapshot.title ?? appName;
  const specs = snapshot.specs ?? [];
  const colors = snapshot.colors?.[environment.colorScheme ?? 'dark'] ?? {
    backgroundStart: '#0d2148',
    backgroundEnd: '#080C14',
    text: '#F3F5F9',
    textMuted: '#A0A8B8',
    accent: '#52A8FF',
  };
  // StandBy and tinted home screens remove the background, where a light theme's text would be unreadable.
  const isBackgroundRemoved =
    'showsContainerBackground' in environment && !environment.showsContainerBackground;
  const textColor = isBackgroundRemoved ? 'primary' : colors.text;
  const mutedColor = isBackgroundRemoved ? 'secondary' : colors.textMuted;
  const textPresets = {
    title: [font({ family: 'Geologica-SemiBold', size: 17 }), foregroundStyle(textColor)],
    body: [font({ family: 'Inter-Regular', size: 12 }), foregroundStyle(textColor)],
    strong: [font({ family: 'Inter-SemiBold', size: 13 }), foregroundStyle(textColor)],
    label: [font({ family: 'Inter-Regular', size: 12 }), foregroundStyle(mutedColor)],
  };

  const renderText = (text: string, preset: keyof typeof textPresets, maxLines = 1): JSX.Element => (
    <Text modifiers={textPresets[preset].concat(lineLimit(maxLines), minimumScaleFactor(0.8))}>{text}</Text>
  );

  /** Slots share the free space equally. One without a spec stays empty, so spacing is the same for any count. */
  const renderSlot = (spec: WidgetSpec | undefined, hasLabel: boolean): JSX.Element => (
    <HStack
      spacing={8}
      modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' })]}
    >
      {spec ? (
        <Image
          assetName={spec.type}
          color={colors.accent}
          modifiers={[resizable(), frame({ width: 17, height: 17 })]}
        />
      ) : (
        <Spacer />
      )}
      {spec && (
        <VStack alignment="leading" spacing={2}>
          {hasLabel && renderText(spec.label, 'label')}
          {hasLabel ? renderText(spec.value, 'strong', 2) : renderText(spec.shortValue, 'body')}
        </VStack>
      )}
    </HStack>
  );

  const renderSmallLayout = (): JSX.Element => (
    <VStack alignment="leading" spacing={4}>
      {renderText(title, 'title')}
      {[0, 1, 2, 3].map((index) => renderSlot(specs[index], false))}
    </VStack>
  );

  const renderMediumLayout = (): JSX.Element => (
    <VStack spacing={4}>
      <HStack>
        {renderText(title, 'title')}
        <Spacer />
        {renderText(appName, 'label')}
      </HStack>
      <HStack spacing={8}>{[0, 1].map((index) => renderSlot(specs[index], true))}</HStack>
      <HStack spacing={8}>{[2, 3].map((index) => renderSlot(specs[index], true))}</HStack>
    </VStack>
  );

  const renderArtLayout = (): JSX.Element => (
    <VStack spacing={4} modifiers={[multilineTextAlignment('center')]}>
      <ZStack modifiers={[aspectRatio({ ratio: 1, contentMode: 'fit' })]}>
        <Image assetName="rig-case" modifiers={[resizable(), widgetAccentedRenderingMode('fullColor')]} />
        <Image assetName="rig-lights" color={colors.accent} modifiers={[resizable()]} />
      </ZStack>
      {renderText(title, 'strong', 2)}
    </VStack>
  );

  const renderSpecLayout =
    environment.widgetFamily === 'systemSmall' ? renderSmallLayout : renderMediumLayout;
  const gradient: ShapeStyle = {
    type: 'linearGradient',
    colors: [colors.backgroundStart, colors.backgroundEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0.8, y: 0.8 },
  };
  // Content margins and container backgrounds both need iOS 17; iOS 16 ignores `containerBackground`.
  const hasContainerBackground = environment.widgetContentMargins !== undefined;

  return (
    <ZStack
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        hasContainerBackground ? containerBackground(gradient, 'widget') : background(gradient),
        dynamicTypeSize({ max: 'xxLarge' }),
        widgetURL(snapshot.url ?? 'rigfolio:///'),
        accessibilityElement('ignore'),
        accessibilityLabel(snapshot.accessibilityLabel ?? appName),
      ]}
    >
      {specs.length > 0 ? renderSpecLayout() : renderArtLayout()}
    </ZStack>
  );
}

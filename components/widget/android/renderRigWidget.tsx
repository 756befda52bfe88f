'use no memo';

import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { type ClickActionProps, FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { type ColorScheme, radius } from '@/src/data/themes';

import { ArtLayout, MediumLayout, SmallLayout } from './WidgetLayouts';
import type { WidgetTheme } from './WidgetPrimitives';

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const MEDIUM_MIN_WIDTH_DP = 250;
/** Height that a title and four single-line specs need at scale 1, in either layout. */
const SINGLE_LINE_HEIGHT_DP = 136;
const MIN_SCALE = 0.8;
const PADDING_DP = 14;

/** `twoLineHeightDp` is the height that the layout needs at scale 1 when every value wraps. */
const SPEC_LAYOUTS = {
  small: { SpecLayout: SmallLayout, twoLineHeightDp: 188 },
  medium: { SpecLayout: MediumLayout, twoLineHeightDp: 164 },
};

/**
 * The widget's bitmap crops overflow. Spare `height` goes first to a second line for each value, because a
 * model number is at the end of its name, and then to the system font scale.
 */
function getTextMetrics(height: number, twoLineHeightDp: number): Omit<WidgetTheme, 'colors'> {
  const canWrap = height >= twoLineHeightDp;
  const maxScale = height / (canWrap ? twoLineHeightDp : SINGLE_LINE_HEIGHT_DP);
  return {
    scale: Math.max(MIN_SCALE, Math.min(PixelRatio.getFontScale(), maxScale)),
    valueLineCount: canWrap ? 2 : 1,
  };
}

function getClickProps({ hasRig, url }: WidgetSnapshot): ClickActionProps {
  return hasRig ? { clickAction: 'OPEN_URI', clickActionData: { uri: url } } : { clickAction: 'OPEN_APP' };
}

/**
 * Returns the widget for each system colour scheme.
 * The library calls its components as plain functions: a hook, a fragment or a `null` return throws.
 */
export function renderRigWidget(
  snapshot: WidgetSnapshot,
  size: WidgetSize,
): Record<ColorScheme, JSX.Element> {
  // Either provider can be resized, so the layout depends on the width and not on the provider's name.
  const { SpecLayout, twoLineHeightDp } =
    SPEC_LAYOUTS[size.width >= MEDIUM_MIN_WIDTH_DP ? 'medium' : 'small'];
  const Layout = snapshot.specs.length > 0 ? SpecLayout : ArtLayout;
  const metrics = getTextMetrics(size.height, twoLineHeightDp);

  function renderScheme(scheme: ColorScheme): JSX.Element {
    const colors = snapshot.colors[scheme];
    return (
      <FlexWidget
        {...getClickProps(snapshot)}
        accessibilityLabel={snapshot.accessibilityLabel}
        style={{
          width: 'match_parent',
          height: 'match_parent',
          padding: Math.round(PADDING_DP * Math.min(metrics.scale, 1)),
          borderRadius: radius.card,
          backgroundGradient: {
            from: colors.backgroundStart,
            to: colors.backgroundEnd,
            orientation: 'TL_BR',
          },
        }}
      >
        <Layout snapshot={snapshot} theme={{ ...metrics, colors }} />
      </FlexWidget>
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}

'use no memo';

import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { type ClickActionProps, FlexWidget, type WidgetInfo } from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { type ColorScheme, radius } from '@/src/data/themes';

import { ArtLayout, type LayoutProps, MediumLayout, SmallLayout } from './WidgetLayouts';

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const MEDIUM_MIN_WIDTH_DP = 250;
/** Height that a title and four specs need at scale 1. */
const CONTENT_HEIGHT_DP = 136;
const MIN_SCALE = 0.8;
const PADDING_DP = 14;

/** Follows the system font scale as far as `height` allows, because the widget's bitmap crops overflow. */
function getContentScale(height: number): number {
  return Math.max(MIN_SCALE, Math.min(PixelRatio.getFontScale(), height / CONTENT_HEIGHT_DP));
}

/** Either provider can be resized, so the layout depends on `width` and not on the provider's name. */
function selectLayout({ specs }: WidgetSnapshot, width: number): (props: LayoutProps) => JSX.Element {
  if (specs.length === 0) return ArtLayout;
  return width >= MEDIUM_MIN_WIDTH_DP ? MediumLayout : SmallLayout;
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
  const Layout = selectLayout(snapshot, size.width);
  const scale = getContentScale(size.height);

  function renderScheme(scheme: ColorScheme): JSX.Element {
    const colors = snapshot.colors[scheme];
    return (
      <FlexWidget
        {...getClickProps(snapshot)}
        accessibilityLabel={snapshot.accessibilityLabel}
        style={{
          width: 'match_parent',
          height: 'match_parent',
          padding: Math.round(PADDING_DP * Math.min(scale, 1)),
          borderRadius: radius.card,
          backgroundGradient: {
            from: colors.backgroundStart,
            to: colors.backgroundEnd,
            orientation: 'TL_BR',
          },
        }}
      >
        <Layout snapshot={snapshot} theme={{ colors, scale }} />
      </FlexWidget>
    );
  }

  return { light: renderScheme('light'), dark: renderScheme('dark') };
}

import type { TFunction } from 'i18next';

import type { StoredDocument } from '@/src/data/schemas/document';
import type { Settings } from '@/src/data/schemas/settings';
import type { WidgetColors, WidgetSnapshot } from '@/src/data/schemas/widgetSnapshot';
import { type ColorScheme, createTheme } from '@/src/data/themes';
import { findWidgetRig } from '@/src/utils/document/documentChanges';
import { getGlowColor } from '@/src/utils/format/color';
import { getRigUrl, HOME_URL } from '@/src/utils/links/deepLinks';
import { getKeySpecs } from '@/src/utils/rig/keySpecs';

function getWidgetColors(
  { theme: themeName, appearance }: Settings,
  systemScheme: ColorScheme,
): WidgetColors {
  const theme = createTheme(themeName, appearance === 'system' ? systemScheme : appearance);
  const { background, text, textMuted, accent } = theme.colors;
  return { backgroundStart: getGlowColor(theme), backgroundEnd: background, text, textMuted, accent };
}

export function createWidgetSnapshot(document: StoredDocument, t: TFunction): WidgetSnapshot {
  const colors = {
    light: getWidgetColors(document.settings, 'light'),
    dark: getWidgetColors(document.settings, 'dark'),
  };
  const rig = findWidgetRig(document);
  if (!rig) {
    const title = t('widget.empty');
    return { hasRig: false, title, specs: [], url: HOME_URL, accessibilityLabel: title, colors };
  }

  const specs = getKeySpecs(rig.components, t);
  const accessibilityLabel = [rig.name, ...specs.map(({ label, value }) => `${label}: ${value}`)].join(', ');
  return { hasRig: true, title: rig.name, specs, url: getRigUrl(rig.id), accessibilityLabel, colors };
}

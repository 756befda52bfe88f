'use no memo';

import type { JSX } from 'react';
import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import type { WidgetSnapshot, WidgetSpec } from '@/src/data/schemas/widgetSnapshot';
import { spacing } from '@/src/data/themes';

import { createRigArtSvg } from './rigArt';
import { FlexColumn, SpecIcon, WidgetText, type WidgetTheme } from './WidgetPrimitives';

interface LayoutProps {
  snapshot: WidgetSnapshot;
  theme: WidgetTheme;
}

interface SpecProps {
  spec: WidgetSpec;
  theme: WidgetTheme;
}

const FILL: FlexWidgetStyle = { width: 'match_parent', height: 'match_parent' };
const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: spacing.sm,
};
/** A row that takes an equal share of the free height. */
const FLEX_ROW: FlexWidgetStyle = { ...ROW, flex: 1, height: 0 };

// Indexes into `snapshot.specs`. A slot without a spec stays empty, so spacing is the same for any count.
const LIST_SLOTS = [0, 1, 2, 3];
const GRID_SLOTS = [
  [0, 1],
  [2, 3],
];

function ShortSpec({ spec, theme }: SpecProps): JSX.Element {
  return (
    <FlexWidget style={ROW}>
      <SpecIcon type={spec.type} theme={theme} />
      <WidgetText text={spec.shortValue} preset="body" theme={theme} maxLines={theme.valueLineCount} />
    </FlexWidget>
  );
}

function LabelledSpec({ spec, theme }: SpecProps): JSX.Element {
  const value = theme.valueLineCount > 1 ? spec.value : spec.shortValue;
  return (
    <FlexWidget style={ROW}>
      <SpecIcon type={spec.type} theme={theme} />
      <FlexColumn>
        <WidgetText text={spec.label} preset="label" theme={theme} />
        <WidgetText text={value} preset="strong" theme={theme} maxLines={theme.valueLineCount} />
      </FlexColumn>
    </FlexWidget>
  );
}

export function SmallLayout({ snapshot: { title, specs }, theme }: LayoutProps): JSX.Element {
  return (
    <FlexWidget style={FILL}>
      <FlexWidget style={{ ...ROW, marginBottom: spacing.xs }}>
        <WidgetText text={title} preset="title" theme={theme} />
      </FlexWidget>
      {LIST_SLOTS.map((index) => (
        <FlexWidget key={index} style={FLEX_ROW}>
          {specs[index] && <ShortSpec spec={specs[index]} theme={theme} />}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function MediumLayout({ snapshot: { title, specs }, theme }: LayoutProps): JSX.Element {
  return (
    <FlexWidget style={FILL}>
      <FlexWidget style={{ ...ROW, marginBottom: spacing.xs }}>
        <FlexColumn>
          <WidgetText text={title} preset="title" theme={theme} />
        </FlexColumn>
        <WidgetText text="Rigfolio" preset="label" theme={theme} />
      </FlexWidget>
      {GRID_SLOTS.map((indexes) => (
        <FlexWidget key={indexes[0]} style={FLEX_ROW}>
          {indexes.map((index) => (
            <FlexColumn key={index}>
              {specs[index] && <LabelledSpec spec={specs[index]} theme={theme} />}
            </FlexColumn>
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** Shows the illustration above the prompt to add a rig, or above the name of a rig without specs. */
export function ArtLayout({ snapshot: { title }, theme }: LayoutProps): JSX.Element {
  return (
    <FlexWidget style={{ ...FILL, alignItems: 'center', flexGap: spacing.xs }}>
      <FlexWidget style={FLEX_ROW}>
        <SvgWidget svg={createRigArtSvg(theme.colors.accent)} style={FILL} />
      </FlexWidget>
      <WidgetText text={title} preset="strong" theme={theme} maxLines={2} textAlign="center" />
    </FlexWidget>
  );
}

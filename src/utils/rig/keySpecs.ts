import type { TFunction } from 'i18next';

import type { ChipType } from '@/src/data/catalog/types';
import type { Component } from '@/src/data/schemas/component';
import type { WidgetSpec } from '@/src/data/schemas/widgetSnapshot';
import { formatGb, joinDetails } from '@/src/utils/format/formatValues';
import { shortenChipName } from '@/src/utils/format/shortenChipName';

import { identifyComponent } from './identifyComponent';
import { getTotalGb } from './totals';

/** Returns the name of the highest-scoring part of `type`; an unrecognized part ranks last. */
export function getMainChipName(components: readonly Component[], type: ChipType): string | null {
  const rankedChips = components
    .filter((component) => component.type === type)
    .map((component) => ({ name: component.name, score: identifyComponent(component)[0]?.perfScore ?? 0 }))
    .sort((first, second) => second.score - first.score);
  return rankedChips[0]?.name ?? null;
}

/** Returns the CPU, GPU, RAM total and main monitor, leaving out those that the rig lacks. */
export function getKeySpecs(components: readonly Component[], t: TFunction): WidgetSpec[] {
  const specs: WidgetSpec[] = [];
  const addSpec = (type: WidgetSpec['type'], value: string, shortValue = value): void => {
    specs.push({ type, label: t(`componentType.${type}`), value, shortValue });
  };

  const cpuName = getMainChipName(components, 'cpu');
  if (cpuName) addSpec('cpu', cpuName);

  const gpuName = getMainChipName(components, 'gpu');
  if (gpuName) addSpec('gpu', gpuName, shortenChipName(gpuName));

  const ramGb = getTotalGb(components, 'ram');
  if (ramGb) addSpec('ram', formatGb(ramGb, t));

  const monitor = components.find((component) => component.type === 'monitor');
  if (monitor) {
    const refreshRate = monitor.refreshHz !== null && t('format.hertz', { value: monitor.refreshHz });
    addSpec('monitor', joinDetails([monitor.name, refreshRate]), monitor.name);
  }
  return specs;
}

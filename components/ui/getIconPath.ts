import type { LucideIconData, LucideIconNode } from 'lucide-react-native';

import { memoize } from '@/src/utils/cache/memoize';

function formatRectangle(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${corner} ${radius} ${radius}`,
    `V${y + height - radius}${corner} ${-radius} ${radius}`,
    `H${x + radius}${corner} ${-radius} ${-radius}`,
    `V${y + radius}${corner} ${radius} ${-radius}z`,
  ].join('');
}

function formatCircle(centerX: number, centerY: number, radius: number): string {
  const semicircle = `a${radius} ${radius} 0 0 1`;
  return `M${centerX - radius} ${centerY}${semicircle} ${2 * radius} 0${semicircle} ${-2 * radius} 0z`;
}

function formatShape([tagName, attributes]: LucideIconNode): string {
  const { d, x1, y1, x2, y2, cx, cy, r, x, y, width, height, rx = 0 } = attributes;
  switch (tagName) {
    case 'path':
      // A leading relative move is relative to the origin, not to the end of the previous shape.
      return d.startsWith('m') ? `M0 0${d}` : d;
    case 'line':
      return `M${x1} ${y1}L${x2} ${y2}`;
    case 'circle':
      return formatCircle(Number(cx), Number(cy), Number(r));
    case 'rect':
      return formatRectangle(Number(x), Number(y), Number(width), Number(height), Number(rx));
    default:
      throw new Error(`Unsupported icon shape: tagName=${tagName}`);
  }
}

/** Returns the shapes of `icon` as the data of one SVG path. Each shape would otherwise be a native view. */
export const getIconPath = memoize((icon: LucideIconData): string => icon.node.map(formatShape).join(''));

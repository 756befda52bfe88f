import { splitLines, trimValue } from '../normalizeText';
import type { Entry, PageTierName } from '../types';
import type { Block } from './groupBlocks';
import { CELL_SEPARATOR, ROW_START } from './splitCells';
import { DIGIT } from '../values/keywords';

/** Tells a tier in the first header cell from the title of the label column: "Very Low", "720p" */
const LOWER_TIER_TITLE = /\b(?:low|lowest|entry|\d{3}p)\b/i;

/** Returns the last line of `block`, which holds the unknown titles before the next block's first heading. */
function getLastLine(block: Block | undefined): string {
  const { value = '' } = block?.fields.at(-1) ?? block?.headings.at(-1) ?? {};
  return value.split(ROW_START).at(-1) ?? '';
}

const createOtherColumns = (titles: readonly string[]): PageTierName[] => titles.map(() => 'higher');

/** Lists the known `headings` and the unknown titles in the cells beside them. */
function listCellColumns(headings: readonly Entry[], precedingLine: string): PageTierName[] {
  const leadingTitles = (headings[0]?.startsLine ? '' : precedingLine)
    .split(CELL_SEPARATOR)
    .slice(0, -1)
    .filter((title, index) => (index === 0 ? LOWER_TIER_TITLE.test(title) : trimValue(title) !== ''));
  const columns = headings.flatMap(({ tier = 'higher', value }) => {
    const [headerRow = ''] = value.split('\n', 1);
    return [tier, ...createOtherColumns(headerRow.split(CELL_SEPARATOR).slice(1).filter(trimValue))];
  });
  return [...createOtherColumns(leadingTitles), ...columns];
}

/**
 * Lists the known `headings` and the unknown titles on lines of their own. "Medium" may instead be the preset of
 * the tier above it, so there are no such columns when `cellCount` cells do not reach the last known heading.
 */
function listLineColumns(
  headings: readonly Entry[],
  precedingLine: string,
  cellCount: number,
): PageTierName[] {
  const columns: PageTierName[] = LOWER_TIER_TITLE.test(precedingLine) ? ['higher'] : [];
  for (const { tier = 'higher', value, startsLine } of headings) {
    if (!startsLine || columns.length >= cellCount) return [];
    const titles = splitLines(value).filter((line) => !DIGIT.test(line));
    columns.push(tier, ...createOtherColumns(titles.slice(0, cellCount)));
  }
  return columns.slice(0, cellCount);
}

/** Lists the tier of each table column. An unknown title and a second "Recommended" are higher tiers. */
export function listColumns(
  { headings }: Block,
  previous: Block | undefined,
  cellCount: number,
): PageTierName[] {
  const precedingLine = getLastLine(previous);
  const cellColumns = listCellColumns(headings, precedingLine);
  const lineColumns = listLineColumns(headings, precedingLine, cellCount);
  const columns = lineColumns.length > cellColumns.length ? lineColumns : cellColumns;
  return columns.map((tier, index) => (columns.indexOf(tier) === index ? tier : 'higher'));
}

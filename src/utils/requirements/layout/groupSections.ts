import { foldPreservingIndexes, trimValue } from '../normalizeText';
import { COMPARED_FIELDS, type Entry, type FieldValue, type PageTierName, type Section } from '../types';
import type { Block } from './groupBlocks';
import { RECOMMENDED_WORD } from './headingWords';
import { readLabelledValues, readUnlabelledValues } from './readValues';
import { CELL_SEPARATOR, ROW_START, splitCells } from './splitCells';

/** Tells a tier in the first header cell from the title of the label column: "Very Low", "720p" */
const LOWER_TIER_TITLE = /\b(?:low|lowest|entry|\d{3}p)\b/i;

function addValues(section: Section, tier: PageTierName | undefined, values: readonly FieldValue[]): void {
  if (tier === 'minimum' || tier === 'recommended') section[tier].push(...values);
}

/** Lists the columns before the first known title. Their titles end the last value of `previous`. */
function listLeadingColumns({ headings }: Block, previous: Block | undefined): PageTierName[] {
  if (!previous || headings[0]?.startsLine) return [];
  const { value = '' } = previous.fields.at(-1) ?? previous.headings.at(-1) ?? {};
  return (value.split(ROW_START).at(-1) ?? '')
    .split(CELL_SEPARATOR)
    .slice(0, -1)
    .filter((title, index) => (index === 0 ? LOWER_TIER_TITLE.test(title) : trimValue(title) !== ''))
    .map(() => 'higher');
}

/** Lists the tier of each table column. An unknown title and a second "Recommended" are higher tiers. */
function listColumns(headings: readonly Entry[]): PageTierName[] {
  const columns = headings.flatMap(({ tier = 'higher', value }) => {
    const [headerRow = ''] = value.split('\n', 1);
    const unknownTitles = headerRow.split(CELL_SEPARATOR).slice(1).filter(trimValue);
    return [tier, ...unknownTitles.map((): PageTierName => 'higher')];
  });
  return columns.map((tier, index) => (columns.indexOf(tier) === index ? tier : 'higher'));
}

/** Groups the entries that repeat a label for each column. "GPU (AMD)" and "GPU (NVIDIA)" are two rows. */
function groupRows(fields: readonly Entry[]): Entry[][] {
  const rows = new Map<string, Entry[]>();
  for (const entry of fields) {
    const key =
      entry.field === 'equipment' ? entry.label : `${entry.field} ${entry.label.split('(')[1] ?? ''}`;
    const row = rows.get(key) ?? [];
    row.push(entry);
    rows.set(key, row);
  }
  return [...rows.values()];
}

function addTable(section: Section, block: Block, previous: Block | undefined): void {
  const columns = [...listLeadingColumns(block, previous), ...listColumns(block.headings)];
  for (const row of groupRows(block.fields)) {
    const { field, label = '', value = '' } = row.at(-1) ?? {};
    if (!field) continue;
    // Either each label has its own cell, or all cells follow the last label.
    const hasOwnCells = row.slice(0, -1).some((entry) => trimValue(entry.value) !== '');
    const cells = hasOwnCells ? row.map((entry) => entry.value) : splitCells(field, value, columns.length);
    columns.forEach((tier, index) =>
      addValues(section, tier, readLabelledValues(field, label, cells[index] ?? '')),
    );
  }
}

function addList(section: Section, { headings, fields }: Block, tier: PageTierName): void {
  addValues(section, tier, readUnlabelledValues(headings[0]?.value ?? ''));
  for (const { field, label, value, tier: fieldTier } of fields) {
    if (field) addValues(section, fieldTier ?? tier, readLabelledValues(field, label, value));
  }
}

function findRecommendedWord({ headings }: Block): string | undefined {
  const label = headings.find(({ tier }) => tier === 'recommended')?.label ?? '';
  const match = RECOMMENDED_WORD.exec(foldPreservingIndexes(label));
  if (!match) return undefined;
  // toLowerCase would leave a combining dot after the i of "ÖNERİLEN".
  return label
    .slice(match.index, match.index + match[0].length)
    .replaceAll('İ', 'i')
    .toLowerCase();
}

/** A second untitled block is the recommended tier, and a second "Recommended" block is a higher one. */
function getBlockTier({ headings: [heading] }: Block, section: Section): PageTierName {
  const tier = heading ? (heading.tier ?? 'minimum') : 'recommended';
  return tier === 'recommended' && section.hasRecommendedBlock ? 'higher' : tier;
}

/** True when a "Recommended" `block` shows that the untitled block before it was another tier: "Medium". */
function replacesUntitledTier({ headings, fields }: Block, section: Section): boolean {
  const hasUntitledTier = section.hasHeading && section.hasRecommendedBlock && !section.recommendedWord;
  return Boolean(hasUntitledTier) && headings[0]?.tier === 'recommended' && fields.length > 0;
}

/** Page text above a leading recommended tier, such as "Requires Windows 10", is no minimum tier. */
function hasMinimumTier({ minimum, hasRecommendedBlock }: Section): boolean {
  return minimum.some(({ field }) => !hasRecommendedBlock || COMPARED_FIELDS.includes(field));
}

/** Groups `blocks` by platform. A platform heading or another minimum heading starts a section. */
export function groupSections(blocks: readonly Block[]): Section[] {
  let section: Section = { minimum: [], recommended: [] };
  const sections = [section];
  for (const [index, block] of blocks.entries()) {
    const [heading] = block.headings;
    if (replacesUntitledTier(block, section)) {
      section.recommended = [];
      section.hasRecommendedBlock = false;
    }
    const tier = getBlockTier(block, section);
    if (tier === 'minimum' && hasMinimumTier(section)) {
      section = { minimum: [], recommended: [] };
      sections.push(section);
    }
    if (tier === 'minimum') section.platform = block.platform ?? section.platform;
    section.hasHeading ||= heading?.tier === 'minimum';
    section.hasRecommendedBlock ||= tier === 'recommended' && block.fields.length > 0;
    section.recommendedWord ??= findRecommendedWord(block);
    if (block.headings.length > 1) addTable(section, block, blocks[index - 1]);
    else addList(section, block, tier);
  }
  return sections;
}

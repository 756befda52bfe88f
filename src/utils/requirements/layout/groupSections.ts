import { foldPreservingIndexes, trimValue } from '../normalizeText';
import type { Entry, FieldValue, PageTierName, Section } from '../types';
import type { Block } from './groupBlocks';
import { RECOMMENDED_WORD } from './headingWords';
import { readLabelledValues, readUnlabelledValues, splitCells } from './readValues';

const CELL_SEPARATOR = /[\t|]/;

function addValues(section: Section, tier: PageTierName | undefined, values: readonly FieldValue[]): void {
  if (tier === 'minimum' || tier === 'recommended') section[tier].push(...values);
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

/** A table either repeats a label for each column, or has one label before a row of cells. */
function addTable(section: Section, { headings, fields }: Block): void {
  const columns = listColumns(headings);
  const rows = new Map<string, Entry[]>();
  for (const entry of fields) {
    const key =
      entry.field === 'equipment' ? entry.label : `${entry.field} ${entry.label.split('(')[1] ?? ''}`;
    const row = rows.get(key) ?? [];
    row.push(entry);
    rows.set(key, row);
  }
  for (const row of rows.values()) {
    const [first] = row;
    if (!first?.field) continue;
    const { field, label } = first;
    const cells =
      row.length > 1 ? row.map(({ value }) => value) : splitCells(field, first.value, columns.length);
    cells.forEach((cell, index) =>
      addValues(section, columns[index], readLabelledValues(field, label, cell)),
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

/** Groups `blocks` by platform. A platform heading or another minimum heading starts a section. */
export function groupSections(blocks: readonly Block[]): Section[] {
  let section: Section = { minimum: [], recommended: [], hasHeading: false };
  const sections = [section];
  for (const block of blocks) {
    const [heading] = block.headings;
    const untitledTier = section.recommended.length === 0 ? 'recommended' : 'higher';
    const tier = heading ? (heading.tier ?? 'minimum') : untitledTier;
    if (tier === 'minimum' && section.minimum.length > 0) {
      section = { minimum: [], recommended: [], hasHeading: false };
      sections.push(section);
    }
    if (tier === 'minimum') section.platform = block.platform ?? section.platform;
    section.hasHeading ||= heading?.tier === 'minimum';
    section.recommendedWord ??= findRecommendedWord(block);
    if (block.headings.length > 1) addTable(section, block);
    else addList(section, block, tier);
  }
  return sections;
}

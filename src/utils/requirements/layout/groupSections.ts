import { foldPreservingIndexes } from '../normalizeText';
import { COMPARED_FIELDS, type FieldValue, type PageTierName, type Section } from '../types';
import type { Block } from './groupBlocks';
import { RECOMMENDED_WORD } from './headingWords';
import { readTable } from './readTable';
import { readLabelledValues, readUnlabelledValues } from './readValues';

function addValues(section: Section, tier: PageTierName | undefined, values: readonly FieldValue[]): void {
  if (tier === 'minimum' || tier === 'recommended') section[tier].push(...values);
}

function addTable(section: Section, block: Block, previous: Block | undefined): void {
  for (const { tier, field, label, text } of readTable(block, previous))
    addValues(section, tier, readLabelledValues(field, label, text));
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

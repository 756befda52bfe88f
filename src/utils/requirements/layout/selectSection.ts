import { foldPreservingIndexes } from '../normalizeText';
import { COMPARED_FIELDS, type FieldValue, type Section } from '../types';
import { findPlatformName } from './headingWords';
import { DIGIT } from '../values/keywords';

/** The OS line outranks the heading, because a page's tabs name every platform above any block. */
function isOtherPlatform({ minimum, recommended, platform }: Section): boolean {
  const osValues = (minimum.length > 0 ? minimum : recommended).filter(({ field }) => field === 'os');
  const osText = foldPreservingIndexes(osValues.map(({ text }) => text).join('\n'));
  return (findPlatformName(osText) ?? platform) === 'other';
}

function countFields(values: readonly FieldValue[]): number {
  return new Set(values.map(({ field }) => field)).size;
}

/** Returns 0 for page text that only mentions hardware, and the most for a labelled Windows block. */
function scoreSection(section: Section): number {
  const values = [...section.minimum, ...section.recommended].filter(({ field }) =>
    COMPARED_FIELDS.includes(field),
  );
  const labelledValues = values.filter(({ label }) => label !== '');
  const hasSeveralFields = countFields(values) > 1;
  const hasFigure = (hasSeveralFields ? values : labelledValues).some(({ text }) => DIGIT.test(text));
  if (values.length === 0 || !(section.hasHeading || hasFigure)) return 0;
  const hasLabels = labelledValues.length > 0;
  const isRequirementBlock = section.hasHeading === true || (hasLabels && hasSeveralFields);
  // Each criterion outweighs all those after it.
  const criteria = [
    isRequirementBlock,
    !isOtherPlatform(section),
    hasSeveralFields,
    hasLabels,
    section.hasHeading === true,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 1);
}

/** Returns the first of the best `sections`, or undefined when none holds requirements. */
export function selectSection(sections: readonly Section[]): Section | undefined {
  const scores = sections.map(scoreSection);
  const bestScore = Math.max(...scores);
  return bestScore > 0 ? sections[scores.indexOf(bestScore)] : undefined;
}

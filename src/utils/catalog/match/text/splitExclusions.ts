import { getToken, includesWord, isModelNumber, type Token } from './token';

interface SplitTokens {
  /** What the text asks for. */
  included: readonly Token[];
  /** What the text rules out: "integrated graphics not supported". */
  excluded: readonly Token[];
}

interface Clause {
  tokens: Token[];
  separator: Token | null;
  /** Where the negated or optional part starts; `null` when the whole clause is a requirement. */
  cutIndex: number | null;
  /** The cut part is merely not required, as opposed to ruled out. */
  isWaived: boolean;
}

const NEGATIONS = ['not', 'non', 'except'];
const TRIGGERS = new Set([...NEGATIONS, 'optional', 'recommended', 'for']);
/** A negation before one of these applies to what precedes it: "GT 710 not supported". */
const PREDICATES = new Set(
  'supported support officially yet currently be work run recommended required compatible guaranteed tested sufficient enough system requirements specs'.split(
    ' ',
  ),
);
/** A remark that follows the requirement without punctuation starts with one of these. */
const REMARK_SUBJECTS = new Set('integrated raytracing dedicated laptop intel sli crossfire'.split(' '));
const CLAUSE_SEPARATORS = new Set(['stop', 'comma', 'open', 'close']);

function isTrigger({ text }: Token, index: number, tokens: readonly Token[]): boolean {
  if (!TRIGGERS.has(text)) return false;
  // "RTX 2060 for ray tracing" is an extra; "support for ray tracing" is a requirement.
  return (
    text !== 'for' ||
    (getToken(tokens, index + 1).text === 'raytracing' && getToken(tokens, index - 1).text !== 'support')
  );
}

function findCutIndex(tokens: readonly Token[], triggerIndex: number, isFirstClause: boolean): number | null {
  const trigger = getToken(tokens, triggerIndex).text;
  const next = getToken(tokens, triggerIndex + 1).text;
  // "2 GHz (quad core recommended)"; a recommended model still shows the class of part that is meant.
  if (trigger === 'recommended') return isFirstClause || tokens.some(isModelNumber) ? null : 0;
  if (trigger === 'for')
    return Math.max(
      0,
      tokens
        .slice(0, triggerIndex)
        .map(({ kind }) => kind)
        .lastIndexOf('or'),
    );
  // "except X" and "no X" govern what follows; "X not supported" and "X optional" what precedes.
  if (
    trigger === 'except' ||
    (NEGATIONS.includes(trigger) && triggerIndex < tokens.length - 1 && !PREDICATES.has(next))
  )
    return triggerIndex;
  const subjectIndex = tokens.findIndex(({ text }) => REMARK_SUBJECTS.has(text));
  return isFirstClause && subjectIndex > 0 ? Math.min(subjectIndex, triggerIndex) : 0;
}

function createClause(tokens: Token[], separator: Token | null, isFirstClause: boolean): Clause {
  const triggerIndex = tokens.findIndex(isTrigger);
  if (triggerIndex < 0) return { tokens, separator, cutIndex: null, isWaived: false };
  const trigger = getToken(tokens, triggerIndex).text;
  // "SSE4 not required".
  const isWaived = !NEGATIONS.includes(trigger) || includesWord(tokens.slice(triggerIndex), 'required');
  return { tokens, separator, cutIndex: findCutIndex(tokens, triggerIndex, isFirstClause), isWaived };
}

function splitClauses(tokens: readonly Token[]): Clause[] {
  const clauses: Clause[] = [];
  let start = 0;
  tokens.forEach((token, index) => {
    if (!CLAUSE_SEPARATORS.has(token.kind)) return;
    clauses.push(createClause(tokens.slice(start, index), token, start === 0));
    start = index + 1;
  });
  return [...clauses, createClause(tokens.slice(start), null, start === 0)];
}

const getIncludedTokens = ({ tokens, cutIndex }: Clause): Token[] => tokens.slice(0, cutIndex ?? undefined);

const hasNoQuantity = ({ tokens }: Clause): boolean => tokens.every(({ text }) => text !== '');

/** Extends a cut over the rest of its list: "except A, B" and "not supported: A, B". */
function cutFollowingItems(clauses: readonly Clause[]): void {
  let isInList = false;
  for (const clause of clauses) {
    if (isInList && hasNoQuantity(clause)) clause.cutIndex ??= 0;
    const { tokens, separator, cutIndex } = clause;
    const opensList =
      cutIndex !== null &&
      (separator?.text === ':' || (cutIndex === 0 && getToken(tokens, 0).text === 'except'));
    isInList = separator?.kind === 'comma' && (isInList || opensList);
  }
}

/** Extends a cut back over a list that follows the required models: "GTX 660. GT 710, GT 730 not supported". */
function cutPrecedingItems(clauses: readonly Clause[]): void {
  const modelIndex = clauses.findIndex(({ tokens }) => tokens.some(isModelNumber));
  const listEnd = clauses.findIndex(
    ({ separator }, index) => index >= modelIndex && separator?.kind !== 'comma',
  );
  let isInList = false;
  for (const clause of clauses.slice(listEnd + 1).reverse()) {
    isInList &&= clause.separator?.kind === 'comma' && hasNoQuantity(clause);
    if (isInList) clause.cutIndex ??= 0;
    isInList ||= clause.cutIndex === 0 && !clause.isWaived && clause.tokens.some(isModelNumber);
  }
}

/** Extends a cut back to the start of its sentence or bracket: "(Pentium and Celeron not supported)". */
function cutFirstOfPair(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const next = clauses[index + 1];
    if (clause.separator?.text !== 'and' || next?.cutIndex !== 0 || next.isWaived) return;
    const opening = clauses[index - 1]?.separator?.kind;
    const isSubject = !NEGATIONS.includes(getToken(next.tokens, 0).text) && hasNoQuantity(clause);
    // After a comma, a longer clause may be the last required model: "GTX 970, RX 570 and Arc not supported".
    const isSingleWord =
      opening === 'comma' && clause.tokens.length === 1 && !clause.tokens.some(isModelNumber);
    if (isSubject && (opening === 'open' || opening === 'stop' || isSingleWord)) clause.cutIndex ??= 0;
  });
}

/** After a required model, a recommended one in brackets is no alternative: "HD 4000 (GTX 1060 recommended)". */
function cutRecommendedModels(clauses: readonly Clause[]): void {
  const modelIndex = clauses.findIndex((clause) => getIncludedTokens(clause).some(isModelNumber));
  clauses.forEach((clause, index) => {
    const isRemark = clause.separator?.kind === 'close' && includesWord(clause.tokens, 'recommended');
    if (isRemark && modelIndex >= 0 && index > modelIndex) clause.cutIndex ??= 0;
  });
}

/** "RTX 2060 for ray tracing" is an extra only beside a model for playing without it. */
function restoreOnlyModel(clauses: readonly Clause[]): void {
  if (clauses.some((clause) => getIncludedTokens(clause).some(isModelNumber))) return;
  for (const clause of clauses) {
    const { tokens, isWaived } = clause;
    if (isWaived && tokens.some(isModelNumber) && includesWord(tokens, 'raytracing')) clause.cutIndex = null;
  }
}

/** Removes the clauses that are negated or optional, so their models and facts are not read as requirements. */
export function splitExclusions(tokens: readonly Token[]): SplitTokens {
  if (!tokens.some(isTrigger)) return { included: tokens, excluded: [] };
  const clauses = splitClauses(tokens);
  cutPrecedingItems(clauses);
  cutFirstOfPair(clauses);
  cutFollowingItems(clauses);
  cutRecommendedModels(clauses);
  restoreOnlyModel(clauses);
  return {
    included: clauses.flatMap((clause) => getIncludedTokens(clause).concat(clause.separator ?? [])),
    excluded: clauses.flatMap((clause) =>
      clause.cutIndex === null || clause.isWaived
        ? []
        : clause.tokens.slice(clause.cutIndex).concat(clause.separator ?? []),
    ),
  };
}

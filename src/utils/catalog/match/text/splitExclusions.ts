import { getToken, isModelNumber, type Token } from './token';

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

const TRIGGERS = new Set(['not', 'except', 'optional', 'recommended', 'for']);
/** "not" before one of these waives what precedes it: "SSE4 not required". */
const WAIVING_PREDICATES = ['minimum', 'needed', 'necessary'];
/** "not" before one of these rules out what precedes it: "GT 710 not supported". */
const PREDICATES = new Set([
  ...'supported support officially be work run recommended compatible guaranteed tested sufficient enough'.split(
    ' ',
  ),
  ...WAIVING_PREDICATES,
]);
/** A remark that follows the requirement without punctuation starts with one of these. */
const REMARK_SUBJECTS = new Set(['integrated', 'raytracing', 'dedicated']);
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
    (trigger === 'not' && triggerIndex < tokens.length - 1 && !PREDICATES.has(next))
  )
    return triggerIndex;
  const subjectIndex = tokens.findIndex(({ text }) => REMARK_SUBJECTS.has(text));
  return isFirstClause && subjectIndex > 0 ? Math.min(subjectIndex, triggerIndex) : 0;
}

function createClause(tokens: Token[], separator: Token | null, isFirstClause: boolean): Clause {
  const triggerIndex = tokens.findIndex(isTrigger);
  if (triggerIndex < 0) return { tokens, separator, cutIndex: null, isWaived: false };
  const trigger = getToken(tokens, triggerIndex).text;
  const isNegation = trigger === 'not' || trigger === 'except';
  const isWaived =
    !isNegation || tokens.slice(triggerIndex).some(({ text }) => WAIVING_PREDICATES.includes(text));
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

const isNameOnly = ({ tokens }: Clause): boolean => tokens.every(({ text }) => text !== '');

/** Extends a cut over the rest of its list: "except A, B" and "not supported: A, B". */
function cutFollowingItems(clauses: readonly Clause[]): void {
  let isInList = false;
  for (const clause of clauses) {
    if (isInList && isNameOnly(clause)) clause.cutIndex ??= 0;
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
    isInList &&= clause.separator?.kind === 'comma' && isNameOnly(clause);
    if (isInList) clause.cutIndex ??= 0;
    isInList ||= clause.cutIndex === 0 && !clause.isWaived && clause.tokens.some(isModelNumber);
  }
}

/** Removes the clauses that are negated or optional, so their models and facts are not read as requirements. */
export function splitExclusions(tokens: readonly Token[]): SplitTokens {
  if (!tokens.some(isTrigger)) return { included: tokens, excluded: [] };
  const clauses = splitClauses(tokens);
  cutPrecedingItems(clauses);
  cutFollowingItems(clauses);
  return {
    included: clauses.flatMap((clause) =>
      clause.tokens.slice(0, clause.cutIndex ?? undefined).concat(clause.separator ?? []),
    ),
    excluded: clauses.flatMap((clause) =>
      clause.cutIndex === null || clause.isWaived ? [] : clause.tokens.slice(clause.cutIndex),
    ),
  };
}

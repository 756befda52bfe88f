import { getToken, type Token } from './token';

export interface SplitTokens {
  /** What the text asks for. */
  included: readonly Token[];
  /** What the text rules out: "integrated graphics not supported". */
  excluded: readonly Token[];
}

/** After "not", these words negate what precedes them: "GT 710 not supported". */
const PREDICATES = new Set([
  'supported',
  'support',
  'officially',
  'be',
  'work',
  'run',
  'recommended',
  'compatible',
  'guaranteed',
  'tested',
  'sufficient',
  'enough',
  'unterstutzt',
  'minimum',
  'needed',
  'necessary',
]);
/** These make a clause a remark instead of a prohibition: "SSE4 not required". */
const WAIVER_WORDS = new Set(['optional', 'minimum', 'needed', 'necessary', 'for']);

const isClauseEnd = ({ kind }: Token): boolean =>
  kind === 'stop' || kind === 'comma' || kind === 'open' || kind === 'close';

function isTrigger({ text }: Token, index: number, tokens: readonly Token[]): boolean {
  return (
    text === 'not' ||
    text === 'except' ||
    text === 'optional' ||
    (text === 'for' && getToken(tokens, index + 1).text === 'raytracing')
  );
}

/** Splits after each separator that ends a clause, keeping the separator with its clause. */
function splitClauses(tokens: readonly Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    clauses[clauses.length - 1]?.push(token);
    if (isClauseEnd(token)) clauses.push([]);
  }
  return clauses;
}

/** "except X" and "no X" govern what follows; "X not supported" and "X optional" govern their whole clause. */
function isForwardTrigger(clause: readonly Token[], index: number): boolean {
  const { text } = getToken(clause, index);
  const next = getToken(clause, index + 1);
  return text === 'except' || (text === 'not' && !isClauseEnd(next) && !PREDICATES.has(next.text));
}

/** Removes the clauses that are negated or optional, so their models and facts are not read as requirements. */
export function splitExclusions(tokens: readonly Token[]): SplitTokens {
  if (!tokens.some(isTrigger)) return { included: tokens, excluded: [] };
  const included: Token[][] = [];
  const excluded: Token[][] = [];
  let isInExcludedList = false;
  for (const clause of splitClauses(tokens)) {
    const triggerIndex = clause.findIndex(isTrigger);
    if (triggerIndex < 0 && !isInExcludedList) {
      included.push(clause);
      continue;
    }
    const trigger = getToken(clause, triggerIndex).text;
    const last = getToken(clause, clause.length - 1);
    const start = triggerIndex >= 0 && isForwardTrigger(clause, triggerIndex) ? triggerIndex : 0;
    const isWaiver = WAIVER_WORDS.has(trigger) || WAIVER_WORDS.has(getToken(clause, triggerIndex + 1).text);
    included.push(clause.slice(0, start), isClauseEnd(last) ? [last] : []);
    if (!isWaiver) excluded.push(clause.slice(start));
    // "except A, B" and "not supported: A, B" continue to the end of the sentence.
    isInExcludedList =
      last.kind === 'comma' && (isInExcludedList || trigger === 'except' || last.text === ':');
  }
  return { included: included.flat(), excluded: excluded.flat() };
}

import { getToken, type QuantityKind, type Token } from './text/token';
import type { Mention } from './types';

/** One quantity of a text and the name that it stands beside, if any. */
export interface Statement {
  value: number;
  index: number;
  owner: Mention | null;
}

/** "GTX 1060 graphics card (VRAM 6GB)" is the longest common gap between a name and its quantity. */
const MAX_GAP = 5;
const NO_VALUES: ReadonlyMap<Mention | null, number> = new Map();

/** Words, brackets and commas may separate a name from its quantity; "or", "or better" and a sentence end may not. */
function isInSameAlternative(tokens: readonly Token[], start: number, end: number): boolean {
  return (
    end - start <= MAX_GAP &&
    tokens
      .slice(start, end)
      .every(({ kind, text }) => kind !== 'or' && kind !== 'stop' && text !== 'orequivalent' && text !== '+')
  );
}

/** "6GB" in "GTX 1060 3GB/6GB". */
function isSecondChoice(tokens: readonly Token[], index: number): boolean {
  return (
    getToken(tokens, index - 1).kind === 'or' &&
    getToken(tokens, index - 2).kind === getToken(tokens, index).kind
  );
}

/** Assigns each quantity of `kind` to the name before it, or else to the name right after it. A name owns at most one. */
export function findStatements(
  tokens: readonly Token[],
  mentions: readonly Mention[],
  kind: QuantityKind,
): Statement[] {
  const statements: Statement[] = [];
  let nextIndex = 0;
  let lastOwner: Mention | null = null;
  tokens.forEach((token, index) => {
    if (token.kind !== kind) return;
    while ((mentions[nextIndex]?.start ?? Infinity) < index) nextIndex += 1;
    const previous = mentions[nextIndex - 1];
    const next = mentions[nextIndex];
    const precedesNext =
      next !== undefined && next.start <= index + 2 && getToken(tokens, index + 1).kind === 'word';
    const followsPrevious =
      previous !== undefined && previous !== lastOwner && isInSameAlternative(tokens, previous.end, index);
    if (previous === lastOwner && !precedesNext && isSecondChoice(tokens, index)) return;
    let owner = precedesNext ? next : null;
    // "HD 5770, 1GB GeForce GTX 460": after a comma the size opens the next alternative.
    if (followsPrevious && !(precedesNext && getToken(tokens, index - 1).kind === 'comma')) owner = previous;
    statements.push({ value: token.value, index, owner });
    lastOwner = owner ?? lastOwner;
  });
  return statements;
}

/** Maps each name to the value of the statement that it owns. */
export function getOwnedValues(statements: readonly Statement[]): ReadonlyMap<Mention | null, number> {
  return statements.length === 0 ? NO_VALUES : new Map(statements.map(({ owner, value }) => [owner, value]));
}

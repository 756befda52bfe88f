import { getNameWords } from './nameWords';
import { type ModelName, readPrefix } from './readModelName';
import { getToken, type Token } from './text/token';

export type NameContext = Pick<ModelName, 'manufacturer' | 'words'>;

/** "GTX 1080 (VRAM 8GB) / 2060" is the longest common gap between a number and the name that it continues. */
const MAX_DISTANCE = 6;

/**
 * Returns the name words that apply to a number that has none of its own: those earlier in its alternative
 * ("GeForce (6600 or better)"), the brand after it ("7600 NVIDIA card"), or those of `previous` ("GTX 970/1650").
 */
export function findNameContext(
  { type, start, end }: ModelName,
  previous: ModelName | null,
  tokens: readonly Token[],
): NameContext | null {
  const nameWords = getNameWords(type);
  const minIndex = previous?.end ?? 0;
  for (let index = start - 1; index >= Math.max(minIndex, start - MAX_DISTANCE); index -= 1) {
    const { kind, text } = getToken(tokens, index);
    if (kind === 'or' || kind === 'stop') break;
    if (nameWords.get(text)?.role !== 'filler' && nameWords.has(text))
      return readPrefix(type, tokens, minIndex, index + 1);
  }
  const { kind } = getToken(tokens, start - 1);
  if (previous && (kind === 'or' || kind === 'comma') && start - minIndex <= MAX_DISTANCE) return previous;
  const next = getToken(tokens, end).text;
  const manufacturer = nameWords.get(next)?.manufacturer;
  return manufacturer ? { manufacturer, words: [next] } : null;
}

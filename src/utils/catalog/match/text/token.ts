/**
 * A number with its unit or label. Every part satisfies a `measure` ("64-bit", "1080p");
 * a `benchmark` ("PassMark 4100") and a `reference` ("driver 470", "60 fps") cannot be checked.
 */
export type QuantityKind =
  | 'sizeGb'
  | 'clockGhz'
  | 'cores'
  | 'threads'
  | 'directX'
  | 'featureLevel'
  | 'openGl'
  | 'shaderModel'
  | 'vulkan'
  | 'generation'
  | 'measure'
  | 'benchmark'
  | 'reference';

export type SeparatorKind = 'or' | 'comma' | 'open' | 'close' | 'stop';
export type TokenKind = 'word' | 'number' | SeparatorKind | QuantityKind;

export interface Token {
  kind: TokenKind;
  /** The canonical spelling of a word or the digits of a number; empty for a quantity. */
  text: string;
  /** The value of a number or quantity; 0 otherwise. */
  value: number;
  /** No space precedes it: "ti" in "1050ti". A hyphen also joins a number: "350" in "e-350". */
  isJoined: boolean;
  /** A `cores` quantity that leaves efficiency cores out: "6 P-cores". */
  countsPerformanceCores?: boolean;
}

const END_OF_TEXT: Token = { kind: 'stop', text: '', value: 0, isJoined: false };

/** Returns a `stop` token for an `index` outside `tokens`, so rules need no bounds checks. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return (index >= 0 && tokens[index]) || END_OF_TEXT;
}

export function includesWord(tokens: readonly Token[], word: string): boolean {
  return tokens.some(({ text }) => text === word);
}

/** A model number has three to five digits: "970", "12400". */
export function isModelNumber({ kind, value }: Token): boolean {
  return value >= 100 && value < 100_000 && kind === 'number';
}

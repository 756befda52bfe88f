/**
 * A number with its unit or label. Every part satisfies a `measure` ("64-bit", "1080p");
 * a `reference` cannot be checked ("driver 470", "PassMark 4100").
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
}

const END_OF_TEXT: Token = { kind: 'stop', text: '', value: 0, isJoined: false };

/** Returns a `stop` token for an `index` outside `tokens`, so rules need no bounds checks. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return (index >= 0 && tokens[index]) || END_OF_TEXT;
}

/** A model number has three to five digits: "970", "12400". */
export function isModelNumber({ kind, value }: Token): boolean {
  return value >= 100 && value < 100_000 && kind === 'number';
}

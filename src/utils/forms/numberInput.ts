const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/; // "23,8"
const GROUPED_OR_DECIMAL_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/; // "1,000": one thousand, or one

/** Reads a number field. The two error values fail any numeric schema, and `describeIssue` names them. */
export function parseNumberInput(text: string): number | null | 'invalid' | 'ambiguous' {
  const input = text.normalize('NFKC').trim();
  if (input === '') return null;
  if (GROUPED_OR_DECIMAL_NUMBER.test(input)) return 'ambiguous';
  return DECIMAL_NUMBER.test(input) ? Number(input.replace(',', '.')) : 'invalid';
}

/** Returns text that `parseNumberInput` reads back as `value`, with the decimal separator of `locale`. */
export function formatNumberInput(value: number | null, locale: string): string {
  if (value === null) return '';
  const text = value.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 10 });
  return GROUPED_OR_DECIMAL_NUMBER.test(text) ? `${text}0` : text;
}

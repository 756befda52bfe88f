export interface Row {
  key: string;
  value: string;
}

/** Splits `line` at its first colon. A line without one is a key with an empty value. */
export function splitRow(line: string): Row {
  const colonIndex = line.indexOf(':');
  if (colonIndex < 0) return { key: line.trim(), value: '' };
  return { key: line.slice(0, colonIndex).trim(), value: line.slice(colonIndex + 1).trim() };
}

/** Returns the first value of `key`, or an empty string. */
export function getValue(rows: readonly Row[], key: string): string {
  return rows.find((row) => row.key === key)?.value ?? '';
}

/** Returns the first value that matches `pattern`, or an empty string. For reports with translated keys. */
export function findValue(rows: readonly Row[], pattern: RegExp): string {
  return rows.find((row) => pattern.test(row.value))?.value ?? '';
}

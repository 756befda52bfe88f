import { inspect, isDeepStrictEqual } from 'node:util';

export interface Check {
  name: string;
  actual: unknown;
  expected: unknown;
}

/** Prints one line per check, and sets the exit code to 1 if any `actual` differs from its `expected`. */
export function reportChecks(heading: string, checks: Check[]): void {
  console.log(heading);
  for (const { name, actual, expected } of checks) {
    if (isDeepStrictEqual(actual, expected)) {
      console.log(`  ok    ${name}`);
    } else {
      console.log(
        `  FAIL  ${name}\n        expected: ${inspect(expected)}\n        actual: ${inspect(actual)}`,
      );
      process.exitCode = 1;
    }
  }
}

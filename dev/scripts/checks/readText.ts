import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

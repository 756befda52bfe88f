import { BRACKETED_TEXT, removePatterns } from '../text/cleanName';
import type { ComponentFields, ReportedDevice } from '../types';

/** "Windows 11", "win10", "Windows Server 2022" */
export const WINDOWS_VERSION = /\bwin(?:dows)? ?(1[01]|8\.1|[78]|Vista|XP|Server \d{4})(?!\d)/i;

/** Edition names, with their translations. The first match wins. */
const WINDOWS_EDITIONS: readonly (readonly [string, RegExp])[] = [
  ['Home Premium', /home premium/i],
  ['Home', /home|famille|домашня|家庭/i],
  ['Enterprise', /enterprise|entreprise|корпоративна|企业/i],
  ['Education', /[eé]ducation|教育/i],
  ['Ultimate', /ultimate|максимальна|旗舰/i],
  ['Professional', /professional/i],
  ['Pro', /\bpro\b|professionnel|профес|专业|專業/i],
];
/** "x86_64", "64-bit" */
const ARCHITECTURE = /\b(?:x86[_-]64|x64|amd64|aarch64|arm64|i[36]86|(?:32|64)[ -]?bits?)\b/gi;
const QUOTE = /"/g;

export function buildOperatingSystem({ name }: ReportedDevice): ComponentFields {
  const version = WINDOWS_VERSION.exec(name)?.[1];
  if (!version) return { name: removePatterns(name, [BRACKETED_TEXT, ARCHITECTURE, QUOTE]) };
  const edition = WINDOWS_EDITIONS.find(([, pattern]) => pattern.test(name))?.[0] ?? '';
  return { name: `Windows ${version} ${edition}`.trim(), manufacturer: 'Microsoft' };
}

import type { TierName } from '@/src/data/schemas/profile';

import type { PlatformName } from '../types';

// Every pattern in this module reads folded text. Stems cover the inflections of all languages.

/** "minimum", "minimalna", "mindestanforderungen" */
export const MINIMUM_WORD =
  /\b(?:minim|mindest|mindste|asgari|lagsta|min\b)|м[иі]н[иі]м|最低|最小|必[要須](?:動作)?(?:環境|スヘック)/;
/** "recommended", "empfohlene", "zalecana" */
export const RECOMMENDED_WORD =
  /\b(?:rec+om+[ae]nd|empf[oe]hl|doporuc|anbefal|aanbevol|zalecan|rekom+end|oneril|consigliat|suggested|rec\b)[a-z]*|(?:препоръч|рекоменд)[а-яі]*|推奨/;
/** "requirements", "configuration", "systemanforderungen" */
export const REQUIREMENTS_WORD =
  /requirement|requisit|\bspecs?\b|specification|[ck]onfigura|anforderung|voraussetzung|wymagani|pozadav|krav\b|eisen\b|vereist|gereksinim|изискван|вимог|требован|環境|要件/;
/** Words that a heading has beside its tier and `REQUIREMENTS_WORD`: "system", "pc", "del" */
export const FILLER_WORD =
  /^(?:s[iy]st[a-z]+|систем[а-яі]*|pc|hardware|settings|requise|required|for|de|del|do|di)$/;
/** "ultra", "very high", "ray tracing ultra", "competitive / ultra 4k" */
export const HIGHER_TIER_NAME =
  /^(?:(?:very|high|end|medium|ultra|ultimate|epic|extreme|enthusiast|competitive|performance|optimal|ideal|best|max|maximum|overdrive|rt|ray|tracing|4k|\d+p|\d+ ?fps|specs?|specifications|requirements|system|settings|quality|presets?)(?:[ /@,-]+|$))+(?:\(.*\))?$/;
/** The word that makes `HIGHER_TIER_NAME` a tier, where "1080p 60 fps" alone is a target. */
export const HIGHER_TIER_WORD =
  /\b(?:high|ultra|ultimate|epic|extreme|enthusiast|competitive|optimal|ideal|best|maximum|overdrive)\b/;
/** "ray tracing minimum" is a tier above the game's own minimum. */
export const RAY_TRACING_TIER_PREFIX = /^(?:rt|ray.?tracing)\b/;

/** "windows 10", "win7", "xp" */
const WINDOWS_NAME = /\bwin(?:dows|\b|\d)|\b(?:xp|vista)\b/;
/** "macos 12", "ubuntu 22.04" */
const OTHER_PLATFORM_NAME =
  /\b(?:mac|macos|macintosh|os ?x|linux|ubuntu|debian|fedora|steam ?os|sierra|mojave|catalina|big sur|monterey|ventura|sonoma|sequoia)\b/;
/** A platform's tab or heading: "windows", "steamos + linux", "mac system requirements" */
export const PLATFORM_HEADING =
  /^(?:(?:windows|pc|mac ?os(?: x)?|mac|os x|steamos|linux)[ +/()]*)+(?:system )?(?:requirements)?$/;

/** Returns undefined when `folded` names neither tier, or both. */
export function findTierName(folded: string): TierName | undefined {
  const isMinimum = MINIMUM_WORD.test(folded);
  if (isMinimum === RECOMMENDED_WORD.test(folded)) return undefined;
  return isMinimum ? 'minimum' : 'recommended';
}

/** Returns 'windows' when `folded` names Windows, even beside other platforms. */
export function findPlatformName(folded: string): PlatformName | undefined {
  if (WINDOWS_NAME.test(folded)) return 'windows';
  return OTHER_PLATFORM_NAME.test(folded) ? 'other' : undefined;
}

import type { TFunction } from 'i18next';

// Explicit fields, because `dateStyle` is not available in every Hermes build.
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' };
const DATE_TIME_FORMAT = { ...DATE_FORMAT, hour: 'numeric', minute: '2-digit' };

export function formatGb(value: number, t: TFunction): string {
  return t('format.gigabytes', { value });
}

export function formatByteLimit(byteCount: number, t: TFunction): string {
  return t('format.megabytes', { value: byteCount / 1_000_000 });
}

export function formatDate(timestamp: string, t: TFunction): string {
  return t('format.date', { value: new Date(timestamp), formatParams: { value: DATE_FORMAT } });
}

export function formatDateTime(timestamp: string, t: TFunction): string {
  return t('format.date', { value: new Date(timestamp), formatParams: { value: DATE_TIME_FORMAT } });
}

/** Joins the non-empty `parts` with a middle dot: "Processor · AMD". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

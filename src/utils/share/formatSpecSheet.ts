import type { TFunction } from 'i18next';

import { joinDetails } from '@/src/utils/format/formatValues';
import { getFullName } from '@/src/utils/rig/identifyComponent';

import { collapseWhitespace, escapeBbCode, escapeMarkdown } from './escapeMarkup';
import type { SpecRow, SpecSheet } from './specSheet';

export type TextFormat = 'text' | 'markdown' | 'bbcode';

function formatRowValue(row: SpecRow): string {
  return [getFullName(row), row.detail && `(${row.detail})`, row.notes && `– ${row.notes}`]
    .filter(Boolean)
    .join(' ');
}

function formatPlainBlocks({ title, sections, totals }: SpecSheet): string[] {
  const formatRow = (row: SpecRow): string => `${row.label}: ${collapseWhitespace(formatRowValue(row))}`;
  const lists = sections.map((section) => [section.title, ...section.rows.map(formatRow)].join('\n'));
  return [collapseWhitespace(title), ...lists, totals.join('\n')];
}

function formatTableRow(cells: readonly string[]): string {
  return `| ${cells.map(escapeMarkdown).join(' | ')} |`;
}

function formatMarkdownBlocks({ title, sections, totals }: SpecSheet, t: TFunction): string[] {
  const tables = sections.map((section) =>
    [
      formatTableRow([section.title, t('componentForm.name'), t('share.details')]),
      '|:--|:--|:--|',
      ...section.rows.map((row) =>
        formatTableRow([row.label, getFullName(row), joinDetails([row.detail, row.notes])]),
      ),
    ].join('\n'),
  );
  return [`## ${escapeMarkdown(title)}`, ...tables, joinDetails(totals)];
}

function formatBbCodeBlocks({ title, sections, totals }: SpecSheet): string[] {
  const formatRow = (row: SpecRow): string => `[*][b]${row.label}:[/b] ${escapeBbCode(formatRowValue(row))}`;
  const lists = sections.map((section) =>
    [`[u]${section.title}[/u]`, '[list]', ...section.rows.map(formatRow), '[/list]'].join('\n'),
  );
  return [`[b]${escapeBbCode(title)}[/b]`, ...lists, totals.join('\n')];
}

const BLOCK_FORMATTERS = {
  text: formatPlainBlocks,
  markdown: formatMarkdownBlocks,
  bbcode: formatBbCodeBlocks,
};

export function formatSpecSheet(sheet: SpecSheet, format: TextFormat, t: TFunction): string {
  return BLOCK_FORMATTERS[format](sheet, t).filter(Boolean).join('\n\n');
}

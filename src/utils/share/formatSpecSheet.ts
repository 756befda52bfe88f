import type { TFunction } from 'i18next';

import { joinDetails } from '@/src/utils/format/formatValues';

import { collapseWhitespace, escapeBbCode, escapeMarkdown } from './escapeMarkup';
import type { SpecRow, SpecSheet } from './specSheet';

export type TextFormat = 'text' | 'markdown' | 'bbcode';

function formatRowValue({ name, detail, notes }: SpecRow): string {
  return [name, detail && `(${detail})`, notes && `– ${notes}`].filter(Boolean).join(' ');
}

function formatPlainBlocks({ title, sections, totals }: SpecSheet): string[] {
  const formatRow = (row: SpecRow): string => `${row.label}: ${collapseWhitespace(formatRowValue(row))}`;
  const lists = sections.map((section) => [section.title, ...section.rows.map(formatRow)].join('\n'));
  return [title, ...lists, totals.join('\n')];
}

function formatTableRow(cells: readonly string[]): string {
  return `| ${cells.map(escapeMarkdown).join(' | ')} |`;
}

function formatMarkdownBlocks({ title, sections, totals }: SpecSheet, t: TFunction): string[] {
  const tables = sections.map((section) =>
    [
      formatTableRow([section.title, t('componentForm.name'), t('share.details')]),
      '|:--|:--|:--|',
      ...section.rows.map(({ label, name, detail, notes }) =>
        formatTableRow([label, name, joinDetails([detail, notes])]),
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

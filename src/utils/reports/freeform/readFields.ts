import { type ComponentType, getSection } from '@/src/data/schemas/component';

import { classifyText } from './classifyText';
import { type Field, splitFields } from './splitFields';
import { startsWithManufacturer } from '../components/manufacturers';
import { SIZE } from '../text/measurements';
import { stripMarkup } from '../text/stripMarkup';

/** Indentation, bullets, emoji, a table border, a check box or a list number: "  - ", "| ", "1. " */
const LINE_PREFIX = /^(?:\[[ x]\]|\d{1,2}(?:[.)] | *\|)|[^\p{L}\d(\uFFFD])*/u;
const PRIVATE_LABEL =
  /host|user|owner|serial|address|e-?mail|\bid\b|^(?:(?:device|computer|machine|system|pc) )?name$/i;
const ATTRIBUTE_LABEL = /^(?:brand|manufacturer|model|name|type|size|capacity|total)$/i;
const VRAM_LABEL = /^mem/i;

/** A key without a value, whose values are on the lines below it. */
interface Heading {
  type: ComponentType;
  depth: number;
  childDepth?: number;
}

interface ListLine {
  depth: number;
  fields: Field[];
}

function parseLine(line: string): ListLine {
  const text = stripMarkup(line);
  const prefix = LINE_PREFIX.exec(text)?.[0] ?? '';
  return {
    depth: prefix.startsWith('#') ? -1 : prefix.length,
    fields: splitFields(text.slice(prefix.length)),
  };
}

/** Joins the attribute lines of a part to its key, and drops the VRAM that is listed under a GPU. */
function joinAttributes(lines: readonly ListLine[]): ListLine[] {
  let parent: { field: Field; depth: number } | undefined;
  const joinedLines: ListLine[] = [];
  for (const line of lines) {
    const [field] = line.fields;
    if (parent && line.depth <= parent.depth) parent = undefined;
    if (!field || (parent?.field.type === 'gpu' && VRAM_LABEL.test(field.label))) continue;
    if (parent && ATTRIBUTE_LABEL.test(field.label)) parent.field.value += ` ${field.value}`;
    else joinedLines.push(line);
    if (field.type) parent = { field, depth: line.depth };
  }
  return joinedLines;
}

/** Returns the type of a line under `heading`, which is a device of the heading's type, a detail or another key. */
function getChildType(
  { label, type, value }: Field,
  heading: Heading,
  depth: number,
): ComponentType | undefined {
  const valueType = classifyText(value);
  // A drive can be labelled by its use: "OS: 500GB SSD".
  if (valueType === heading.type) return heading.type;
  if (type || valueType) return type;
  if (heading.childDepth === undefined) return heading.type;
  if (depth !== heading.childDepth || depth === heading.depth) return undefined;
  if (heading.type === 'storage') return SIZE.test(value) ? heading.type : undefined;
  return getSection(heading.type) === 'peripheral' && (!label || startsWithManufacturer(value))
    ? heading.type
    : undefined;
}

/** Returns the fields of `lines` that have a value. A field under a heading gets the heading's type. */
export function readFields(lines: readonly string[]): Field[] {
  const resolvedFields: Field[] = [];
  let heading: Heading | undefined;
  for (const { depth, fields } of joinAttributes(lines.map(parseLine))) {
    for (const field of fields.filter(({ label }) => !PRIVATE_LABEL.test(label))) {
      const isSibling = depth === heading?.depth && field.type !== undefined;
      if (heading && (depth < heading.depth || isSibling)) heading = undefined;
      if (!field.value.trim()) {
        heading = field.type && { type: field.type, depth };
        continue;
      }
      resolvedFields.push(heading ? { ...field, type: getChildType(field, heading, depth) } : field);
      if (heading) heading.childDepth ??= depth;
    }
  }
  return resolvedFields;
}

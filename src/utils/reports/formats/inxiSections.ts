/** The item keys of a device in versions 3 and 2. */
export const DEVICE_KEYS = ['Device', 'Card'];

const OUTPUT_LINE_COUNT = 600;
/** "System" and "Info" are left out because they are also keys inside other sections. */
const SECTION_HEADING =
  /^[\s*-]*(Machine|Battery|Memory|PCI Slots|CPU|Graphics|Audio|Network|Bluetooth|Logical|RAID|Drives|Partition|Swap|Unmounted|USB|Sensors|Repos|Processes)(?:\(s\))?:/;
/** "Device-1:", "Card:", "ID-2:", "Display Server:"; version 2 omits the colon after "Card-1" and numbers drives "1: id:". */
const ITEM_START =
  / (?:(Device|Card|ID|Monitor|Screen|Array|Optical|Floppy)-\d+:?|(Card|Display|API|OpenGL|IF)(?: Server)?:|\d: (id):)(?= )/g;
/** " driver:", " bus ID:", " Speed (MHz):" */
const NEXT_KEY = /(?:^| )(?:(?:bus|chip|L2|clock|GLX) )?[a-z][\w/-]*(?: [([]\w+[)\]])?:(?: |$)/i;
const WHITESPACE = /\s+/g;
const MAX_VALUE_LENGTH = 200;
const MAX_ITEM_COUNT = 64;

/** Returns each section's text on one line, since inxi wraps fields at any word. Text before a heading is "System". */
export function splitSections(lines: readonly string[]): Map<string, string> {
  const sections = new Map<string, string>();
  let heading = 'System';
  for (const line of lines.slice(0, OUTPUT_LINE_COUNT)) {
    heading = SECTION_HEADING.exec(line)?.[1] ?? heading;
    sections.set(heading, `${sections.get(heading) ?? ''} ${line.trim().replace(WHITESPACE, ' ')}`);
  }
  return sections;
}

/** Returns the text of each item of `section` whose key, without its number, is among `itemKeys`. */
export function getItems(section: string, itemKeys: readonly string[]): string[] {
  const starts = [...section.matchAll(ITEM_START)].slice(0, MAX_ITEM_COUNT);
  return starts.flatMap((start, index) => {
    const isRequested = itemKeys.includes(start[1] ?? start[2] ?? start[3] ?? '');
    return isRequested ? [section.slice(start.index + start[0].length, starts[index + 1]?.index).trim()] : [];
  });
}

/** Returns `text` up to its first key. */
export function getLeadingValue(text: string): string {
  return text.slice(0, MAX_VALUE_LENGTH).split(NEXT_KEY, 1)[0] ?? '';
}

/** Returns all of `text` after `key`, or an empty string when `key` is absent. */
export function getTextAfterKey(text: string, key: string): string {
  const keyIndex = text.indexOf(` ${key}: `);
  return keyIndex < 0 ? '' : text.slice(keyIndex + ` ${key}: `.length);
}

export function getField(text: string, key: string): string {
  return getLeadingValue(getTextAfterKey(text, key));
}

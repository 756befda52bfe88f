/** "[name](https://example.com)" */
const MARKDOWN_LINK = /\[([^[\]]*)\]\([^()\s]*\)/g;
/** "**", "__" or a backtick */
const MARKDOWN_EMPHASIS = /\*\*|__|`/g;
/** "~~GTX 970~~", a part that was replaced */
const MARKDOWN_STRIKETHROUGH = /~~[^~]+~~/g;
/** "[b]", "[url=https://example.com]" */
const BBCODE_TAG = /\[\/?(?:[biu*]|url|size|color|list|code|quote)(?:=[^[\]]*)?\]/gi;
const HTML_CELL_END = /<\/t[dh]>/gi;
/** '<a href="https://example.com">' */
const HTML_TAG = /<\/?[a-z][^<>]*>/gi;
/** "&quot;", "&#39;", "&#x27;" */
const HTML_ENTITY = /&(?:(amp|quot|apos|nbsp)|#(\d{2,4}|x[\da-f]{2,4}));/g;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', quot: '"', apos: "'", nbsp: ' ' };

function decodeEntity(_entity: string, name = '', codePoint = ''): string {
  return NAMED_ENTITIES[name] ?? String.fromCharCode(Number(`0${codePoint}`));
}

/** Removes Markdown, BBCode and HTML from `line`. An HTML table cell ends in "|", as in Markdown. */
export function stripMarkup(line: string): string {
  return line
    .replace(BBCODE_TAG, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(MARKDOWN_STRIKETHROUGH, '')
    .replace(MARKDOWN_EMPHASIS, '')
    .replace(HTML_CELL_END, '|')
    .replace(HTML_TAG, '')
    .replace(HTML_ENTITY, decodeEntity);
}

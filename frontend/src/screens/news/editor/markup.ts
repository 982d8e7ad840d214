// The editor's text is a small subset of Markdown: `# heading`, `- item`, `1. item`, `**bold**` and
// `[text](url)`. A full parser would also reinterpret underscores, indentation and angle brackets in plain text.

const BOLD = /\*\*(.+?)\*\*/g;
/** A Markdown link, or a bare URL without its trailing punctuation. */
const LINK =
  /\[([^[\]]+)\]\(((?:https?:\/\/|mailto:|tel:)[^\s()*]+)\)|(?:https?:\/\/|\bwww\.)[^\s*]*[^\s*.,:;!?)]/gi;
const HEADING_LINE = /^# +(.*)/;
const BULLET_LINE = /^[-•] +(.*)/;
const NUMBERED_LINE = /^([1-9]\d?)\. +(.*)/;

interface Block {
  tag: 'h2' | 'ul' | 'ol' | 'p';
  html: string;
}

/** Quotes are left as they are, so the result is safe in element content only. */
export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function unescapeHtml(html: string): string {
  return html
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&quot;/g, '"')
    .replace(/&amp;/g, '&');
}

function addMissingScheme(bareUrl: string): string {
  return /^www\./i.test(bareUrl) ? `https://${bareUrl}` : bareUrl;
}

function renderLink(bareUrl: string, text = bareUrl, url = addMissingScheme(bareUrl)): string {
  return `<a href="${url.replace(/"/g, '&quot;')}">${text}</a>`;
}

function renderInline(text = ''): string {
  return escapeHtml(text).replace(LINK, renderLink).replace(BOLD, '<strong>$1</strong>');
}

function parseLine(line: string): Block {
  const heading = HEADING_LINE.exec(line);
  if (heading) return { tag: 'h2', html: renderInline(heading[1]) };
  const bullet = BULLET_LINE.exec(line);
  if (bullet) return { tag: 'ul', html: `<li>${renderInline(bullet[1])}</li>` };
  const numbered = NUMBERED_LINE.exec(line);
  // The typed number is kept, because a Danish date such as "24. december" also matches.
  if (numbered) return { tag: 'ol', html: `<li value="${numbered[1]}">${renderInline(numbered[2])}</li>` };
  return { tag: 'p', html: renderInline(line) };
}

/** Joins consecutive lines of the same kind into one list or paragraph. */
function parseBlocks(section: string): Block[] {
  const blocks: Block[] = [];
  for (const line of section.split('\n')) {
    const block = parseLine(line.trim());
    const previous = blocks.at(-1);
    if (previous?.tag !== block.tag || block.tag === 'h2') blocks.push(block);
    else previous.html += block.tag === 'p' ? `<br />${block.html}` : block.html;
  }
  return blocks;
}

export function convertMarkupToHtml(markup: string): string {
  const sections = markup
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean);
  return sections
    .flatMap(parseBlocks)
    .map(({ tag, html }) => `<${tag}>${html}</${tag}>`)
    .join('');
}

function convertNumberedItems(listHtml: string): string {
  let itemNumber = 0;
  return listHtml.replace(/<li(?: value="(\d+)")?>/g, (_tag, value?: string) => {
    itemNumber = value ? Number(value) : itemNumber + 1;
    return `${itemNumber}. `;
  });
}

/** `html` must be the server's sanitized output, whose tags, attributes and entities have one fixed form. */
export function convertHtmlToMarkup(html: string): string {
  const markup = html
    .replace(/\s*\n\s*/g, ' ')
    .replace(/<a href="([^"]*)">(.*?)<\/a>/g, (_link, url, text) =>
      url === addMissingScheme(text) ? text : `[${text}](${url})`,
    )
    .replace(/<\/?strong>/g, '**')
    .replace(/<ol>.*?<\/ol>/g, convertNumberedItems)
    .replace(/<li[^>]*>/g, '- ')
    .replace(/<h2>/g, '\n\n# ')
    .replace(/<br \/>|<\/li>/g, '\n')
    .replace(/<[^>]+>/g, '\n\n')
    .replace(/\n\s*\n/g, '\n\n');
  return unescapeHtml(markup).trim();
}

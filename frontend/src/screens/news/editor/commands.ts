import { field, isAllowedLink } from '@dagsro/contract';

export interface EditorState {
  text: string;
  selection: { start: number; end: number };
}

const BOLD_MARKER = '**';
const LINE_PREFIX = /^(# |[-•] |\d+\. )/;

const createCaret = (index: number) => ({ start: index, end: index });

function replaceSelection({ text, selection }: EditorState, replacement: string): EditorState {
  return {
    text: text.slice(0, selection.start) + replacement + text.slice(selection.end),
    selection: createCaret(selection.start + replacement.length),
  };
}

export const getSelectedText = ({ text, selection }: EditorState) =>
  text.slice(selection.start, selection.end);

function selectWholeLines({ text, selection }: EditorState): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lineBreakIndex = text.indexOf('\n', selection.end);
  return { text, selection: { start, end: lineBreakIndex === -1 ? text.length : lineBreakIndex } };
}

/** Gives each selected line `prefix`, or removes it if all of them have it. */
export function toggleLinePrefix(state: EditorState, prefix: '# ' | '- '): EditorState {
  const lineState = selectWholeLines(state);
  const lines = getSelectedText(lineState).split(/\n+/);
  const nextPrefix = lines.every((line) => line.startsWith(prefix)) ? '' : prefix;
  return replaceSelection(
    lineState,
    lines.map((line) => nextPrefix + line.replace(LINE_PREFIX, '')).join('\n'),
  );
}

function makeLineBold(line: string): string {
  const prefix = LINE_PREFIX.exec(line)?.[0] ?? '';
  const content = line.slice(prefix.length);
  return content.trim() === '' ? line : prefix + BOLD_MARKER + content + BOLD_MARKER;
}

/** Makes the selection bold, or removes its markers. Without a selection the caret ends between new markers. */
export function toggleBold(state: EditorState): EditorState {
  const { text, selection } = state;
  const selectedText = getSelectedText(state);
  if (text.endsWith(BOLD_MARKER, selection.start) && text.startsWith(BOLD_MARKER, selection.end)) {
    const withMarkers = {
      start: selection.start - BOLD_MARKER.length,
      end: selection.end + BOLD_MARKER.length,
    };
    return replaceSelection({ text, selection: withMarkers }, selectedText);
  }
  if (selectedText.includes(BOLD_MARKER))
    return replaceSelection(state, selectedText.replaceAll(BOLD_MARKER, ''));
  if (selectedText !== '')
    return replaceSelection(state, selectedText.split('\n').map(makeLineBold).join('\n'));
  return {
    text: replaceSelection(state, BOLD_MARKER + BOLD_MARKER).text,
    selection: createCaret(selection.start + BOLD_MARKER.length),
  };
}

export function insertLink(state: EditorState, label: string, url: string): EditorState {
  return replaceSelection(state, `[${label.replace(/[[\]]/g, '')}](${url})`);
}

function addScheme(address: string): string {
  if (field.email.safeParse(address).success) return `mailto:${address}`;
  if (/^\+?\d[\d -]{4,}$/.test(address)) return `tel:${address.replace(/[ -]/g, '')}`;
  return /^[^\s:/.]+\.[^\s:/]/.test(address) ? `https://${address}` : address;
}

/** The URL for a typed web address, email address or phone number, or null if it is none of them. */
export function parseLinkAddress(typedAddress: string): string | null {
  // These characters would end the link in the markup.
  const url = addScheme(typedAddress.trim())
    .replaceAll('(', '%28')
    .replaceAll(')', '%29')
    .replaceAll('*', '%2A');
  return isAllowedLink(url) ? url : null;
}

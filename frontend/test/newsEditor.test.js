import fc from 'fast-check';
import {
  insertLink,
  parseLinkAddress,
  toggleBold,
  toggleLinePrefix,
} from '../src/screens/news/editor/commands';
import { convertHtmlToMarkup, convertMarkupToHtml } from '../src/screens/news/editor/markup';

/** `{` and `}` in `markedText` delimit the selection. */
function createState(markedText) {
  const selection = { start: markedText.indexOf('{'), end: markedText.indexOf('}') - 1 };
  return { text: markedText.replace(/[{}]/g, ''), selection };
}

describe.each([
  ['# Plan\n\nOne\nTwo', '<h2>Plan</h2><p>One<br />Two</p>'],
  ['- **Cake**\n- Tea', '<ul><li><strong>Cake</strong></li><li>Tea</li></ul>'],
  ['24. december', '<ol><li value="24">december</li></ol>'],
  [
    '[Map](https://example.org/?a=1&b="2")',
    '<p><a href="https://example.org/?a=1&amp;b=&quot;2&quot;">Map</a></p>',
  ],
  ['See https://example.org.', '<p>See <a href="https://example.org">https://example.org</a>.</p>'],
  ['See www.example.org.', '<p>See <a href="https://www.example.org">www.example.org</a>.</p>'],
  ['<b>1 &lt; 2</b>', '<p>&lt;b&gt;1 &amp;lt; 2&lt;/b&gt;</p>'],
  ['[Run](javascript:alert)', '<p>[Run](javascript:alert)</p>'],
  ['', ''],
])('the markup %j', (markup, html) => {
  test('converts to HTML', () => expect(convertMarkupToHtml(markup)).toBe(html));
  test('is restored from its HTML', () => expect(convertHtmlToMarkup(html)).toBe(markup));
});

test('opening and saving a post does not change its HTML', () => {
  const token = fc.constantFrom(
    '# ',
    '- ',
    '2. ',
    '**',
    '\n',
    ' ',
    'æble',
    '<',
    '&',
    '[Map](https://example.org)',
  );
  const property = fc.property(fc.array(token, { maxLength: 30 }), (tokens) => {
    const html = convertMarkupToHtml(tokens.join(''));
    expect(convertMarkupToHtml(convertHtmlToMarkup(html))).toBe(html);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['O{}ne\nTwo', '- One\nTwo'],
  ['O{ne\nT}wo', '- One\n- Two'],
  ['- O{}ne', 'One'],
  ['# O{}ne', '- One'],
  ['One\n{}', 'One\n- '],
])('the list command turns %j into %j', (markedText, expectedText) => {
  expect(toggleLinePrefix(createState(markedText), '- ').text).toBe(expectedText);
});

test.each([
  ['Bring {cake}', 'Bring **cake**'],
  ['Bring **{cake}**', 'Bring cake'],
  ['Bring {**cake**}', 'Bring cake'],
  ['{- One\n- Two}', '- **One**\n- **Two**'],
])('the bold command turns %j into %j', (markedText, expectedText) => {
  expect(toggleBold(createState(markedText)).text).toBe(expectedText);
});

test('the bold command without a selection puts the caret between the markers', () => {
  expect(toggleBold(createState('Bring {}'))).toEqual(createState('Bring **{}**'));
});

test('a link replaces the selection', () => {
  expect(insertLink(createState('See {map}.'), 'map', 'https://example.org').text).toBe(
    'See [map](https://example.org).',
  );
});

test.each([
  [' www.example.org ', 'https://www.example.org'],
  ['http://example.org/a_(b)', 'http://example.org/a_%28b%29'],
  ['office@example.org', 'mailto:office@example.org'],
  ['+45 12 34 56 78', 'tel:+4512345678'],
  ['javascript:window.close()', null],
  ['two words', null],
])('the link address %j becomes %j', (address, expectedUrl) => {
  expect(parseLinkAddress(address)).toBe(expectedUrl);
});

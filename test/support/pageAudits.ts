// Each function runs in the page through `page.evaluate`, so it cannot use anything outside its own body.

/** Lists text that is clipped and cannot be scrolled into view, or so narrow that a short word breaks. */
export function findClippedText() {
  const TOLERANCE_PX = 2;
  const SHORT_WORD = /(?<=^|\s)[\p{L}\d:]{2,9}(?=[.,?]?(\s|$))/gu;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function createRange(textNode, startOffset, endOffset) {
    const range = new Range();
    range.setStart(textNode, startOffset);
    range.setEnd(textNode, endOffset);
    return range;
  }

  const getMatchRanges = (textNode, pattern) =>
    [...textNode.data.matchAll(pattern)].map((match) =>
      createRange(textNode, match.index, match.index + match[0].length),
    );

  function isClipped(range, { overflow, start, end }) {
    const rect = range.getBoundingClientRect();
    for (let ancestor = range.startContainer.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      // A line clamp marks a preview whose full text is on another screen.
      if (style[overflow] === 'auto' || style.webkitLineClamp !== 'none') return false;
      if (style[overflow] === 'visible' && !ancestor.matches('[role]')) continue;
      const bounds = ancestor.getBoundingClientRect();
      if (rect[start] < bounds[start] - TOLERANCE_PX || rect[end] > bounds[end] + TOLERANCE_PX) return true;
    }
    return false;
  }

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const element = textNode.parentElement;
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"], [inert], textarea')) continue;
    if (getMatchRanges(textNode, /\S+/g).some((range) => AXES.some((axis) => isClipped(range, axis)))) {
      problems.push(`clipped text: ${textNode.data}`);
    }
    for (const range of getMatchRanges(textNode, SHORT_WORD)) {
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) problems.push(`line break inside a word: ${range}`);
    }
  }
  return problems;
}

/** Lists scroll views that fixed headers and footers have left too little height. */
export function findShortScrollViews() {
  const MIN_HEIGHT_PX = 120;
  return [...document.querySelectorAll('div')]
    .filter(({ clientHeight, scrollHeight }) => clientHeight < MIN_HEIGHT_PX && scrollHeight > clientHeight)
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"], [inert]'))
    .map(({ clientHeight, innerText }) => `scroll view of ${clientHeight}px: ${innerText.slice(0, 40)}`);
}

/** Lists controls that have the same role and name as an earlier one in the same group. */
export function findDuplicateControls() {
  const CONTROLS = 'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const descriptions = [...document.querySelectorAll(CONTROLS)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"], [inert]'))
    .map((control) => {
      const groupName = control.closest('[role=group], [role=radiogroup]')?.ariaLabel ?? 'the screen';
      return `${control.role ?? control.localName} "${control.ariaLabel ?? control.innerText}" in ${groupName}`;
    });
  return descriptions.filter((description, index) => descriptions.indexOf(description) !== index);
}

/** Runs in the page: what is wrong with the text and controls under a selector. */
export function findFlaws(within = 'body') {
  const RAW =
    /\{\{|\b(undefined|NaN|null)\b|\[object|\b[a-z]+_[a-z_]+\b|(?<![@\w.-])[a-z]+(\.[a-zA-Z]+)+(?![@\w.])|[0-9a-f]{8}-[0-9a-f]{4}|\d{4}-\d\d-\d\dT/;
  const CONTROLS =
    'input:not([type=checkbox]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';
  const SMALLEST_TARGET = 44;
  const root = document.querySelector(within);
  const flaws = new Set();
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const scrollsSideways = element =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const boxesOf = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const { parentElement, data } = node;
    if (!isShown(parentElement)) {
      continue;
    }
    if (RAW.test(data)) {
      flaws.add(`raw key or code: ${data}`);
    }
    const { left, right } = parentElement.getBoundingClientRect();
    if (
      (left < -1 || right > window.innerWidth + 1) &&
      !scrollsSideways(parentElement)
    ) {
      flaws.add(`off the screen: ${data}`);
    }
    for (const { 0: word, index } of data.matchAll(/\p{L}{4,}/gu)) {
      const lines = boxesOf(node, index, index + word.length).map(
        box => box.top,
      );
      if (new Set(lines).size > 1 && !data.includes('@')) {
        flaws.add(`word broken across lines: ${word}`);
      }
    }
  }

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const name = control.ariaLabel ?? control.textContent;
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < SMALLEST_TARGET) {
      flaws.add(
        `small target, ${Math.round(width)}x${Math.round(height)}: ${name}`,
      );
    }
    if (RAW.test(control.ariaLabel ?? '')) {
      flaws.add(`raw key or code: ${name}`);
    }
  }
  if (document.documentElement.scrollWidth > window.innerWidth) {
    flaws.add('the page scrolls sideways');
  }
  return [...flaws];
}

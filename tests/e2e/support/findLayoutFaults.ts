/** Runs in the page. Returns a description of each control whose touch target is under `minSize`. */
function findSmallTargets(minSize) {
  const controls = document.querySelectorAll(
    'button, input, textarea, select, [role=tab], [role=radio], [role=checkbox]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`);
}

/** Runs in the page. Returns a description of each text that leaves the box of a view containing it. */
function findOverflowingTexts() {
  const TOLERANCE = 2;

  function isOverflowing(element) {
    const box = element.getBoundingClientRect();
    let canScroll = false;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      canScroll ||= style.overflowY === 'auto';
      if (box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE) return true;
      if (!canScroll && (box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE))
        return true;
    }
    const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
    return !isTruncated && element.scrollHeight > element.clientHeight * 1.2;
  }

  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter(
      (element) => element.textContent && element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    )
    .filter(isOverflowing)
    .map((element) => `overflow: ${element.textContent}`);
}

/** Runs in the page. Returns each Latin or Cyrillic word that a line break splits. */
function findSplitWords() {
  const walker = document.createTreeWalker(document.querySelector('#root'), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const faults = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (getComputedStyle(node.parentElement).textOverflow === 'ellipsis') continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) faults.push(`split word: ${word}`);
    }
  }
  return faults;
}

export async function findLayoutFaults(page) {
  return [
    ...(await page.evaluate(findSmallTargets, 44)),
    ...(await page.evaluate(findOverflowingTexts)),
    ...(await page.evaluate(findSplitWords)),
  ];
}

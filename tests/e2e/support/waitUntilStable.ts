const STABLE_FRAME_COUNT = 24;

/** Resolves once the page has stopped changing. It counts frames, so a slow machine waits longer. */
export function waitUntilStable(page) {
  return page.evaluate(async (requiredFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (; frameCount < requiredFrameCount; frameCount += 1) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

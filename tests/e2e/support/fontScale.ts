/** Makes React Native report `fontScale`, through the dev entry. Call it before opening the app. */
export function reportFontScale(page, fontScale) {
  return page.addInitScript((value) => sessionStorage.setItem('fontScale', value), String(fontScale));
}

/** Enlarges the rendered text as a phone does. Text in bars, which cap their scale, stays as it is. */
export function scaleRenderedText(page, fontScale) {
  return page.evaluate((scale) => {
    const elements = document.querySelectorAll('[dir=auto]:not([role=toolbar] *), [dir=auto] span');
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      Object.assign(element.style, {
        fontSize: `${fontSize * scale}px`,
        lineHeight: `${lineHeight * scale}px`,
      });
    }
  }, fontScale);
}

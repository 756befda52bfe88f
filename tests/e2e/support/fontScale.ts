/** Makes React Native report `fontScale`, through the dev entry. Call it before opening the app. */
export function reportFontScale(page, fontScale) {
  return page.addInitScript((value) => sessionStorage.setItem('fontScale', value), String(fontScale));
}

/** Enlarges the rendered text as a phone does. Top bar titles, which cap their scale, stay as they are. */
export function scaleRenderedText(page, fontScale) {
  return page.evaluate((scale) => {
    const elements = document.querySelectorAll('[dir=auto]:not([role=toolbar] h1), [dir=auto] span');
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

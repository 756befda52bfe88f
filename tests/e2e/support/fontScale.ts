import { MAX_BAR_FONT_SCALE } from '@/src/data/themes';

/** Makes React Native report `fontScale`, through the dev entry. Call it before opening the app. */
export function reportFontScale(page, fontScale) {
  return page.addInitScript((value) => sessionStorage.setItem('fontScale', value), String(fontScale));
}

/** Enlarges the rendered text as a phone does: less in bars, which cap their scale, and not at all in images. */
export function scaleRenderedText(page, fontScale) {
  return page.evaluate(
    ([contentScale, barScale]) => {
      const elements = document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([role=img] *)');
      const styles = [...elements].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = element.closest('[role=toolbar]') ? barScale : contentScale;
        return {
          fontSize: `${parseFloat(fontSize) * scale}px`,
          lineHeight: `${parseFloat(lineHeight) * scale}px`,
        };
      });
      elements.forEach((element, index) => Object.assign(element.style, styles[index]));
    },
    [fontScale, Math.min(fontScale, MAX_BAR_FONT_SCALE)],
  );
}

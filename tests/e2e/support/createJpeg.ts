/** Resolves with the bytes of a real JPEG, drawn by the browser. */
export async function createJpeg(page, width = 2000, height = 2000) {
  const dataUri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const gradient = context.createConicGradient(0, size.width / 2, size.height / 2);
      ['#F8D49B', '#F2789F', '#7A5AF8', '#5EEAD4', '#F8D49B'].forEach((color, index) =>
        gradient.addColorStop(index / 4, color),
      );
      context.fillStyle = gradient;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

async function loadBitmap(uri) {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

/** Resizes on a canvas. */
export class FakeImageResizer {
  async measureImage(uri) {
    const { width, height } = await loadBitmap(uri);
    return { width, height };
  }

  async resizeImage({ uri }, { width, height }, format) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(await loadBitmap(uri), 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}` });
    return URL.createObjectURL(blob);
  }
}

/** Resizes on a canvas. */
export class FakeImageResizer {
  async resizeImage({ uri }, { width, height }, format) {
    const response = await fetch(uri);
    const bitmap = await createImageBitmap(await response.blob());
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: `image/${format}` });
    return URL.createObjectURL(blob);
  }
}

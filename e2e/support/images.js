import { PNG } from 'pngjs';

const CHANNEL_COUNT = 4;

export function decodePng(buffer) {
  return PNG.sync.read(buffer);
}

function readPixel(image, column, row) {
  const offset = (row * image.width + column) * CHANNEL_COUNT;
  return image.data.subarray(offset, offset + 3);
}

/** Returns the `#RRGGBB` colour at `x` and `y`, which are fractions of the image. */
export function getColorAt(image, x, y) {
  const pixel = readPixel(image, Math.floor(x * image.width), Math.floor(y * image.height));
  return `#${pixel.toString('hex').toUpperCase()}`;
}

/** Returns the box around the pixels near the `#RRGGBB` `color`, in fractions of the image. */
export function findColorBounds(image, color, tolerance = 40) {
  const expected = Buffer.from(color.slice(1), 'hex');
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let row = 0; row < image.height; row += 1) {
    for (let column = 0; column < image.width; column += 1) {
      const pixel = readPixel(image, column, row);
      if (pixel.every((value, channel) => Math.abs(value - expected[channel]) <= tolerance)) {
        bounds.left = Math.min(bounds.left, column / image.width);
        bounds.top = Math.min(bounds.top, row / image.height);
        bounds.right = Math.max(bounds.right, (column + 1) / image.width);
        bounds.bottom = Math.max(bounds.bottom, (row + 1) / image.height);
      }
    }
  }
  if (bounds.right === 0) {
    throw new Error(`The image has no pixel within ${tolerance} of ${color}`);
  }
  return bounds;
}

/** Counts the pixels of the middle row that are neither near black nor near white. */
export function countGreyPixelsInMiddleRow(image) {
  const row = Math.floor(image.height / 2);
  return Array.from(
    { length: image.width },
    (_, column) => readPixel(image, column, row)[0],
  ).filter((value) => value > 30 && value < 225).length;
}

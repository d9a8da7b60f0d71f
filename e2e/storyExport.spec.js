import { expect } from './support/fixtures';
import {
  countGreyPixelsInMiddleRow,
  decodePng,
  findColorBounds,
  getColorAt,
} from './support/images';
import { buildLayer, buildTextLayer, test } from './support/storyEditor';
import {
  choosePhotos,
  createPhoto,
  readSavedPhotos,
  readSharedFrames,
} from './support/storyServices';

/** A fraction of the canvas; antialiasing hides up to three pixels of the smallest screenshot. */
const POSITION_TOLERANCE = 0.008;
const EXPORT_SIZE = { width: 1080, height: 1920 };

async function readSavedImages(page) {
  return (await readSavedPhotos(page)).map(decodePng);
}

test('acceptance check 8: exporting two frames saves two 1080×1920 PNGs in order', async ({
  editor,
  page,
}) => {
  await editor.openStoryWith([{ background: '#DC2626' }, { background: '#2563EB' }]);

  await editor.exportStory();

  const images = await readSavedImages(page);
  expect(images).toMatchObject([EXPORT_SIZE, EXPORT_SIZE]);
  expect(images.map((image) => getColorAt(image, 0, 0))).toEqual(['#DC2626', '#2563EB']);
  expect(images.map((image) => getColorAt(image, 0.9999, 0.9999))).toEqual(['#DC2626', '#2563EB']);
});

test('a solid highlight fits each typed line', async ({ editor, page }) => {
  const text = 'A much longer line\nI';
  const layer = buildTextLayer({ text, color: '#00FF00', highlight: 'solid' });
  await editor.openStoryWith([{ background: '#0000FF', layers: [layer] }]);

  await editor.exportStory();

  const [image] = await readSavedImages(page);
  const firstLineColor = getColorAt(image, 0.2, 0.44);
  const secondLineColor = getColorAt(image, 0.2, 0.54);
  expect([firstLineColor, secondLineColor]).toEqual(['#00FF00', '#0000FF']);
});

test('a photo is exported while offline', async ({ editor, page }) => {
  await editor.openStoryWith([{}]);
  await page.context().setOffline(true);
  await choosePhotos(page, () => editor.getButton('Add photo').tap(), [
    createPhoto({ color: '#FFFFFF' }),
  ]);
  await expect(editor.getLayer('Photo')).toBeVisible();

  await editor.exportStory();

  const [image] = await readSavedImages(page);
  expect(getColorAt(image, 0.5, 0.5)).toBe('#FFFFFF');
});

test('Share passes the frame on the canvas to the stories app', async ({ editor, page }) => {
  await editor.openStoryWith([{ background: '#DC2626' }, { background: '#2563EB' }]);
  await editor.getButton('Frame 2').tap();

  await editor.getButton('Share').tap();

  await expect.poll(async () => (await readSharedFrames(page)).length).toBe(1);
  const image = decodePng((await readSharedFrames(page))[0]);
  expect(image).toMatchObject(EXPORT_SIZE);
  expect(getColorAt(image, 0.5, 0.5)).toBe('#2563EB');
});

const SCREENS = [
  { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
  { viewport: { width: 430, height: 932 }, deviceScaleFactor: 3 },
];

for (const screen of SCREENS) {
  test.describe(`on a ${screen.viewport.width} pt screen`, () => {
    test.use(screen);

    test('each kind of layer is exported where the canvas shows it', async ({ editor, page }) => {
      const colors = {
        text: '#FF0000',
        highlight: '#00FF00',
        stroke: '#0000FF',
        photo: '#FF00FF',
        sticker: '#FF6723',
      };
      const stroke = { color: colors.stroke, width: 30, points: [20, 20, 200, 180, 380, 20] };
      const layers = [
        buildTextLayer(
          { text: 'A long line of text that wraps twice on any phone', color: colors.text },
          { y: 0.25, rotation: -6 },
        ),
        buildTextLayer(
          { text: 'Hi', color: colors.highlight, highlight: 'solid' },
          { x: 0.2, y: 0.8, scale: 1.6, rotation: 20 },
        ),
        buildLayer('drawing', { width: 400, height: 200, strokes: [stroke] }, { x: 0.7, y: 0.8 }),
        buildLayer('sticker', { stickerId: 'fire' }, { x: 0.8, y: 0.55, rotation: 45 }),
      ];
      await editor.openStoryWith([{ background: '#000000', layers }]);
      const photo = createPhoto({ width: 1600, height: 400, color: colors.photo });
      await choosePhotos(page, () => editor.getButton('Add photo').tap(), [photo]);
      await expect(editor.canvas.locator('img')).toHaveCount(1);

      await editor.exportStory();

      const canvasImage = decodePng(await editor.canvas.screenshot());
      const [exportedImage] = await readSavedImages(page);
      for (const [layerName, color] of Object.entries(colors)) {
        const expectedBounds = findColorBounds(canvasImage, color);
        for (const [edge, position] of Object.entries(findColorBounds(exportedImage, color))) {
          const difference = Math.abs(position - expectedBounds[edge]);
          expect(difference, `${edge} edge of the ${layerName}`).toBeLessThan(POSITION_TOLERANCE);
        }
      }
    });

    test('an enlarged letter is exported with sharp edges', async ({ editor, page }) => {
      const letter = buildTextLayer({ text: 'I' }, { scale: 8 });
      await editor.openStoryWith([{ background: '#000000', layers: [letter] }]);

      await editor.exportStory();

      const [image] = await readSavedImages(page);
      expect(getColorAt(image, 0.5, 0.5)).toBe('#FFFFFF');
      expect(countGreyPixelsInMiddleRow(image)).toBeLessThanOrEqual(2);
    });
  });
}

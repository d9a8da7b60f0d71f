import { expect } from './support/fixtures';
import { buildCrowdedFrame } from './support/crowdedFrame';
import { recordRenders } from './support/renders';
import { buildLayer, buildTextLayer, test } from './support/storyEditor';
import { choosePhotos, createPhoto } from './support/storyServices';

const buildSticker = (stickerId, transform) => buildLayer('sticker', { stickerId }, transform);

/** Reads the scale and rotation that the browser applies to a layer. */
function readRenderedTransform(layer) {
  return layer.evaluate((element) => {
    const { a, b } = new DOMMatrix(getComputedStyle(element.parentElement).transform);
    return { scale: Math.hypot(a, b), rotation: (Math.atan2(b, a) * 180) / Math.PI };
  });
}

/** The strip accepts drags once it has measured its items and positioned them absolutely. */
function isSortable(thumbnail) {
  return thumbnail.evaluate(
    (element) => element.closest('[style*="absolute"]')?.offsetWidth === element.offsetWidth,
  );
}

function expectSyncedLayers(editor, expectedLayers) {
  return expect
    .poll(async () => (await editor.readSyncedFrames())[0].layers)
    .toMatchObject(expectedLayers);
}

test('acceptance check 7: pinched and rotated text keeps its scale and rotation after a relaunch', async ({
  editor,
  page,
  touch,
}) => {
  await editor.openNewStory();
  await editor.addText('Launch day', { font: 'Typewriter' });
  const layer = editor.getLayer('Text: Launch day');

  await touch.pinchAndRotate(layer, { scale: 1.5, degrees: 30 });
  await expect(editor.getButton('Duplicate')).toBeVisible();
  await page.reload();
  await editor.openStory('Untitled story');

  const expected = { scale: expect.closeTo(1.5, 1), rotation: expect.closeTo(30, 0) };
  expect(await readRenderedTransform(layer)).toEqual(expected);
  await expect(editor.canvas.getByText('Launch day').last()).toHaveCSS(
    'font-family',
    /CourierPrime/,
  );
  await expectSyncedLayers(editor, [{ ...expected, payload: { fontIndex: 4 } }]);
});

test('a small layer is pinched with the second finger outside it', async ({ editor }) => {
  await editor.openStoryWith([{ layers: [buildSticker('fire', { x: 0.3, y: 0.3, scale: 0.3 })] }]);
  const { x, y } = await editor.getCanvasPoint(0.3, 0.3);

  await editor.moveFingers(
    [0, 0, 0].map(() => ({ x, y })),
    [100, 150, 200].map((dy) => ({ x, y: y + dy })),
  );

  await expectSyncedLayers(editor, [
    { x: expect.closeTo(0.3), y: expect.closeTo(0.3), scale: expect.closeTo(0.6) },
  ]);
});

test('a drag moves only the touched layer and snaps it to the centre line', async ({ editor }) => {
  const layers = [buildSticker('fire', { x: 0.2, y: 0.3 }), buildSticker('rocket', { y: 0.7 })];
  await editor.openStoryWith([{ layers }]);

  await editor.dragOnCanvas([0.2, 0.3], [0.49, 0.4]);

  await expectSyncedLayers(editor, [
    { x: 0.5, y: expect.closeTo(0.4) },
    { x: 0.5, y: 0.7 },
  ]);
});

test('undo puts a dragged layer back on the canvas', async ({ editor }) => {
  await editor.openStoryWith([{ layers: [buildSticker('fire')] }]);
  const layer = editor.getLayer('Sticker: Fire');
  const { x, y } = await layer.boundingBox();
  await editor.dragOnCanvas([0.5, 0.5], [0.2, 0.3]);

  await editor.getButton('Undo').tap();

  await expect
    .poll(() => layer.boundingBox())
    .toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('dragging a layer onto the delete target deletes it', async ({ editor }) => {
  await editor.openStoryWith([{ layers: [buildSticker('fire')] }]);

  await editor.dragOnCanvas([0.5, 0.5], [0.5, 0.91]);

  await expect(editor.getLayer('Sticker: Fire')).toHaveCount(0);
});

test('a drag that the system cancels over the delete target deletes nothing', async ({
  editor,
  cdpSession,
}) => {
  await editor.openStoryWith([{ layers: [buildSticker('fire')] }]);
  for (const [type, y] of [
    ['touchStart', 0.5],
    ['touchMove', 0.7],
    ['touchMove', 0.91],
  ]) {
    const touchPoints = [await editor.getCanvasPoint(0.5, y)];
    await cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });

  await expectSyncedLayers(editor, [{ y: expect.closeTo(0.91) }]);
});

test('tapping text edits it again', async ({ editor, page }) => {
  await editor.openStoryWith([{ layers: [buildTextLayer({ text: 'Monday' }, { y: 0.25 })] }]);
  const { x, y } = await editor.getCanvasPoint(0.5, 0.25);

  await page.touchscreen.tap(x, y);
  await expect(page.getByLabel('Story text')).toBeFocused();
  await page.getByLabel('Story text').fill('Friday');
  await editor.getButton('Done').tap();

  await expectSyncedLayers(editor, [{ y: 0.25, payload: { text: 'Friday' } }]);
});

test('text that is still being typed survives a relaunch without the server', async ({
  editor,
  page,
}) => {
  await page.route('**/stories/*', (route) => route.abort());
  await editor.openNewStory();
  await editor.getButton('Add text').tap();
  const failedSync = page.waitForRequest((request) => request.postData()?.includes('Half a thou'));
  await page.getByLabel('Story text').pressSequentially('Half a thou');
  await failedSync;

  await page.reload();
  await editor.openStory('Untitled story');

  await expect(editor.getLayer('Text: Half a thou')).toBeVisible();
});

test('the pen draws in the chosen colour and undoes one stroke at a time', async ({ editor }) => {
  await editor.openNewStory();
  await editor.getButton('Draw').tap();
  await editor.getOption('Yellow').tap();

  await editor.dragOnCanvas([0.3, 0.3], [0.7, 0.3]);
  await editor.dragOnCanvas([0.3, 0.6], [0.7, 0.6]);
  await editor.getButton('Undo').tap();

  await expectSyncedLayers(editor, [
    {
      x: expect.closeTo(0.5),
      y: expect.closeTo(0.3),
      payload: { strokes: [{ color: '#FACC15' }] },
    },
  ]);
});

test('a long press drags a frame to another position', async ({ editor, touch }) => {
  await editor.openStoryWith(
    ['#111111', '#222222', '#333333'].map((background) => ({ background })),
  );
  await expect.poll(() => isSortable(editor.getButton('Frame 3'))).toBe(true);

  await touch.drag(editor.getButton('Frame 3'), { dx: -95, holdMs: 900 });

  await expect
    .poll(async () => (await editor.readSyncedFrames()).map((frame) => frame.background))
    .toEqual(['#333333', '#111111', '#222222']);
});

test('a pinch among 30 layers renders only the pinched layer, and only on release', async ({
  editor,
  page,
  touch,
}) => {
  const frame = buildCrowdedFrame(30);
  const takeRenderedLayerIds = await recordRenders(page, { LayerContent: 'layer' });
  await editor.openStoryWith([frame]);
  const target = await editor.getCanvasPoint(frame.layers[0].x, frame.layers[0].y);
  await page.touchscreen.tap(target.x, target.y);
  await expect(editor.getButton('Duplicate')).toBeVisible();
  await takeRenderedLayerIds();
  let idsDuringGesture;

  await touch.pinchAndRotate(target, {
    scale: 2,
    degrees: 40,
    radius: 12,
    onBeforeRelease: async () => {
      idsDuringGesture = await takeRenderedLayerIds();
    },
  });
  await expect(editor.getButton('Undo')).toBeEnabled();

  expect(idsDuringGesture).toEqual([]);
  expect(await takeRenderedLayerIds()).toEqual([frame.layers[0].id]);
});

test('acceptance check 11: Write with AI adds nothing when cancelled, and a frame per photo otherwise', async ({
  editor,
  page,
}) => {
  await editor.openNewStory();
  const photos = ['#0EA5E9', '#16A34A'].map((color) => createPhoto({ color }));
  await choosePhotos(page, () => editor.getButton('Add photo').tap(), photos);
  await expect(editor.getLayer('Photo')).toHaveCount(2);

  await test.step('cancel mid-request', async () => {
    const heldRoute = new Promise((resolve) =>
      page.route('**/ai/story-frames', resolve, { times: 1 }),
    );
    await editor.getButton('Write with AI').tap();
    await editor.getButton('Write frames').tap();
    const request = (await heldRoute).request();
    const abortedRequest = page.waitForEvent('requestfailed', (failed) => failed === request);

    await editor.getButton('Cancel').tap();
    await abortedRequest;
    await editor.getButton('Close').tap();
    await editor.waitForSheetToClose();

    await expect(editor.frameThumbnails).toHaveCount(1);
  });

  await test.step('write the frames', async () => {
    await editor.getButton('Write with AI').tap();
    await editor.getButton('Write frames').tap();

    await expect(editor.frameThumbnails).toHaveCount(3);
    await expect(editor.getLayer('Photo')).toHaveCount(1);
    await expect(editor.getLayer(/^Text: /).first()).toBeVisible();
    await expect.poll(() => editor.readSyncedFrames()).toHaveLength(3);
  });
});

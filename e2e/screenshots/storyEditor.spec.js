import { test as screenshotTest, expect } from '../support/screenshotFixtures';
import { buildLayer, buildTextLayer, storyEditorFixtures } from '../support/storyEditor';
import {
  choosePhotos,
  createPhoto,
  denyPhotoAccess,
  setStoriesAppInstalled,
} from '../support/storyServices';

const test = screenshotTest.extend(storyEditorFixtures);
test.describe.configure({ timeout: 120_000 });

const FRAMES = [
  {
    background: '#5B21B6,#F472B6,#FDBA74',
    layers: [
      buildTextLayer(
        { text: 'new this week', fontIndex: 3, fontSize: 72, color: '#FDE68A' },
        { y: 0.22, rotation: -5 },
      ),
      buildTextLayer(
        { text: 'Your first loaf,\nby sunrise', fontIndex: 1, fontSize: 124 },
        { y: 0.36 },
      ),
      buildTextLayer(
        { text: 'REPLY “STARTER”', fontIndex: 2, color: '#5B21B6', highlight: 'translucent' },
        { y: 0.53, rotation: 3 },
      ),
      buildLayer('sticker', { stickerId: 'bread' }, { y: 0.72, scale: 1.5, rotation: -8 }),
    ],
  },
  { background: '#881337,#EA580C,#FCD34D', layers: [buildLayer('sticker', { stickerId: 'fire' })] },
  {
    background: '#1E3A8A,#0284C7,#5EEAD4',
    layers: [buildLayer('sticker', { stickerId: 'rocket' })],
  },
];

test('new story', async ({ editor, capture, page }) => {
  await editor.openNewStory();
  await capture('empty');
  await denyPhotoAccess(page);
  await editor.getButton('Add photo').tap();
  await capture('photo-access');
});

test('arranging layers', async ({ editor, capture, page }) => {
  await editor.openStoryWith(FRAMES);
  await capture('story');
  await editor.getButton('Frame 1').tap();
  await capture('frame-menu');
  await editor.getButton('Close').tap();
  await editor.waitForSheetToClose();
  await editor.dragOnCanvas([0.5, 0.36], [0.5, 0.38]);
  await capture('selected');
  await editor.dragOnCanvas([0.5, 0.72], [0.5, 0.91], {
    onBeforeRelease: () => capture('dragging'),
  });
  await page.context().setOffline(true);
  await editor.getButton('Undo').tap();
  await capture('offline');
});

test('tools', async ({ editor, capture, page }) => {
  await editor.openStoryWith(FRAMES);
  const { x, y } = await editor.getCanvasPoint(0.5, 0.36);
  await page.touchscreen.tap(x, y);
  await page.getByRole('button', { name: /^Highlight/ }).tap();
  await capture('text');
  await editor.getButton('Done').tap();
  await editor.getButton('Draw').tap();
  await editor.dragOnCanvas([0.25, 0.62], [0.75, 0.6]);
  await capture('pen');
  await editor.getButton('Done').tap();
  await editor.getButton('Change background').tap();
  await capture('background');
  await editor.getButton('Done').tap();
  await editor.getButton('Add sticker').tap();
  await capture('stickers');
});

test('export', async ({ editor, capture, page }) => {
  await editor.openStoryWith(FRAMES);
  await setStoriesAppInstalled(page, false);
  await editor.getButton('Share').tap();
  await capture('app-missing');
  await page.getByRole('button', { name: /^Export story/ }).tap();
  await expect(page.getByText('Saved 3 frames to Photos')).toBeVisible();
  await capture('exported');
});

test('write with AI', async ({ editor, capture, page }) => {
  await editor.openNewStory();
  await editor.getButton('Write with AI').tap();
  const photos = ['#C2884E', '#6B8F71'].map((color) => createPhoto({ color }));
  await choosePhotos(page, () => editor.getButton('Add from library').tap(), photos);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await capture('ai-form');

  const request = new Promise((resolve) => page.route('**/ai/story-frames', resolve, { times: 1 }));
  await editor.getButton('Write frames').tap();
  await capture('ai-writing');
  await (await request).abort();
  await capture('ai-error');

  await editor.getButton('Write frames').tap();
  await editor.waitForSheetToClose();
  await capture('ai-result');
});

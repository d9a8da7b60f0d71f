import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { test as baseTest, expect } from './fixtures';

export function buildLayer(kind, payload, transform) {
  return { id: randomUUID(), kind, x: 0.5, y: 0.5, scale: 1, rotation: 0, ...transform, payload };
}

export function buildTextLayer(payload, transform) {
  const style = { fontIndex: 0, color: '#FFFFFF', alignment: 'center', fontSize: 88 };
  return buildLayer('text', { ...style, highlight: 'none', ...payload }, transform);
}

export function buildFrames(frames) {
  return frames.map(({ background = '#5B21B6', layers = [] }, position) => ({
    id: randomUUID(),
    position,
    background,
    layers: layers.map((layer, z) => ({ ...layer, z })),
  }));
}

const STORY_TITLE = 'Launch week';

/** Chromium treats a finger that lifts while moving as a fling, and then ignores the next tap. */
const waitForFingerToRest = () => sleep(150);

/** The page object of the story editor. */
function createStoryEditor({ page, openApp, ownerApi, cdpSession, touch }) {
  const canvas = page.getByTestId('story-canvas');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getOption = (name) => page.getByRole('radio', { name, exact: true });
  const openStoriesTab = () => page.getByRole('tab', { name: 'Stories' }).tap();

  async function openStory(title) {
    await openStoriesTab();
    await page.getByText(title, { exact: true }).tap();
    await expect(canvas).toBeVisible();
  }

  /** Converts fractions of the canvas to a point on the screen. */
  async function getCanvasPoint(x, y) {
    const box = await canvas.boundingBox();
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  /** Moves one finger through each list of screen points in `fingerPaths`, all at once. */
  async function moveFingers(...fingerPaths) {
    for (const index of fingerPaths[0].keys()) {
      await cdpSession.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingerPaths.map((path, id) => ({ ...path[index], id })),
      });
    }
    await waitForFingerToRest();
    await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const waitForSheetToClose = () => expect(page.getByRole('dialog')).toHaveCount(0);

  return {
    canvas,
    getButton,
    getOption,
    getCanvasPoint,
    moveFingers,
    openStory,
    waitForSheetToClose,
    getLayer: (name) => canvas.getByRole('button', { name }),
    frameThumbnails: page.getByRole('button', { name: /^Frame \d+$/ }),

    async openNewStory() {
      await openApp();
      await openStoriesTab();
      await getButton('New story').tap();
      await expect(canvas).toBeVisible();
    },

    /** Opens a story that the server already has. Each frame is `{background?, layers?}`. */
    async openStoryWith(frames) {
      await ownerApi.put(`/stories/${randomUUID()}`, {
        schemaVersion: 1,
        version: 0,
        title: STORY_TITLE,
        frames: buildFrames(frames),
      });
      await openApp();
      await openStory(STORY_TITLE);
    },

    /** Returns the frames of the workspace's only story, once the editor has synced it. */
    async readSyncedFrames() {
      await expect
        .poll(() => ownerApi.get('/stories').then(({ items }) => items.length))
        .toBeGreaterThan(0);
      return (await ownerApi.get('/stories')).items[0].frames;
    },

    /** `sizeFraction` is the position of the size slider, from 0 to 1. */
    async addText(text, { font, color, highlightTapCount = 0, sizeFraction } = {}) {
      await getButton('Add text').tap();
      await page.getByLabel('Story text').fill(text);
      for (const name of [font, color].filter(Boolean)) {
        await getOption(name).tap();
      }
      for (let count = 0; count < highlightTapCount; count += 1) {
        await page.getByRole('button', { name: /^Highlight/ }).tap();
      }
      if (sizeFraction !== undefined) {
        const position = { x: 22, y: 172 - sizeFraction * 160 };
        await page.getByRole('slider', { name: 'Text size' }).tap({ position });
      }
      await getButton('Done').tap();
    },

    async addSticker(group, name) {
      await getButton('Add sticker').tap();
      await page.getByRole('dialog').getByText(group).tap();
      await getButton(name).tap();
      await waitForSheetToClose();
    },

    /** Drags from one position to another, both `[x, y]` in fractions of the canvas. */
    async dragOnCanvas(from, to, options) {
      const start = await getCanvasPoint(...from);
      const end = await getCanvasPoint(...to);
      await touch.drag(start, {
        dx: end.x - start.x,
        dy: end.y - start.y,
        onBeforeRelease: waitForFingerToRest,
        ...options,
      });
    },

    async exportStory() {
      await getButton('Export').tap();
      await page.getByRole('button', { name: /^Export story/ }).tap();
      await expect(page.getByText(/^Saved \d+ frames? to Photos$/)).toBeVisible({
        timeout: 45_000,
      });
      await getButton('Close').tap();
      await waitForSheetToClose();
    },
  };
}

export const storyEditorFixtures = {
  editor: ({ page, openApp, ownerApi, cdpSession, touch }, use) =>
    use(createStoryEditor({ page, openApp, ownerApi, cdpSession, touch })),
};

export const test = baseTest.extend(storyEditorFixtures);

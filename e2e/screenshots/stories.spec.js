import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/screenshotFixtures';
import { buildFrames, buildLayer, buildTextLayer } from '../support/storyEditor';

const STORIES_PATTERN = /\/stories(\?|\/)/;

async function uploadPhoto({ ownerApi, standInApi }, name) {
  const photo = await standInApi.fetch(`/instagram/images/${name}.jpg?format=story`);
  const file = { name, mimeType: 'image/jpeg', buffer: await photo.body() };
  const response = await ownerApi.fetch('/media', { method: 'POST', multipart: { file } });
  const { mediaKey, width, height } = await response.json();
  return buildLayer('photo', { mediaKey, aspectRatio: width / height });
}

async function addStories(apis) {
  const stories = [
    {
      title: 'Questions from the starter workshop, part two (conflict copy)',
      background: '#FFFFFF',
      layers: [buildTextLayer({ text: 'Ask me anything', color: '#15111F', fontIndex: 4 })],
    },
    {
      title: 'Weekend sale',
      background: '#052E2B,#047857,#A3E635',
      layers: [buildTextLayer({ text: '30% OFF', fontIndex: 2, fontSize: 200 })],
    },
    {
      title: 'Focaccia Friday',
      layers: [
        await uploadPhoto(apis, 'focaccia-0'),
        buildTextLayer({ text: 'Focaccia Friday', fontIndex: 3, highlight: 'solid' }, { y: 0.2 }),
      ],
    },
    {
      title: 'Sourdough course launch',
      background: '#5B21B6,#F472B6,#FDBA74',
      layers: [
        buildTextLayer(
          { text: 'Your first loaf, by sunrise', fontIndex: 1, fontSize: 130 },
          { y: 0.36 },
        ),
        buildLayer('sticker', { stickerId: 'bread' }, { y: 0.62, rotation: -8, scale: 1.3 }),
      ],
    },
  ];
  for (const [index, { title, ...firstFrame }] of stories.entries()) {
    const frames = buildFrames([firstFrame, ...Array(index).fill({})]);
    await apis.ownerApi.put(`/stories/${randomUUID()}`, { title, frames });
  }
}

async function openStories(page, openApp) {
  await openApp();
  await page.getByRole('tab', { name: 'Stories' }).tap();
}

const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).tap();

test('empty', async ({ page, openApp, capture }) => {
  await openStories(page, openApp);
  await expect(page.getByText('No stories yet — create one')).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, openApp, capture }) => {
  await page.route(STORIES_PATTERN, () => {});
  await openStories(page, openApp);
  await capture('loading');
});

test('error', async ({ page, context, openApp, capture }) => {
  await page.route(STORIES_PATTERN, (route) => route.abort());
  await openStories(page, openApp);
  await expect(page.getByText("Couldn't load your stories")).toBeVisible();
  await capture('error');
  await context.setOffline(true);
  await capture('offline-empty');
});

test('list and sheets', async ({ page, openApp, ownerApi, standInApi, capture }) => {
  await addStories({ ownerApi, standInApi });
  await openStories(page, openApp);
  await expect(page.getByText('Weekend sale')).toBeAttached();
  await capture('list');
  await tapButton(page, 'Options for Sourdough course launch');
  await capture('actions');
  await tapButton(page, 'Rename');
  await capture('rename');
  await tapButton(page, 'Close');
  await tapButton(page, 'Options for Sourdough course launch');
  await tapButton(page, 'Delete');
  await capture('delete');
  await tapButton(page, 'Cancel');
  await page.getByText(/conflict copy/).scrollIntoViewIfNeeded();
  await capture('list-end');
});

test('unsynced', async ({ page, context, openApp, ownerApi, standInApi, capture }) => {
  await addStories({ ownerApi, standInApi });
  await openStories(page, openApp);
  await expect(page.getByText('Weekend sale')).toBeAttached();
  await page.route(STORIES_PATTERN, (route) => route.abort());
  await tapButton(page, 'Options for Focaccia Friday');
  await tapButton(page, 'Duplicate');
  await expect(page.getByText("Couldn't sync")).toBeVisible();
  await capture('sync-failed');
  await context.setOffline(true);
  await capture('offline');
});

import { PNG } from 'pngjs';

import { getButton } from './support/controls';
import { expect } from './support/fixtures';
import { buildTextLayer, test as editorTest } from './support/storyEditor';
import { choosePhotos, createPhoto } from './support/storyServices';

const test = editorTest.extend({
  /** Opens the Stories tab on a second phone with the same session and no stored stories. */
  openSecondDevice: async ({ browser, context }, use) => {
    const secondContext = await browser.newContext();
    await use(async () => {
      await secondContext.setStorageState(await context.storageState());
      const page = await secondContext.newPage();
      await page.goto('/');
      await page.getByRole('tab', { name: 'Stories' }).tap();
      return page;
    });
    await secondContext.close();
  },
});

const FRAMES = [{ layers: [buildTextLayer({ text: 'Original' }, { y: 0.2 })] }];

const getCard = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}, `) });

async function chooseAction(page, title, action) {
  await getButton(page, `Options for ${title}`).tap();
  await getButton(page, action).tap();
}

async function addText(page, text) {
  await getButton(page, 'Add text').tap();
  await page.getByLabel('Story text').fill(text);
  await getButton(page, 'Done').tap();
}

async function addPhoto(page) {
  await choosePhotos(page, () => getButton(page, 'Add photo').tap(), [createPhoto()]);
  await expect(page.getByTestId('story-canvas').locator('img')).toBeAttached();
}

/** Returns the text of each synced story's first frame, by title. */
async function readSyncedTexts(ownerApi) {
  const { items } = await ownerApi.get('/stories');
  return Object.fromEntries(
    items.map(({ title, frames }) => [title, frames[0].layers.map(({ payload }) => payload.text)]),
  );
}

test('the list starts empty, then a story is created, renamed and deleted', async ({
  page,
  openApp,
  ownerApi,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Stories' }).tap();
  await getButton(page, 'Create a story').tap();
  await getButton(page, 'Back').tap();

  await chooseAction(page, 'Untitled story', 'Rename');
  await page.getByLabel('Title', { exact: true }).fill('Crème brûlée 🍮');
  await getButton(page, 'Save').tap();
  await expect.poll(() => readSyncedTexts(ownerApi)).toEqual({ 'Crème brûlée 🍮': [] });

  await chooseAction(page, 'Crème brûlée 🍮', 'Delete');
  await getButton(page, 'Delete story').tap();
  await expect(page.getByText('No stories yet — create one')).toBeVisible();
  await expect.poll(() => readSyncedTexts(ownerApi)).toEqual({});
});

test('two phones that edit one story offline both keep their work', async ({
  page,
  context,
  editor,
  ownerApi,
  openSecondDevice,
}) => {
  await editor.openStoryWith(FRAMES);
  const secondPage = await openSecondDevice();
  await getCard(secondPage, 'Launch week').tap();
  await context.setOffline(true);
  await secondPage.context().setOffline(true);
  await addText(page, 'First');
  await addText(secondPage, 'Second');

  await secondPage.context().setOffline(false);
  await expect
    .poll(() => readSyncedTexts(ownerApi))
    .toEqual({ 'Launch week': ['Original', 'Second'] });
  await context.setOffline(false);
  await expect(page.getByText(/Both versions were kept/)).toBeVisible();
  await addText(page, 'After the conflict');

  await expect
    .poll(() => readSyncedTexts(ownerApi))
    .toEqual({
      'Launch week': ['Original', 'Second'],
      'Launch week (conflict copy)': ['Original', 'First', 'After the conflict'],
    });
  await getButton(secondPage, 'Back').tap();
  await expect(secondPage.getByText('Launch week (conflict copy)')).toBeVisible();
});

test('a photo added on one phone appears live on another', async ({
  page,
  editor,
  openSecondDevice,
}) => {
  await editor.openStoryWith(FRAMES);
  const secondPage = await openSecondDevice();
  await getCard(secondPage, 'Launch week').tap();

  await addPhoto(page);

  const image = secondPage.getByTestId('story-canvas').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 900);
});

test('an offline edit restores a story that was deleted elsewhere', async ({
  page,
  context,
  editor,
  ownerApi,
}) => {
  await editor.openStoryWith(FRAMES);
  await context.setOffline(true);
  await addText(page, 'Edited');
  const { items } = await ownerApi.get('/stories');
  await ownerApi.delete(`/stories/${items[0].id}`);

  await context.setOffline(false);

  await expect
    .poll(() => readSyncedTexts(ownerApi))
    .toEqual({ 'Launch week': ['Original', 'Edited'] });
});

test('a lost PUT response creates no conflict copy', async ({ page, editor, ownerApi }) => {
  await editor.openStoryWith(FRAMES);
  await page.route(/\/stories\/[\w-]+$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const lostResponse = page.waitForEvent('requestfailed');
  await addText(page, 'First');
  await lostResponse;
  await page.unrouteAll({ behavior: 'wait' });

  await addText(page, 'Second');

  await expect
    .poll(() => readSyncedTexts(ownerApi))
    .toEqual({ 'Launch week': ['Original', 'First', 'Second'] });
});

test('closing the app while typing loses nothing', async ({ page, editor, ownerApi }) => {
  await editor.openStoryWith(FRAMES);
  await page.route(/\/stories\/[\w-]+$/, (route) => route.abort());
  await getButton(page, 'Add text').tap();
  await page.getByLabel('Story text').fill('Half a senten');
  await expect(page.getByText('Not synced yet').first()).toBeAttached();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect
    .poll(() => readSyncedTexts(ownerApi))
    .toEqual({ 'Launch week': ['Original', 'Half a senten'] });
});

test('closing the app during an upload loses nothing', async ({ page, editor, ownerApi }) => {
  await editor.openStoryWith([{}]);
  await page.route('**/media', () => {}, { times: 1 });
  const upload = page.waitForRequest('**/media');
  await addPhoto(page);
  await upload;

  await page.reload();

  await expect.poll(async () => (await editor.readSyncedFrames())[0].layers).toHaveLength(1);
  const [{ layers }] = await editor.readSyncedFrames();
  const response = await ownerApi.fetch(`/media/${layers[0].payload.mediaKey}`);
  expect(PNG.sync.read(await response.body())).toMatchObject({ width: 900, height: 1600 });
});

test('frames exported offline upload with the next sync', async ({
  page,
  context,
  editor,
  ownerApi,
}) => {
  await editor.openStoryWith([{ background: '#FF0000' }, { background: '#0000FF' }]);
  await context.setOffline(true);
  await editor.exportStory();
  const exportsResponse = page.waitForResponse(
    (response) => response.url().endsWith('/exports') && response.request().method() === 'PUT',
  );

  await context.setOffline(false);

  const { mediaKeys } = (await exportsResponse).request().postDataJSON();
  const firstPixels = [];
  for (const mediaKey of mediaKeys) {
    const response = await ownerApi.fetch(`/media/${mediaKey}`);
    firstPixels.push(PNG.sync.read(await response.body()).data.toString('hex', 0, 3));
  }
  expect(firstPixels).toEqual(['ff0000', '0000ff']);
});

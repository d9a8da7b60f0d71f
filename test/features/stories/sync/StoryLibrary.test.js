import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createFrame, createPhotoLayer } from '../../../../src/features/stories/document/factories';
import { StoryLibrary } from '../../../../src/features/stories/sync/StoryLibrary';
import { getSyncStatus } from '../../../../src/features/stories/syncStatus';
import {
  buildPage,
  createDeferred,
  createErrorResponse,
  createId,
  createNetworkError,
  mockRoute,
  USER_ID,
} from '../../../support';
import { buildStory, mockStoryServer } from '../../../support/stories';
import { createStoryServices } from '../../../support/storyServices';

const PHOTO = { uri: 'file:///photo.jpg', width: 3000, height: 4000, type: 'image/jpeg' };
const STORY_ID = createId();
const WORKSPACE_ID = createId();

let server;
let services;
let library;
let onConflict;

/** Ends the current session and starts a new one on the same device. */
async function launchApp({ userId = USER_ID, workspaceId = WORKSPACE_ID } = {}) {
  await library?.queue.stop();
  await library?.store.waitForSave();
  library = new StoryLibrary({ userId, workspaceId, services, onConflict });
  library.queue.start();
  await library.refresh();
}

const getRecord = (storyId = STORY_ID) => library.store.findRecord(storyId);
const editStory = (changes, storyId) => library.editStory(getRecord(storyId).localId, changes);
const getTitles = (stories) => Array.from(stories, (story) => story.title).sort();
const getLocalTitles = () => getTitles(library.store.listRecords().map(({ story }) => story));
const getRemoteTitles = () => getTitles(server.stories.values());

async function addPhoto() {
  const photo = await library.media.importPhoto(PHOTO);
  editStory({ frames: [createFrame({ layers: [createPhotoLayer(photo)] })] });
}

function addRemotePhoto() {
  const photo = { mediaKey: createId(), aspectRatio: 1 };
  server.editStory(STORY_ID, { frames: [createFrame({ layers: [createPhotoLayer(photo)] })] });
  return photo.mediaKey;
}

/** Starts a sync whose PUT is answered with `response` only after `duringRequest` has run. */
async function syncWithDelayedPut(response, duringRequest) {
  const deferred = createDeferred();
  const requests = mockRoute('PUT /stories/:id', () => deferred.promise);
  const pass = library.refresh();
  await waitFor(() => expect(requests).toHaveLength(1));
  duringRequest();
  deferred.resolve(response);
  await pass;
}

beforeEach(async () => {
  server = mockStoryServer([buildStory({ id: STORY_ID, title: 'Launch', version: 1 })]);
  services = createStoryServices();
  onConflict = jest.fn();
  library = null;
  await launchApp();
});

afterEach(() => library.queue.stop());

describe('device storage', () => {
  test('keeps an offline edit across a relaunch', async () => {
    onlineManager.setOnline(false);
    editStory({ title: 'Offline' });

    await launchApp();

    expect(getLocalTitles()).toEqual(['Offline']);
  });

  test("keeps one user's stories from another user", async () => {
    onlineManager.setOnline(false);

    await launchApp({ userId: createId() });

    expect(getLocalTitles()).toEqual([]);
  });

  test("erases a previous workspace's stories instead of sending them", async () => {
    library.addStory(buildStory({ title: 'Unsynced' }));

    await launchApp({ workspaceId: createId() });

    expect(server.putRequests).toEqual([]);
    expect(getLocalTitles()).toEqual(['Launch']);
  });

  test('clear erases a photo whose download finishes later', async () => {
    const deferred = createDeferred();
    mockRoute('GET /media/:key', () => deferred.promise);
    const download = library.media.loadUri(createId());

    await library.clear();
    deferred.resolve({});
    await download;

    expect(services.fileStorage.contentByPath.size).toBe(0);
  });

  test('repeats a failed write with the next change', async () => {
    onlineManager.setOnline(false);
    const storage = createAsyncStorage(`stories-${USER_ID}`);
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
    editStory({ title: 'Edited' });
    await library.store.waitForSave();
    expect(library.store.state.getState().hasSaveFailed).toBe(true);

    library.addStory(buildStory({ title: 'New' }));
    await launchApp();

    expect(getLocalTitles()).toEqual(['Edited', 'New']);
  });

  test('deletes only unreferenced files at launch', async () => {
    await addPhoto();
    await library.media.importFile('file:///unused.png');

    await launchApp();

    expect(Array.from(services.fileStorage.contentByPath.values())).toEqual([
      'file:///photo.jpg@1920x2560.jpeg',
    ]);
  });

  test('clear erases stories and files', async () => {
    await addPhoto();

    await library.clear();

    expect(await createAsyncStorage(`stories-${USER_ID}`).getAllKeys()).toEqual([]);
    expect(services.fileStorage.contentByPath.size).toBe(0);
  });
});

describe('push', () => {
  test('sends an edit without being asked', async () => {
    editStory({ title: 'Edited' });

    await waitFor(() => expect(getRemoteTitles()).toEqual(['Edited']));
  });

  test('coalesces edits per story and replays them in order', async () => {
    const story = buildStory({ title: 'First' });
    library.addStory(story);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
    editStory({ title: 'Second' });
    editStory({ title: 'First, edited' }, story.id);
    now.mockRestore();

    await library.refresh();

    expect(server.putRequests.map(({ body }) => body.title)).toEqual(['First, edited', 'Second']);
  });

  test('continues the same write after a lost response and a relaunch', async () => {
    const requests = mockRoute('PUT /stories/:id', createNetworkError);
    editStory({ title: 'First' });
    await library.refresh();
    editStory({ title: 'Second' });

    await launchApp();

    const { writeId } = requests[0].body;
    expect(requests[1].body).toMatchObject({ writeId, writeSequence: 2, title: 'Second' });
  });

  test('keeps an edit pending that is made during a PUT', async () => {
    editStory({ title: 'Sent' });

    await syncWithDelayedPut({ version: 2, missingMediaKeys: [] }, () =>
      editStory({ title: 'Newer' }),
    );

    expect(getRecord().story).toMatchObject({ title: 'Newer', version: 2 });
    expect(getRecord().pendingWrite).not.toBeNull();
  });

  test('holds back only the story whose upload failed, until the next sync', async () => {
    mockRoute('POST /media', createNetworkError);
    await addPhoto();
    library.addStory(buildStory({ title: 'Text only' }));
    await library.refresh();
    expect(server.putRequests.map(({ body }) => body.title)).toEqual(['Text only']);

    mockRoute('POST /media', {});
    await library.refresh();

    expect(server.stories.get(STORY_ID).frames[0].layers[0].kind).toBe('photo');
  });

  test('uploads a photo once', async () => {
    await addPhoto();
    await library.refresh();
    editStory({ title: 'Edited' });

    await launchApp();

    expect(server.uploadRequests).toHaveLength(1);
  });

  test('uploads a photo again that the server has purged', async () => {
    await addPhoto();
    await library.refresh();
    const missingMediaKeys = getRecord().uploadedKeys;
    mockRoute('PUT /stories/:id', { version: 3, missingMediaKeys });
    editStory({ title: 'Edited' });

    await library.refresh();

    expect(server.uploadRequests).toHaveLength(2);
  });

  test('uploads exports in order after a relaunch', async () => {
    await library.queueExports(STORY_ID, ['file:///1.png', 'file:///2.png']);
    const { exportKeys } = getRecord();

    await launchApp();

    expect(server.uploadRequests).toHaveLength(2);
    expect(server.exportRequests.map(({ body }) => body.mediaKeys)).toEqual([exportKeys]);
    expect(getRecord().exportKeys).toEqual([]);
  });

  test('deletes a story that the server never received', async () => {
    mockRoute('DELETE /stories/:id', createErrorResponse(404, 'not_found'));
    const story = buildStory();
    library.addStory(story);
    library.deleteStory(getRecord(story.id).localId);

    await library.refresh();

    expect(getRecord(story.id)).toBeUndefined();
  });

  test('sends nothing after the session has ended', async () => {
    editStory({ title: 'Edited' });

    await library.queue.stop();
    await library.refresh();

    expect(server.putRequests).toEqual([]);
  });
});

describe('a photo that the server rejects', () => {
  const getStatus = () => getSyncStatus(library.store.state.getState(), getRecord().localId, true);
  let uploadRequests;

  beforeEach(async () => {
    uploadRequests = mockRoute('POST /media', createErrorResponse(422, 'invalid_image'));
    await addPhoto();
    await library.refresh();
  });

  test('does not block its story', () => {
    expect(server.stories.get(STORY_ID).frames[0].layers[0].kind).toBe('photo');
  });

  test('is reported in the sync status', () => {
    expect(getStatus()).toBe('photoRejected');
  });

  test('is not uploaded again with an edit', async () => {
    editStory({ title: 'Edited' });

    await waitFor(() => expect(getRemoteTitles()).toEqual(['Edited']));

    expect(uploadRequests).toHaveLength(1);
  });

  test('is uploaded again after a relaunch', async () => {
    mockRoute('POST /media', {});

    await launchApp();

    expect(getStatus()).toBe('synced');
  });

  test('is no longer reported once it is removed', async () => {
    editStory({ frames: [createFrame()] });

    await library.refresh();

    expect(getStatus()).toBe('synced');
  });
});

describe('conflicts', () => {
  test("keeps the server's copy under its ID and the local one as a conflict copy", async () => {
    editStory({ title: 'Mine' });
    server.editStory(STORY_ID, { title: 'Theirs' });

    await library.refresh();
    await library.refresh();

    expect(getRecord().story.title).toBe('Theirs');
    expect(getRemoteTitles()).toEqual(['Mine (conflict copy)', 'Theirs']);
    expect(onConflict).toHaveBeenCalledTimes(1);
  });

  test('moves an edit made during the rejected PUT to the conflict copy', async () => {
    editStory({ title: 'Sent' });

    await syncWithDelayedPut(createErrorResponse(409, 'version_conflict'), () =>
      editStory({ title: 'Newer' }),
    );

    expect(getLocalTitles()).toEqual(['Launch', 'Newer (conflict copy)']);
  });

  test('truncates a long title to fit the suffix', async () => {
    editStory({ title: '🍞'.repeat(80) });
    server.editStory(STORY_ID, {});

    await library.refresh();

    expect(getLocalTitles()).toContain(`${'🍞'.repeat(64)} (conflict copy)`);
  });

  test('a local edit wins over a remote delete', async () => {
    editStory({ title: 'Edited' });
    server.removeStory(STORY_ID);

    await library.refresh();

    expect([getLocalTitles(), getRemoteTitles()]).toEqual([['Edited'], ['Edited']]);
  });

  test('a remote edit wins over a local delete', async () => {
    library.deleteStory(getRecord().localId);
    server.editStory(STORY_ID, { title: 'Theirs' });

    await library.refresh();

    expect(getRecord()).toMatchObject({ isDeleted: false, story: { title: 'Theirs' } });
  });

  test('a pull leaves an unsent edit alone', async () => {
    mockRoute('PUT /stories/:id', createNetworkError);
    editStory({ title: 'Mine' });
    server.editStory(STORY_ID, { title: 'Theirs' });

    await library.refresh();

    expect(getRecord().story).toMatchObject({ title: 'Mine', version: 1 });
  });
});

describe('pull', () => {
  test('continues from the stored revision after a relaunch', async () => {
    await launchApp();

    expect(server.listRequests.map(({ query }) => query.since)).toEqual([undefined, '1']);
  });

  test('reloads every page when the cursor has expired', async () => {
    mockRoute('GET /stories', ({ query }) => {
      if (query.since) {
        return createErrorResponse(410, 'cursor_expired');
      }
      return query.cursor
        ? buildPage([buildStory({ title: 'Page 2' })])
        : buildPage([buildStory({ title: 'Page 1' })], { nextCursor: 'next' });
    });

    await library.refresh();

    expect(getLocalTitles()).toEqual(['Page 1', 'Page 2']);
  });

  test("downloads another device's photo before it is shown", async () => {
    mockRoute('GET /media/:key', {});
    const mediaKey = addRemotePhoto();

    await library.refresh();

    await waitFor(() => expect(library.media.getLoadedUri(mediaKey)).toContain(mediaKey));
  });

  test("ignores the echo of this device's write", async () => {
    await library.queue.handleRemoteEvent({ item: server.stories.get(STORY_ID) });

    expect(server.listRequests).toHaveLength(1);
  });
});

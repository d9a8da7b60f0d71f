import { act, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createFrame } from '../../../src/features/stories/document/factories';
import { useStory } from '../../../src/features/stories/hooks';
import {
  usePhotoSource,
  usePickPhotos,
  useWriteFrames,
} from '../../../src/features/stories/mediaHooks';
import {
  API_URL,
  createErrorResponse,
  createId,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderAppHook,
  returnToForeground,
  SESSION_TOKEN,
} from '../../support';
import { addLocalStory, mockStoryServer } from '../../support/stories';

const PHOTO = { uri: 'photo', width: 6000, height: 8000, type: 'image/jpeg' };

let server;

beforeEach(() => {
  server = mockStoryServer();
});

describe('useStory', () => {
  async function openSyncedStory() {
    const storyId = await addLocalStory({ title: 'Launch' });
    const { result } = await renderAppHook(() => useStory(storyId));
    await waitFor(() => expect(result.current.story?.version).toBe(1));
    return { storyId, result };
  }

  test('stays on the local copy after a conflict', async () => {
    const { storyId, result } = await openSyncedStory();
    const frames = [createFrame({ background: '#111111' })];
    server.editStory(storyId, { frames: [createFrame()] });

    act(() => result.current.saveFrames(frames));
    await returnToForeground();

    await waitFor(() => expect(result.current.story.title).toBe('Launch (conflict copy)'));
    expect(result.current.story.frames).toBe(frames);
  });

  test('shows frames from another device', async () => {
    const { storyId, result } = await openSyncedStory();
    const item = server.editStory(storyId, { frames: [createFrame()] });

    await emitEvent('story.updated', { item });

    await waitFor(() => expect(result.current.story.frames).toEqual(item.frames));
    expect(result.current.remoteUpdateCount).toBe(1);
  });

  test('keeps the identity of its frames after a remote rename', async () => {
    const { storyId, result } = await openSyncedStory();
    const { frames } = result.current.story;

    await emitEvent('story.updated', { item: server.editStory(storyId, { title: 'Renamed' }) });

    await waitFor(() => expect(result.current.story.title).toBe('Renamed'));
    expect(result.current.story.frames).toBe(frames);
  });
});

describe('photos', () => {
  async function pickPhoto(photo) {
    const { result, services } = await renderAppHook(() => ({
      pickPhotos: usePickPhotos(),
      writeFrames: useWriteFrames(),
    }));
    services.photoPicker.nextPhotos = [photo];
    const photos = await result.current.pickPhotos({ limit: 1 });
    const getLastFile = () => Array.from(services.fileStorage.contentByPath.values()).at(-1);
    return { photos, getLastFile, writeFrames: result.current.writeFrames };
  }

  test.each([
    [PHOTO, 'photo@1920x2560.jpeg'],
    [{ ...PHOTO, width: 300, height: 200 }, 'photo@300x200.jpeg'],
    [{ ...PHOTO, width: 2160, height: 3840, type: 'image/png' }, 'photo@1080x1920.png'],
  ])('stores a picked photo %j as %s', async (photo, expectedFile) => {
    const { getLastFile } = await pickPhoto(photo);

    expect(getLastFile()).toBe(expectedFile);
  });

  test('sends the AI a 1280 px copy and returns frames for the original', async () => {
    const requests = mockRoute('POST /ai/story-frames', ({ body }) => ({
      frames: body.photoKeys.map((photoKey) => ({ photoKey, headline: 'Hello' })),
    }));
    const { photos, getLastFile, writeFrames } = await pickPhoto(PHOTO);

    const frames = await writeFrames({ photos, prompt: 'Launch' });

    expect(getLastFile()).toMatch(/@960x1280\.jpeg$/);
    expect(requests[0].body.photoKeys).not.toContain(photos[0].mediaKey);
    expect(frames).toEqual([{ photoKey: photos[0].mediaKey, headline: 'Hello' }]);
  });

  test('rejects an aborted AI request', async () => {
    const requests = mockRoute('POST /ai/story-frames', createPendingResponse);
    const { photos, writeFrames } = await pickPhoto(PHOTO);
    const controller = new AbortController();
    const request = writeFrames({ photos, signal: controller.signal });
    await waitFor(() => expect(requests).toHaveLength(1));

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  test("downloads another device's photo with the session token", async () => {
    const mediaKey = createId();
    const requests = mockRoute('GET /media/:key', new HttpResponse('image'));

    const { result } = await renderAppHook(() => usePhotoSource(mediaKey));

    const uri = `${API_URL}/media/${mediaKey}`;
    await waitFor(() => expect(result.current.source).toEqual({ uri }));
    expect(requests[0].headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('retries a failed download after the next sync', async () => {
    const mediaKey = createId();
    mockRoute('GET /media/:key', createErrorResponse(500, 'server_error'));
    const { result } = await renderAppHook(() => usePhotoSource(mediaKey));
    await waitFor(() => expect(result.current.isError).toBe(true));

    mockRoute('GET /media/:key', new HttpResponse('image'));
    await returnToForeground();

    await waitFor(() => expect(result.current.source).not.toBeNull());
  });
});

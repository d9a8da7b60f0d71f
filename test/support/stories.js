import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStory } from '../../src/features/stories/document/factories';
import { createLocalRecord } from '../../src/features/stories/sync/records';
import { StoryStore } from '../../src/features/stories/sync/StoryStore';
import { createErrorResponse, mockRoute } from './api';
import { buildPage, USER_ID } from './builders';

export function buildStory(overrides) {
  return { ...createStory(), ...overrides };
}

/** Stores an unsynced story on the device, before the app renders. Resolves with its ID. */
export async function addLocalStory(overrides) {
  const story = buildStory(overrides);
  const store = new StoryStore(createAsyncStorage(`stories-${USER_ID}`));
  store.putRecords(createLocalRecord(story));
  await store.waitForSave();
  return story.id;
}

/** Answers the story and media routes from memory, starting with `initialStories`. */
export function mockStoryServer(initialStories = []) {
  const stories = new Map(initialStories.map((story) => [story.id, story]));
  const removedIds = new Set();
  const isStale = (id, version) => stories.has(id) && stories.get(id).version !== Number(version);
  const createConflict = () => createErrorResponse(409, 'version_conflict');

  function removeStory(id) {
    stories.delete(id);
    removedIds.add(id);
  }

  mockRoute('GET /stories/:id', ({ params }) => stories.get(params.id));
  return {
    stories,
    removeStory,
    editStory(id, changes) {
      const story = stories.get(id);
      stories.set(id, { ...story, ...changes, version: story.version + 1 });
      return stories.get(id);
    },
    listRequests: mockRoute('GET /stories', () =>
      buildPage(Array.from(stories.values()), {
        removedIds: Array.from(removedIds).filter((id) => !stories.has(id)),
      }),
    ),
    putRequests: mockRoute('PUT /stories/:id', ({ params: { id }, body }) => {
      if (isStale(id, body.version)) {
        return createConflict();
      }
      const { title, frames } = body;
      stories.set(id, buildStory({ id, title, frames, version: body.version + 1 }));
      return { ...stories.get(id), missingMediaKeys: [] };
    }),
    deleteRequests: mockRoute('DELETE /stories/:id', ({ params: { id }, query }) =>
      isStale(id, query.version) ? createConflict() : removeStory(id),
    ),
    exportRequests: mockRoute('PUT /stories/:id/exports', null),
    uploadRequests: mockRoute('POST /media', {}),
  };
}

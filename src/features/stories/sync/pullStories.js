import { fetchStories } from '../api';

/** Resolves with the first page's revision, so the next pull covers the rest. */
async function fetchSnapshot({ store, signal }) {
  const firstPage = await fetchStories({}, signal);
  const items = [...firstPage.items];
  let cursor = firstPage.nextCursor;
  while (cursor) {
    const page = await fetchStories({ cursor }, signal);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  const remoteIds = new Set(items.map((story) => story.id));
  const removedIds = store
    .listRecords()
    .map((record) => record.story.id)
    .filter((storyId) => !remoteIds.has(storyId));
  return { items, removedIds, revision: firstPage.revision };
}

async function fetchChanges(context) {
  const { revision } = context.store.state.getState();
  if (revision === null) {
    return fetchSnapshot(context);
  }
  try {
    return await fetchStories({ since: revision }, context.signal);
  } catch (error) {
    if (error.code === 'cursor_expired') {
      return fetchSnapshot(context);
    }
    throw error;
  }
}

/** @param {import('./pushRecord').SyncContext} context */
export async function pullStories(context) {
  context.store.applyRemoteChanges(await fetchChanges(context));
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createReplyStore } from '../../../src/features/inbox/replyStore';
import { endSession, startSession } from '../../../src/stores/session';
import { buildUser, buildWorkspace, createId, USER_ID } from '../../support';
import { buildMessage } from './builders';

const CONVERSATION_ID = createId();

async function restoreState(userId = USER_ID) {
  const store = createReplyStore(userId);
  await store.persist.rehydrate();
  return store.getState();
}

beforeEach(() => startSession({ token: 'token', user: buildUser(), workspace: buildWorkspace() }));

test('restores a draft', async () => {
  (await restoreState()).setDraft(CONVERSATION_ID, 'It does!');

  expect((await restoreState()).drafts).toEqual({ [CONVERSATION_ID]: 'It does!' });
});

test("does not restore another user's draft", async () => {
  (await restoreState()).setDraft(CONVERSATION_ID, 'It does!');

  expect((await restoreState(createId())).drafts).toEqual({});
});

test('restores a message whose request was in flight as failed', async () => {
  const message = buildMessage({ status: 'sending', isLocal: true });
  (await restoreState()).putInOutbox(message);

  expect((await restoreState()).outbox).toEqual([
    { ...message, status: 'failed', failureReason: "Couldn't reach Leadlight" },
  ]);
});

test('does not restore a message that the server acknowledged', async () => {
  (await restoreState()).putInOutbox(buildMessage({ status: 'sending' }));

  expect((await restoreState()).outbox).toEqual([]);
});

test('writes nothing after sign-out', async () => {
  const { putInOutbox } = await restoreState();
  endSession();
  await AsyncStorage.clear();

  putInOutbox(buildMessage({ isLocal: true }));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { Image, Linking } from 'react-native';

import { ROUTES } from '../../../src/navigation/routes';
import {
  createErrorResponse,
  createId,
  createPendingResponse,
  emitEvent,
  mockRoute,
  pressButton,
} from '../../support';
import { buildConversation, buildMessage, getTimeMinutesAgo } from './builders';
import {
  mockConversation,
  renderConversation,
  renderConversationScreen,
  sendReply,
  STAGES,
} from './conversationSupport';

describe('states', () => {
  test('shows a skeleton while the messages load', async () => {
    const { conversation } = mockConversation();
    mockRoute('GET /conversations/:id/messages', createPendingResponse);

    await renderConversationScreen(conversation);
    await screen.findByText('nora.bakes');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('offers Retry when the messages fail to load', async () => {
    const { conversation } = mockConversation();
    mockRoute('GET /conversations/:id/messages', createErrorResponse(500, 'server_error'));

    await renderConversationScreen(conversation);

    expect(await screen.findByText("Couldn't load messages")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the messages when only the timeline fails to load', async () => {
    const { conversation } = mockConversation();
    mockRoute('GET /contacts/:id/timeline', createErrorResponse(500, 'server_error'));

    await renderConversationScreen(conversation);

    expect(await screen.findByText('Does the course cover rye?')).toBeOnTheScreen();
  });

  test('says that an uncached conversation is unavailable offline', async () => {
    await renderConversationScreen(mockConversation().conversation, { isOnline: false });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test('says that a conversation was deleted', async () => {
    const { conversation } = await renderConversation();
    mockRoute('GET /conversations/:id', createErrorResponse(404, 'not_found'));

    await emitEvent('conversation.updated', { removedId: conversation.id });

    expect(await screen.findByText('Conversation not found')).toBeOnTheScreen();
  });
});

describe('header', () => {
  test('shows the lifetime value', async () => {
    await renderConversation();

    expect(await screen.findByText('$126.40 so far')).toBeOnTheScreen();
  });

  test('opens the contact', async () => {
    const { contact, getCurrentRoute } = await renderConversation();

    await pressButton('View contact nora.bakes');

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CONTACT,
      params: { contactId: contact.id },
    });
  });

  test('moves the lead to another stage', async () => {
    const { contact } = await renderConversation();
    const requests = mockRoute('PATCH /leads', ({ body }) => {
      contact.lead.stageId = body.stageId;
    });
    await pressButton('Stage: DM sent');

    fireEvent.press(screen.getByRole('radio', { name: 'Hot' }));

    expect(await screen.findByRole('button', { name: 'Stage: Hot' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(requests).toMatchObject([
        { body: { leadIds: [contact.lead.id], stageId: STAGES[1].id } },
      ]),
    );
  });

  test('archives the conversation and goes back', async () => {
    const { updateRequests, getCurrentRoute } = await renderConversation();

    await pressButton('Archive');

    await waitFor(() => expect(updateRequests).toMatchObject([{ body: { archived: true } }]));
    expect(getCurrentRoute().name).toBe(ROUTES.TABS);
  });

  test('unarchives the conversation and stays on it', async () => {
    await renderConversation({ archived: true });

    await pressButton('Unarchive');

    expect(await screen.findByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });
});

describe('messages', () => {
  test.each([
    ['Auto', { direction: 'out', automated: true }],
    [/^Sam Okafor · Sent/, { direction: 'out', authorId: createId(), authorName: 'Sam Okafor' }],
    [/^Instagram app · Sent/, { direction: 'out' }],
    [/^Edited/, { edited: true }],
    ['Message unsent', { text: '', unsent: true }],
    ['Replied to your story', { storyKind: 'reply' }],
    ['Voice message', { text: '', attachments: [{ kind: 'audio', url: 'https://cdn.test/a' }] }],
    ['View it in Instagram', { text: '', attachments: [{ kind: 'unsupported', url: null }] }],
    [
      'Not sent · Automation stopped',
      { direction: 'out', automated: true, status: 'failed', failureCode: 'cancelled' },
    ],
  ])('shows %s', async (expectedText, fields) => {
    await renderConversation({ messages: [fields] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('replaces a photo whose URL has expired with a placeholder', async () => {
    const attachments = [{ kind: 'image', url: 'https://cdn.test/photo.jpg' }];
    await renderConversation({ messages: [{ attachments }] });

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByText('Photo no longer available')).toBeOnTheScreen();
  });

  test('shows an order between the messages', async () => {
    const order = { type: 'order', summary: 'Bought Sourdough Course', detail: '$100.00' };

    await renderConversation({ events: [{ ...order, at: getTimeMinutesAgo(90) }] });

    expect(screen.getByText('Bought Sourdough Course')).toBeOnTheScreen();
  });

  test('adds an inbound message from a realtime event', async () => {
    const { conversation } = await renderConversation();
    const item = buildMessage({ conversationId: conversation.id, text: 'And spelt?' });

    await emitEvent('message.in', { item });

    expect(await screen.findByText('And spelt?')).toBeOnTheScreen();
  });

  test("ignores another conversation's message", async () => {
    await renderConversation();
    const item = buildMessage({ conversationId: createId(), text: 'And spelt?' });

    await emitEvent('message.in', { item });

    expect(screen.queryByText('And spelt?')).not.toBeOnTheScreen();
  });

  test('copies a message on long press', async () => {
    await renderConversation();

    fireEvent(screen.getByText('Does the course cover rye?'), 'longPress');

    expect(Clipboard.setString).toHaveBeenCalledWith('Does the course cover rye?');
  });

  test('opens a link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderConversation({ messages: [{ text: 'Is it example.com/course?' }] });

    fireEvent.press(screen.getByText('example.com/course'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/course');
  });

  test('saves an email address to the contact', async () => {
    const { contact } = await renderConversation({
      messages: [{ text: "it's Nora@Example.com!" }],
    });
    const requests = mockRoute('PATCH /contacts/:id', ({ body }) => Object.assign(contact, body));

    await pressButton('Save email to contact');

    await waitFor(() => expect(requests).toMatchObject([{ body: { email: 'nora@example.com' } }]));
  });
});

describe('automation', () => {
  test('Stop automation stops it and points to the web', async () => {
    const { updateRequests } = await renderConversation({ automationState: 'running' });

    await pressButton('Stop automation');

    expect(await screen.findByRole('button', { name: 'Resume on the web' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(updateRequests).toMatchObject([{ body: { automationState: 'stopped' } }]),
    );
  });
});

describe('awaiting-reply queue', () => {
  test('"No reply needed" clears the conversation, with Undo', async () => {
    const { updateRequests } = await renderConversation();

    await pressButton('No reply needed');
    await pressButton('Undo');

    await waitFor(() =>
      expect(updateRequests.map(({ body }) => body.awaitingReply)).toEqual([false, true]),
    );
  });

  test("hides the previous conversation's toast on the step to the next", async () => {
    await renderConversation({ otherConversations: [buildConversation({ handle: 'theo.makes' })] });
    const hideSpy = jest.spyOn(Toast, 'hide');
    await pressButton('No reply needed');

    await pressButton('Next: theo.makes');

    expect(hideSpy).toHaveBeenCalledTimes(1);
  });

  test('steps to the next waiting conversation after a reply', async () => {
    const nextConversation = buildConversation({ handle: 'theo.makes' });
    const { getCurrentRoute } = await renderConversation({
      otherConversations: [nextConversation],
    });
    await sendReply('It does!');

    await pressButton('Next: theo.makes');

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CONVERSATION,
      params: { conversationId: nextConversation.id },
    });
  });
});

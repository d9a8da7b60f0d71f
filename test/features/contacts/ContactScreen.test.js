import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ROUTES } from '../../../src/navigation/routes';
import {
  buildPage,
  completeHandshake,
  createDeferred,
  createErrorResponse,
  createId,
  createPendingResponse,
  emitEvent,
  mockRoute,
  pressButton,
  setIsOnline,
} from '../../support';
import { HOT } from '../stages/builders';
import { buildTimelineEvent } from './builders';
import { mockContactServer, renderContact } from './contactScreen';

describe('states', () => {
  test('shows lifetime value, orders, stage and source', async () => {
    await renderContact(mockContactServer({ lifetimeValueMinor: 12_640, orderCount: 2 }));

    expect(await screen.findByLabelText('Stage: DM sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lifetime value: $126.40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Orders: 2')).toBeOnTheScreen();
    expect(screen.getByText('Source: Commented GUIDE')).toBeOnTheScreen();
  });

  test('offers no stage, conversation or profile for a buyer without a lead', async () => {
    await renderContact(mockContactServer({ lead: null, handle: null, conversationId: null }));

    expect(await screen.findByLabelText('Stage: Not a lead')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Stage|Open)/ })).not.toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    const server = mockContactServer();
    mockRoute('GET /contacts/:id', createPendingResponse);

    await renderContact(server);

    expect(screen.getByRole('progressbar', { name: 'Loading contact' })).toBeOnTheScreen();
  });

  test('requests the timeline without waiting for the contact', async () => {
    const server = mockContactServer();
    mockRoute('GET /contacts/:id', createPendingResponse);
    const requests = mockRoute('GET /contacts/:id/timeline', buildPage([]));

    await renderContact(server);

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('retries a failed load', async () => {
    const server = mockContactServer();
    mockRoute('GET /contacts/:id', createErrorResponse(500, 'server_error'));
    await renderContact(server);
    await screen.findByText("Couldn't load this contact");
    mockRoute('GET /contacts/:id', server.contact);

    await pressButton('Retry');

    expect(await screen.findByText('Nora Lind')).toBeOnTheScreen();
  });

  test('shows the offline state for an uncached contact', async () => {
    await renderContact(mockContactServer(), { isOnline: false });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  test.each(['Stage: DM sent', 'Add tag', 'Remove tag vip', 'Add note'])(
    'disables "%s" offline',
    async (name) => {
      await renderContact(mockContactServer({ tags: ['vip'] }));
      await screen.findByLabelText('Stage: DM sent');

      await setIsOnline(false);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test("reports a teammate's deletion of the contact", async () => {
    const server = mockContactServer();
    const removedId = server.contact.id;
    await renderContact(server);
    await screen.findByText('Nora Lind');

    server.contact = null;
    await emitEvent('contact.updated', { removedId });

    expect(await screen.findByText('Contact not found')).toBeOnTheScreen();
  });
});

describe('stage', () => {
  test('changes before the server responds', async () => {
    const response = createDeferred();
    mockRoute('PATCH /leads', () => response.promise);
    await renderContact(mockContactServer());
    await pressButton('Stage: DM sent');

    fireEvent.press(screen.getByRole('radio', { name: /Hot/ }));

    expect(await screen.findByLabelText('Stage: Hot')).toBeOnTheScreen();
    response.resolve(buildPage([]));
  });

  test("ignores the move of another contact's lead", async () => {
    await renderContact(mockContactServer());
    await screen.findByLabelText('Stage: DM sent');
    await completeHandshake();

    await emitEvent('lead.moved', {
      item: { id: createId(), contactId: createId(), stageId: HOT.id },
    });

    expect(screen.getByLabelText('Stage: DM sent')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('opens the conversation', async () => {
    const server = mockContactServer();
    const { getCurrentRoute } = await renderContact(server);

    await pressButton('Open conversation');

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CONVERSATION,
      params: { conversationId: server.contact.conversationId },
    });
  });

  test('opens the Instagram profile', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderContact(mockContactServer());

    await pressButton('Open Instagram profile');

    expect(openUrl).toHaveBeenCalledWith('https://www.instagram.com/nora.bakes/');
  });
});

describe('timeline', () => {
  let server;

  beforeEach(() => {
    server = mockContactServer();
    server.events = [
      buildTimelineEvent({ type: 'email_opened', summary: 'Opened an email' }),
      buildTimelineEvent({ type: 'email_sent', summary: 'Was sent an email' }),
      buildTimelineEvent(),
    ];
  });

  test('filters by event type', async () => {
    await renderContact(server);
    await screen.findByText('Sent a DM');

    await pressButton('Emails');

    await waitFor(() => expect(screen.queryByText('Sent a DM')).not.toBeOnTheScreen());
    expect(await screen.findAllByText(/an email$/)).toHaveLength(2);
  });

  test('names the filter that has no events', async () => {
    await renderContact(server);

    await pressButton('Orders');

    expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  });

  test("adds only this contact's live events", async () => {
    await renderContact(server);
    await screen.findByText('Sent a DM');

    await emitEvent('timeline.updated', {
      item: buildTimelineEvent({ contactId: createId(), summary: 'Bought Rye Guide' }),
    });
    await emitEvent('timeline.updated', {
      item: buildTimelineEvent({ contactId: server.contact.id, summary: 'Bought Pizza Guide' }),
    });

    expect(await screen.findByText('Bought Pizza Guide')).toBeOnTheScreen();
    expect(screen.queryByText('Bought Rye Guide')).not.toBeOnTheScreen();
  });

  test('keeps the profile when it fails to load', async () => {
    mockRoute('GET /contacts/:id/timeline', createErrorResponse(500, 'server_error'));

    await renderContact(server);

    expect(await screen.findByText("Couldn't load the timeline")).toBeOnTheScreen();
    expect(screen.getByText('Nora Lind')).toBeOnTheScreen();
  });
});

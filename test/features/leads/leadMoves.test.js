import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useLeads } from '../../../src/features/leads/hooks';
import { NO_FILTER } from '../../../src/features/leads/leadFilter';
import * as leadText from '../../../src/features/leads/leadText';
import { useMoveLeads } from '../../../src/features/leads/useMoveLeads';
import {
  createDeferred,
  createNetworkError,
  emitEvent,
  mockRoute,
  pressButton,
  renderAppHook,
} from '../../support';
import { DM_SENT, HOT } from '../stages/builders';
import { findLead, findTab, getChip, queryLead, renderLeads } from './leadsPage';
import { buildLead, mockPipelineServer } from './pipelineServer';

const nora = buildLead('nora.bakes', { ageMinutes: 4 });
const theo = buildLead('theo.makes', { ageMinutes: 9 });
const isla = buildLead('isla.and.oak', { ageMinutes: 20 });
const arrival = buildLead('new.baker', { ageMinutes: 0 });

async function receiveLead(server, lead) {
  server.leads = [lead, ...server.leads.filter((other) => other.id !== lead.id)];
  await emitEvent('lead.moved', { item: lead });
}

describe('a chip', () => {
  test('moves the card and the counts before the server answers', async () => {
    const { services } = await renderLeads([nora, theo]);
    const response = createDeferred();
    mockRoute('PATCH /leads', () => response.promise);

    fireEvent.press(getChip('nora.bakes', 'Hot'));

    expect(await findTab('Hot, 1')).toBeOnTheScreen();
    expect(await findTab('DM sent, 1')).toBeOnTheScreen();
    expect(queryLead('nora.bakes')).toBeNull();
    expect(screen.getByText('nora.bakes moved to Hot')).toBeOnTheScreen();
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
    await act(async () => response.resolve({}));
  });

  test('counts a move once when its event precedes its response', async () => {
    const { server } = await renderLeads([nora, theo]);
    const response = createDeferred();
    mockRoute('PATCH /leads', () => response.promise);
    fireEvent.press(getChip('nora.bakes', 'Hot'));

    await receiveLead(server, { ...nora, stageId: HOT.id });

    expect(screen.getByRole('tab', { name: 'Hot, 1' })).toBeOnTheScreen();
    await act(async () => response.resolve({}));
  });

  test('rolls back and explains a failed move', async () => {
    await renderLeads([nora, theo]);
    mockRoute('PATCH /leads', createNetworkError);

    fireEvent.press(getChip('nora.bakes', 'Hot'));

    expect(await screen.findByText(/^nora.bakes not moved/)).toBeOnTheScreen();
    expect(await findLead('nora.bakes')).toBeOnTheScreen();
    expect(await findTab('Hot, 0')).toBeOnTheScreen();
  });

  test('Undo restores the stage and the time in it', async () => {
    const { server } = await renderLeads([nora, theo]);
    fireEvent.press(getChip('theo.makes', 'Hot'));

    await pressButton('Undo');

    await waitFor(() => expect(server.moveRequests).toHaveLength(2));
    expect(server.leads).toEqual([nora, theo]);
    expect(await findLead('theo.makes')).toHaveTextContent(/9m/);
  });

  test('ignores the second tap of a double tap', async () => {
    await renderLeads([nora, theo]);
    const chips = [getChip('nora.bakes', 'Hot'), getChip('theo.makes', 'Hot')];

    act(() => chips.forEach((chip) => fireEvent.press(chip)));

    expect(await findTab('Hot, 1')).toBeOnTheScreen();
    expect(queryLead('theo.makes')).toBeOnTheScreen();
  });
});

test("moving a contact's lead adds a complete row to the destination list", async () => {
  mockPipelineServer([nora]);
  const { result } = await renderAppHook(() => ({
    moveLeads: useMoveLeads(),
    hotLeads: useLeads(HOT.id, NO_FILTER).data,
  }));
  await waitFor(() => expect(result.current.hotLeads).toEqual([]));

  act(() => result.current.moveLeads([{ id: nora.id, stageId: DM_SENT.id }], HOT));

  await waitFor(() => expect(result.current.hotLeads).toHaveLength(1));
  expect(result.current.hotLeads[0].contact).toEqual(nora.contact);
});

describe('a selection', () => {
  async function selectNoraAndTheo() {
    const view = await renderLeads([nora, theo, isla]);
    fireEvent(queryLead('nora.bakes'), 'longPress');
    fireEvent.press(queryLead('theo.makes'));
    await screen.findByText('2 selected');
    return view;
  }

  async function moveSelectionToHot() {
    await pressButton('Move');
    fireEvent.press(screen.getByRole('radio', { name: 'Hot' }));
  }

  test('moves its leads in one request', async () => {
    const { server } = await selectNoraAndTheo();

    await moveSelectionToHot();

    expect(await screen.findByText('2 leads moved to Hot')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.moveRequests.map(({ body }) => body)).toEqual([
        { leadIds: [nora.id, theo.id], stageId: HOT.id },
      ]),
    );
  });

  test('drops a lead that another member has moved', async () => {
    const { server } = await selectNoraAndTheo();

    await receiveLead(server, { ...nora, stageId: HOT.id });

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('can include every lead', async () => {
    await selectNoraAndTheo();

    await pressButton('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  test('ends when the stage changes', async () => {
    await selectNoraAndTheo();

    fireEvent.press(await findTab('Hot, 0'));

    expect(await screen.findByRole('heading', { name: 'Leads' })).toBeOnTheScreen();
  });
});

describe('a live update', () => {
  const getList = () => screen.getByLabelText('Leads in DM sent');

  test('shows at once while the list is idle at the top', async () => {
    const { server } = await renderLeads([nora]);

    await receiveLead(server, arrival);

    expect(queryLead('new.baker')).toBeOnTheScreen();
  });

  test('waits during a touch and shows by itself afterwards', async () => {
    const { server } = await renderLeads([nora]);
    fireEvent(getList(), 'touchStart');

    await receiveLead(server, arrival);

    expect(queryLead('new.baker')).toBeNull();
    expect(screen.getByRole('button', { name: '1 new lead' })).toBeOnTheScreen();
    fireEvent(getList(), 'touchEnd');
    await waitFor(() => expect(queryLead('new.baker')).toBeOnTheScreen());
  });

  test('removes a card only after the touch ends', async () => {
    const { server } = await renderLeads([nora, theo]);
    fireEvent(getList(), 'touchStart');

    await receiveLead(server, { ...nora, stageId: HOT.id });

    expect(queryLead('nora.bakes')).toBeOnTheScreen();
    fireEvent(getList(), 'touchEnd');
    expect(queryLead('nora.bakes')).toBeNull();
  });
});

describe('render counts', () => {
  /** Each render of a card describes its lead's source once. */
  async function recordRenderedHandles(performUpdate) {
    const { server } = await renderLeads([nora, theo, isla]);
    const spy = jest.spyOn(leadText, 'describeLeadSource');
    await performUpdate(server);
    const handles = spy.mock.calls.map(([lead]) => lead.contact.handle);
    spy.mockRestore();
    return handles;
  }

  test('a move re-renders no other card', async () => {
    const handles = await recordRenderedHandles(async (server) => {
      fireEvent.press(getChip('theo.makes', 'Hot'));
      await waitFor(() => expect(server.moveRequests).toHaveLength(1));
      await emitEvent('lead.moved', { item: server.leads[1] });
    });

    expect(handles).toEqual([]);
  });

  test('an arrival renders only its own card', async () => {
    const handles = await recordRenderedHandles((server) => receiveLead(server, arrival));

    expect(handles).toEqual(['new.baker']);
  });

  test("a contact's change re-renders only its card", async () => {
    const handles = await recordRenderedHandles((server) => {
      server.leads = [nora, { ...theo, tags: ['vip'] }, isla];
      return emitEvent('contact.updated', {
        item: { ...theo.contact, tags: ['vip'], lastEvent: null },
      });
    });

    expect(handles).toEqual(['theo.makes']);
  });
});

import { act, waitFor } from '@testing-library/react-native';

import { apiClient } from '../../src/api/client';
import { createQueryKey } from '../../src/api/queryKeys';
import { EMBEDDED_CONTACT } from '../../src/realtime/embeddedContact';
import { compareNewestFirst } from '../../src/realtime/listRows';
import { PAGE_SIZE, useLiveList } from '../../src/realtime/useLiveList';
import { useOptimisticMutation } from '../../src/realtime/useOptimisticMutation';
import {
  buildContactSummary,
  buildPage,
  completeHandshake,
  createDeferred,
  createErrorResponse,
  createId,
  createPendingResponse,
  emitEvent,
  emitRawEvent,
  mockListRoute,
  mockRoute,
  renderAppHook,
  returnToForeground,
} from '../support';

const START_TIME = Date.parse('2027-01-11T12:00:00Z');

function buildLead(ageMinutes, overrides) {
  return {
    id: createId(),
    stageId: 'hot',
    movedAt: new Date(START_TIME - ageMinutes * 60_000).toISOString(),
    contact: buildContactSummary(),
    ...overrides,
  };
}

const buildLeads = (count) => Array.from({ length: count }, (_, index) => buildLead(index + 1));

function useHotLeads() {
  const list = useLiveList({
    queryKey: createQueryKey('leads'),
    fetchPage: (params, signal) => apiClient.get('/leads', { params, signal }),
    events: ['lead.moved'],
    matches: (lead) => lead.stageId === 'hot',
    compare: compareNewestFirst('movedAt'),
    embedded: [EMBEDDED_CONTACT],
  });
  const { mutate: moveLead } = useOptimisticMutation({
    mutationFn: (lead) => apiClient.patch(`/leads/${lead.id}`, lead),
    getEvents: (lead) => [{ name: 'lead.moved', item: lead }],
  });
  return { ...list, moveLead };
}

async function renderList(rows) {
  const requests = mockListRoute('/leads', () => rows);
  const { result } = await renderAppHook(useHotLeads);
  await waitFor(() => expect(result.current.data).toBeDefined());
  return { result, requests };
}

async function loadNextPage(result) {
  const rowCount = result.current.data.length;
  await act(async () => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data.length).toBeGreaterThan(rowCount));
}

describe('events', () => {
  test('insert a matching row at its sorted index without a request', async () => {
    const [newest, middle, oldest] = buildLeads(3);
    const { result, requests } = await renderList([newest, oldest]);

    await emitEvent('lead.moved', { item: middle });

    expect(result.current.data).toEqual([newest, middle, oldest]);
    expect(requests).toHaveLength(1);
  });

  test('keep the identity of rows that only shifted', async () => {
    const { result } = await renderList(buildLeads(2));
    const [first, second] = result.current.data;

    await emitEvent('lead.moved', { item: buildLead(0) });

    expect(result.current.data[1]).toBe(first);
    expect(result.current.data[2]).toBe(second);
  });

  test('remove a row that no longer matches', async () => {
    const [lead] = buildLeads(1);
    const { result } = await renderList([lead]);

    await emitEvent('lead.moved', { item: { ...lead, stageId: 'bought' } });

    expect(result.current.data).toEqual([]);
  });

  test('remove a deleted row', async () => {
    const [lead] = buildLeads(1);
    const { result } = await renderList([lead]);

    await emitEvent('lead.moved', { removedId: lead.id });

    expect(result.current.data).toEqual([]);
  });

  test('patch the embedded contact', async () => {
    const [lead] = buildLeads(1);
    const { result } = await renderList([lead]);

    await emitEvent('contact.updated', { item: { ...lead.contact, handle: 'renamed' } });

    expect(result.current.data[0].contact.handle).toBe('renamed');
  });

  test('cause no render when they concern other rows', async () => {
    const { result } = await renderList(buildLeads(1));
    await emitEvent('note.updated', { item: { id: createId() } });
    const { renderCount } = result;

    await emitEvent('lead.moved', { item: buildLead(0, { stageId: 'bought' }) });

    expect(result.renderCount).toBe(renderCount);
  });

  test('leave a row beyond the loaded range to its own page', async () => {
    const { result } = await renderList(buildLeads(PAGE_SIZE + 1));

    await emitEvent('lead.moved', { item: buildLead(1_000) });

    expect(result.current.data).toHaveLength(PAGE_SIZE);
  });

  test('are ignored when the list is newer', async () => {
    const [lead] = buildLeads(1);
    mockRoute('GET /leads', buildPage([lead], { revision: 5 }));
    const { result } = await renderAppHook(useHotLeads);
    await waitFor(() => expect(result.current.data).toEqual([lead]));

    await emitEvent('lead.moved', { removedId: lead.id });

    expect(result.current.data).toEqual([lead]);
  });

  test('survive an older response that arrives after them', async () => {
    const [arrived, fetched] = buildLeads(2);
    const response = createDeferred();
    mockRoute('GET /leads', ({ query }) =>
      query.since ? createPendingResponse() : response.promise,
    );
    const { result } = await renderAppHook(useHotLeads);

    await emitEvent('lead.moved', { item: arrived });
    response.resolve(buildPage([fetched]));

    await waitFor(() => expect(result.current.data).toEqual([arrived, fetched]));
  });

  test('without a row request the changes since the revision before them', async () => {
    const rows = buildLeads(1);
    const { result, requests } = await renderList(rows);
    rows.pop();

    await emitEvent('lead.moved');

    await waitFor(() => expect(result.current.data).toEqual([]));
    expect(requests[1].query).toEqual({ since: '1' });
  });
});

describe('catch-up', () => {
  test('on returning to the foreground starts from the last event', async () => {
    const { requests } = await renderList([]);
    await emitEvent('note.updated', { item: { id: createId() } });

    await returnToForeground();

    await waitFor(() => expect(requests.at(-1).query).toEqual({ since: '2' }));
  });

  test('follows a heartbeat that reveals a lost event', async () => {
    const rows = [];
    const { result } = await renderList(rows);
    await completeHandshake();
    rows.push(buildLead(1));

    await emitRawEvent('sync.heartbeat', { revision: 2 });

    await waitFor(() => expect(result.current.data).toEqual(rows));
  });

  test('reloads the first page when the cursor has expired', async () => {
    const { result } = await renderList(buildLeads(2));
    const reloadedRows = buildLeads(1);
    mockRoute('GET /leads', ({ query }) =>
      query.since ? createErrorResponse(410, 'cursor_expired') : buildPage(reloadedRows),
    );

    await returnToForeground();

    await waitFor(() => expect(result.current.data).toEqual(reloadedRows));
  });
});

describe('paging', () => {
  test('appends the next page', async () => {
    const rows = buildLeads(PAGE_SIZE + 5);
    const { result } = await renderList(rows);

    await loadNextPage(result);

    expect(result.current.data).toEqual(rows);
    expect(result.current.hasNextPage).toBe(false);
  });

  test('omits a row that was deleted while its page was loading', async () => {
    const rows = buildLeads(PAGE_SIZE + 2);
    const { result } = await renderList(rows);
    const response = createDeferred();
    mockRoute('GET /leads', () => response.promise);
    await act(async () => result.current.fetchNextPage());

    await emitEvent('lead.moved', { removedId: rows.at(-1).id });
    response.resolve(buildPage(rows.slice(PAGE_SIZE)));

    await waitFor(() => expect(result.current.data).toEqual(rows.slice(0, -1)));
  });

  test('refresh requests only the first page', async () => {
    const { result, requests } = await renderList(buildLeads(PAGE_SIZE + 5));
    await loadNextPage(result);

    await act(() => result.current.refresh());

    expect(requests.slice(2).map(({ query }) => query)).toEqual([{ limit: String(PAGE_SIZE) }]);
  });

  test('a failed refresh keeps the rows', async () => {
    const rows = buildLeads(2);
    const { result } = await renderList(rows);
    mockRoute('GET /leads', createErrorResponse(500, 'internal_error'));

    await act(() => result.current.refresh());

    await waitFor(() => expect(result.current.error).not.toBeNull());
    expect(result.current.data).toEqual(rows);
  });
});

describe('an optimistic write', () => {
  async function renderPendingMove() {
    const rows = buildLeads(1);
    const [lead] = rows;
    const response = createDeferred();
    mockRoute('PATCH /leads/:id', () => response.promise);
    const { result, requests } = await renderList(rows);
    await act(async () => result.current.moveLead({ ...lead, stageId: 'bought' }));
    return { result, requests, rows, lead, response };
  }

  test('shows before the server responds', async () => {
    const { result } = await renderPendingMove();

    expect(result.current.data).toEqual([]);
  });

  test('is not undone by an older event', async () => {
    const { result, lead } = await renderPendingMove();

    await emitEvent('lead.moved', { item: lead });

    expect(result.current.data).toEqual([]);
  });

  test('rolls back to the latest server state when it fails', async () => {
    const { result, lead, response } = await renderPendingMove();
    await emitEvent('contact.updated', { item: { ...lead.contact, handle: 'renamed' } });

    response.resolve(createErrorResponse(500, 'internal_error'));

    await waitFor(() => expect(result.current.data[0]?.contact.handle).toBe('renamed'));
  });

  test('stays after its confirmation until the list has caught up', async () => {
    const { result, lead, response } = await renderPendingMove();
    const catchUpRequests = mockRoute('GET /leads', createPendingResponse);

    response.resolve(lead);

    await waitFor(() => expect(catchUpRequests).toHaveLength(1));
    expect(result.current.data).toEqual([]);
  });

  test('does not hide a later change by someone else', async () => {
    const { result, requests, rows, lead, response } = await renderPendingMove();
    rows.pop();
    response.resolve(lead);
    await waitFor(() => expect(requests).toHaveLength(2));

    await emitEvent('lead.moved', { item: lead });

    await waitFor(() => expect(result.current.data).toEqual([lead]));
  });
});

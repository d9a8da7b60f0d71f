import { fireEvent, screen } from '@testing-library/react-native';

import { OrdersScreen } from '../../../src/features/income/screens/OrdersScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  buildPage,
  createErrorResponse,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderScreen,
} from '../../support';
import { buildIncome, buildOrder, PRODUCT } from './builders';

async function renderOrders(response, options) {
  mockRoute('GET /income', buildIncome());
  const requests = mockRoute('GET /orders', response);
  const rendered = await renderScreen(OrdersScreen, { params: { period: '30d' }, ...options });
  return { requests, ...rendered };
}

test('shows a skeleton while loading', async () => {
  await renderOrders(createPendingResponse);

  expect(await screen.findByRole('progressbar', { name: 'Loading orders' })).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  await renderOrders(createErrorResponse(500, 'server_error'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline with nothing cached', async () => {
  await renderOrders(buildPage([]), { isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  await renderOrders(buildPage([]));

  expect(await screen.findByText('No orders in this period')).toBeOnTheScreen();
});

test("groups orders by the workspace's days", async () => {
  await renderOrders(buildPage([buildOrder(), buildOrder(), buildOrder({ paidOn: '2027-01-11' })]));

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test.each([
  [{ emailOpened: true }, 'Email opened'],
  [{ downloadUsed: true }, 'Downloaded'],
  [{ refundStatus: 'partial', refundMinor: 2_000 }, '$20.00 refunded'],
  [{ refundStatus: 'full', refundMinor: 10_000 }, 'Refunded'],
])('labels an order with %j as %s', async (fields, expectedLabel) => {
  await renderOrders(buildPage([buildOrder(fields)]));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('filters by product and download status', async () => {
  const { requests } = await renderOrders(
    ({ query }) => buildPage(query.notDownloaded ? [] : [buildOrder()]),
    {
      params: { period: '7d', productId: PRODUCT.id },
    },
  );
  await screen.findByText('nora.bakes');

  fireEvent.press(screen.getByLabelText('Not downloaded'));

  expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  expect(requests.at(-1).query).toMatchObject({
    period: '7d',
    productId: PRODUCT.id,
    notDownloaded: 'true',
  });
});

test("opens the buyer's contact", async () => {
  const order = buildOrder();
  const { getCurrentRoute } = await renderOrders(buildPage([order]));

  fireEvent.press(await screen.findByText('nora.bakes'));

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.CONTACT,
    params: { contactId: order.contact.id },
  });
});

test('keeps the order of a deleted contact, without a link', async () => {
  await renderOrders(buildPage([buildOrder({ contact: null })]));

  expect(await screen.findByRole('button', { name: /Deleted contact/ })).toBeDisabled();
});

test("shows a buyer's new handle", async () => {
  const order = buildOrder();
  await renderOrders(({ query }) => buildPage(query.since ? [] : [order, buildOrder()]));
  await screen.findAllByText('nora.bakes');

  await emitEvent('contact.updated', { item: { ...order.contact, handle: 'nora.cooks' } });

  expect(await screen.findByText('nora.cooks')).toBeOnTheScreen();
});

test('adds a new order without dropping the loaded ones', async () => {
  let changedOrders = [];
  await renderOrders(({ query }) => buildPage(query.since ? changedOrders : [buildOrder()]));
  await screen.findByText('nora.bakes');
  changedOrders = [buildOrder({ productName: 'Bagel course' })];

  await emitEvent('order.updated', {});

  expect(await screen.findByText('Bagel course')).toBeOnTheScreen();
  expect(screen.getAllByText('nora.bakes')).toHaveLength(2);
});

test('omits a cached order that has left the period', async () => {
  await renderOrders(buildPage([buildOrder({ paidOn: '2026-01-01' })]));

  expect(await screen.findByText('No orders in this period')).toBeOnTheScreen();
});

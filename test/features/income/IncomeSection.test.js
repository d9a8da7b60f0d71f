import { fireEvent, screen } from '@testing-library/react-native';

import { InsightsScreen } from '../../../src/features/insights/screens/InsightsScreen';
import { ROUTES } from '../../../src/navigation/routes';
import {
  createErrorResponse,
  createPendingResponse,
  emitEvent,
  mockRoute,
  renderScreen,
} from '../../support';
import { buildAttribution, buildIncome, PRODUCT } from './builders';

function mockAttribution(overrides) {
  mockRoute('GET /income/attribution', {
    netMinor: 8_500,
    sources: [],
    keywords: [],
    ...overrides,
  });
}

beforeEach(() => mockAttribution());

async function renderIncome(income = buildIncome(), options = {}) {
  const requests = mockRoute('GET /income', income);
  const rendered = await renderScreen(InsightsScreen, options);
  await screen.findByText('Net income');
  return { requests, ...rendered };
}

test('shows a skeleton while loading', async () => {
  mockRoute('GET /income', createPendingResponse);

  await renderScreen(InsightsScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading income' })).toBeOnTheScreen();
});

test('loads after Retry', async () => {
  mockRoute('GET /income', createErrorResponse(500, 'server_error'));
  await renderScreen(InsightsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockRoute('GET /income', buildIncome());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Net income')).toBeOnTheScreen();
});

test('says so when offline with nothing cached', async () => {
  await renderScreen(InsightsScreen, { isOnline: false });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('points to the web when no shop is connected', async () => {
  mockRoute('GET /income', buildIncome());

  await renderScreen(InsightsScreen, { workspace: { shopConnected: false } });

  expect(await screen.findByText('Connect your shop')).toBeOnTheScreen();
});

test('shows the empty state of a period without orders', async () => {
  await renderIncome(buildIncome({ products: [] }));

  expect(screen.getByText('No orders in this period')).toBeOnTheScreen();
});

test('summarises the chart for screen readers', async () => {
  await renderIncome();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Net income chart. $85.00. Up 70%, vs $50.00 in the previous 30 days. Highest $92.00 on 12 Jan, lowest −$7.00 on 11 Jan.',
  );
});

test('shows a dash when the previous period earned nothing', async () => {
  await renderIncome(buildIncome({ previousNetMinor: 0, changeRatio: null }));

  expect(screen.getByLabelText('No comparison')).toHaveTextContent('—');
});

test('shows the selected day in the headline', async () => {
  await renderIncome();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByText('Mon 11 Jan')).toBeOnTheScreen();
  expect(screen.getByText('−$7.00')).toBeOnTheScreen();
});

test('requests the chosen period', async () => {
  const { requests } = await renderIncome(buildIncome(), { params: { period: 'week' } });

  fireEvent.press(screen.getByRole('tab', { name: '90 days' }));
  await screen.findByText('vs $50.00 in the previous 90 days');

  expect(requests.map((request) => request.query.period)).toEqual(['week', '90d']);
});

test("itemises a product's net in the workspace's currency", async () => {
  await renderIncome(buildIncome(), { workspace: { currency: 'JPY', currencyDigits: 0 } });

  expect(screen.getByRole('button', { name: /^Sourdough Course/ })).toHaveAccessibleName(
    'Sourdough Course, Net ¥8,500, 1 order, Gross ¥10,000, Fees −¥500, Tax −¥1,000, Refunds ¥0',
  );
});

test("opens a product's orders", async () => {
  const { getCurrentRoute } = await renderIncome();

  fireEvent.press(screen.getByRole('button', { name: /^Sourdough Course/ }));

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.ORDERS,
    params: { period: '30d', productId: PRODUCT.id },
  });
});

test('narrows the funnel to one product', async () => {
  await renderIncome();

  fireEvent.press(screen.getByRole('button', { name: 'Product: All products' }));
  fireEvent.press(screen.getByRole('radio', { name: PRODUCT.name }));

  expect(screen.getByLabelText('Checkout started: 4, 5% of the step before')).toBeOnTheScreen();
});

test('attributes income by keyword and shows the remainder', async () => {
  const keywords = [
    buildAttribution({
      keyword: 'GUIDE',
      leadCount: 9,
      emailCount: 4,
      buyerCount: 1,
      netMinor: 6_000,
    }),
    buildAttribution({ keyword: null, buyerCount: 1, netMinor: 2_500 }),
  ];
  mockAttribution({ keywords });
  await renderIncome();

  fireEvent.press(await screen.findByRole('tab', { name: 'By keyword' }));

  expect(
    screen.getByLabelText('GUIDE: $60.00 net. 9 leads · 4 emails · 1 buyer'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('No keyword: $25.00 net. 1 buyer')).toBeOnTheScreen();
});

test('shows the income of buyers who are not leads as unattributed', async () => {
  mockAttribution({
    sources: [buildAttribution({ source: null, buyerCount: 1, netMinor: 8_500 })],
  });

  await renderIncome();

  expect(await screen.findByLabelText('Unattributed: $85.00 net. 1 buyer')).toBeOnTheScreen();
});

test('updates when an order arrives', async () => {
  await renderIncome();
  mockRoute('GET /income', buildIncome({ netMinor: 428_600 }));

  await emitEvent('order.updated');

  expect(await screen.findByText('$4,286')).toBeOnTheScreen();
});

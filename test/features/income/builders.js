import { buildContactSummary, createId } from '../../support';

const AMOUNTS = {
  grossMinor: 10_000,
  feeMinor: 500,
  taxMinor: 1_000,
  refundMinor: 0,
  netMinor: 8_500,
};

export const PRODUCT = { id: createId(), name: 'Sourdough Course' };

export function buildAttribution(overrides) {
  return { leadCount: 0, emailCount: 0, buyerCount: 0, netMinor: 0, ...overrides };
}

export function buildIncome(overrides) {
  return {
    ...AMOUNTS,
    orderCount: 1,
    previousNetMinor: 5_000,
    changeRatio: 0.7,
    days: [
      { date: '2027-01-11', netMinor: -700, previousNetMinor: 5_000 },
      { date: '2027-01-12', netMinor: 9_200, previousNetMinor: 0 },
    ],
    products: [{ ...PRODUCT, ...AMOUNTS, orderCount: 1 }],
    funnel: {
      pageViews: 200,
      checkoutsStarted: 25,
      paid: 1,
      products: [{ ...PRODUCT, pageViews: 80, checkoutsStarted: 4, paid: 1 }],
    },
    ...overrides,
  };
}

export function buildOrder(overrides) {
  return {
    id: createId(),
    contact: buildContactSummary(),
    productId: PRODUCT.id,
    productName: PRODUCT.name,
    ...AMOUNTS,
    refundStatus: 'none',
    paidAt: '2027-01-12T09:00:00Z',
    paidOn: '2027-01-12',
    emailOpened: false,
    downloadUsed: false,
    ...overrides,
  };
}

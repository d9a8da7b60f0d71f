import { createHmac, randomUUID } from 'node:crypto';

function createSignatureHeaders(secret, body) {
  const id = `msg_${randomUUID()}`;
  const timestamp = String(Math.floor(Date.now() / 1000));
  const key = Buffer.from(secret.replace(/^whsec_/, ''), 'base64');
  const signature = createHmac('sha256', key).update(`${id}.${timestamp}.${body}`).digest('base64');
  return {
    'webhook-id': id,
    'webhook-timestamp': timestamp,
    'webhook-signature': `v1,${signature}`,
  };
}

/** Posts the shop's events with a Standard Webhooks signature. */
export function createShop(publicApi, workspace) {
  async function sendEvent(type, data, { timestamp = new Date() } = {}) {
    const body = JSON.stringify({ type, timestamp, data });
    await publicApi.post(`/webhooks/shop/${workspace.workspaceId}`, body, {
      'Content-Type': 'application/json',
      ...createSignatureHeaders(workspace.shopWebhookSecret, body),
    });
  }

  /** Sends `order.updated` and returns its data. The default order nets 85.00 of 100.00. */
  async function sendOrder(fields) {
    const order = {
      orderId: randomUUID(),
      email: 'buyer@example.com',
      productId: 'sourdough-course',
      productName: 'Sourdough Course',
      currency: 'USD',
      grossMinor: 10_000,
      feeMinor: 500,
      taxMinor: 1_000,
      refundMinor: 0,
      paidAt: new Date(),
      ...fields,
    };
    await sendEvent('order.updated', order);
    return order;
  }

  return { sendEvent, sendOrder };
}

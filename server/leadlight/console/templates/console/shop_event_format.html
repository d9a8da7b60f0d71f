{% set events = {
  "order.updated": "orderId, email, name?, productId, productName, currency, grossMinor, feeMinor?, taxMinor, refundMinor, refundedTaxMinor?, paidAt, isTest?",
  "signup.created": "email, name?",
  "page.viewed": "productId?, path?, email?",
  "checkout.started": "productId?, path?, email?",
  "email.sent": "email, subject?, orderId?",
  "email.opened": "email, subject?, orderId?",
  "download.used": "orderId",
  "freebie.opened": "email, title?",
} %}
<section class="card stack event-format" aria-label="Event format">
  <div class="row-text"><h2>Event format</h2><span>For whoever sets up your shop</span></div>
  <p class="secondary-text">POST each event to the webhook URL as JSON, signed the Standard Webhooks way with the <code>webhook-id</code>, <code>webhook-timestamp</code> and <code>webhook-signature</code> headers. A retry keeps its <code>webhook-id</code>.</p>
  <pre>{
  "type": "signup.created",
  "timestamp": "2026-05-04T09:30:00Z",
  "data": { "email": "sam@example.com" }
}</pre>
  <dl>
    {% for type, fields in events.items() %}
      <div><dt><code>{{ type }}</code></dt><dd>{{ fields }}</dd></div>
    {% endfor %}
  </dl>
  <p class="secondary-text">A field with ? is optional. Amounts are whole numbers in the smallest unit of {{ g.workspace.currency }}, and gross and refund include tax. For a refund, send the whole order again with the total refunded so far.</p>
</section>

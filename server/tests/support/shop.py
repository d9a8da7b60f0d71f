from flask import current_app

from dev.shop_payloads import build_order_event, sign_shop_event
from tests.factories.accounts import ShopConnectionFactory


class ShopClient:
    """Connects a shop to `workspace` and posts its signed events."""

    def __init__(self, workspace, task_queue):
        self.path = f"/webhooks/shop/{workspace.id}"
        self.secret = ShopConnectionFactory(workspace_id=workspace.id).webhook_secret
        self.task_queue = task_queue

    def post_event(self, event, webhook_id=None):
        """Post without running the worker."""
        return self.post_delivery(sign_shop_event(self.secret, event, webhook_id))

    def post_delivery(self, delivery):
        client = current_app.test_client()
        return client.post(self.path, data=delivery.body, headers=delivery.headers)

    def send_event(self, event, webhook_id=None):
        """Post an event that must be accepted, and run the worker."""
        response = self.post_event(event, webhook_id)
        assert response.status_code == 200, response.json
        self.task_queue.run_all()

    def send_order(self, timestamp=None, **data):
        """Send a snapshot of the order `order-1`, unless `data` names another."""
        self.send_event(build_order_event(timestamp, **({"orderId": "order-1"} | data)))

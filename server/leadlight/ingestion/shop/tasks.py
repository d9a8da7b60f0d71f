from leadlight.change_log.service import commit_changes
from leadlight.ingestion.deliveries import (
    SWEEP_INTERVAL,
    MalformedDeliveryError,
    mark_processed,
    process_due_deliveries,
)
from leadlight.ingestion.models import Delivery, DeliverySource
from leadlight.ingestion.shop.events import apply_shop_event
from leadlight.jobs import enqueue_task, periodic_task


@periodic_task(SWEEP_INTERVAL)
def process_shop_deliveries() -> None:
    if process_due_deliveries(DeliverySource.SHOP, apply_shop_delivery):
        enqueue_task(process_shop_deliveries)


def apply_shop_delivery(delivery: Delivery) -> None:
    """Finish the delivery in the event's own transaction, so that a retry counts no visit twice."""
    workspace_id, payload = delivery.workspace_id, delivery.payload
    if workspace_id is None or payload is None:
        raise MalformedDeliveryError("A shop delivery requires workspace_id and payload")
    if mark_processed(delivery.id):
        apply_shop_event(workspace_id, payload)
    commit_changes()

from sqlalchemy import update

from leadlight.change_log.service import commit_changes
from leadlight.database import db
from leadlight.ingestion.deliveries import SWEEP_INTERVAL, process_due_deliveries
from leadlight.ingestion.models import Delivery, DeliverySource, DeliveryStatus
from leadlight.ingestion.shop.events import apply_shop_event
from leadlight.jobs import enqueue_task, periodic_task


@periodic_task(SWEEP_INTERVAL)
def process_shop_deliveries() -> None:
    if process_due_deliveries(DeliverySource.SHOP, apply_shop_delivery):
        enqueue_task(process_shop_deliveries)


def apply_shop_delivery(delivery: Delivery) -> None:
    """Finish the delivery in the event's own transaction, so that a retry counts no visit twice."""
    workspace_id = db.session.scalar(
        update(Delivery)
        .filter_by(id=delivery.id, status=DeliveryStatus.PENDING)
        .values(status=DeliveryStatus.PROCESSED, payload=None, due_at=None, error=None)
        .returning(Delivery.workspace_id)
        .execution_options(synchronize_session=False)
    )
    if workspace_id is not None and delivery.payload is not None:
        apply_shop_event(workspace_id, delivery.payload)
    commit_changes()

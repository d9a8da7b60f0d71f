from datetime import timedelta

from leadlight.ingestion.deliveries import (
    SWEEP_INTERVAL,
    delete_expired_deliveries,
    process_due_deliveries,
)
from leadlight.ingestion.instagram_events import apply_instagram_delivery
from leadlight.ingestion.models import DeliverySource
from leadlight.jobs import enqueue_task, periodic_task


@periodic_task(SWEEP_INTERVAL)
def process_instagram_deliveries() -> None:
    if process_due_deliveries(DeliverySource.INSTAGRAM, apply_instagram_delivery):
        enqueue_task(process_instagram_deliveries)


@periodic_task(timedelta(hours=1))
def prune_deliveries() -> None:
    delete_expired_deliveries()

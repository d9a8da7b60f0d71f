"""Storing, claiming and retrying webhook deliveries, whatever their source.

A delivery is applied at least once. Applying it must be idempotent, or call `mark_processed`
in the same transaction.
"""

import logging
from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import OperationalError

from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.ingestion.models import Delivery, DeliverySource, DeliveryStatus
from leadlight.jobs import compute_backoff

logger = logging.getLogger(__name__)

SWEEP_INTERVAL = timedelta(seconds=3)
BATCH_SIZE = 20
LEASE_DURATION = timedelta(seconds=15)
MAX_ATTEMPTS = 8
RETENTION = timedelta(days=7)

_INSERT_DELIVERY = insert(Delivery).on_conflict_do_nothing()


class MalformedDeliveryError(Exception):
    """No retry can apply the delivery. The message is stored, so it must quote no values."""


def store_delivery(
    source: DeliverySource,
    payload: bytes,
    workspace_id: UUID | None = None,
    external_id: str | None = None,
) -> None:
    """Commit the delivery, unless the workspace already has one with this `external_id`."""
    values = {
        "source": source,
        "payload": payload,
        "workspace_id": workspace_id,
        "external_id": external_id,
        "due_at": get_current_time(),
    }
    db.session.connection().execute(_INSERT_DELIVERY, values)
    db.session.commit()


def process_due_deliveries(
    source: DeliverySource, apply_delivery: Callable[[Delivery], None]
) -> bool:
    """Claim and apply one batch. Return whether it was full, so that more may be due.

    `apply_delivery` commits its own changes, and raises to have the delivery retried.
    """
    deliveries = _claim_deliveries(source)
    processed_ids = []
    for delivery in deliveries:
        try:
            apply_delivery(delivery)
        except Exception as error:
            db.session.rollback()
            _record_failure(delivery, error)
        else:
            processed_ids.append(delivery.id)
    if processed_ids:
        mark_processed(*processed_ids)
        db.session.commit()
    return len(deliveries) == BATCH_SIZE


def mark_processed(*delivery_ids: UUID) -> bool:
    """Lock and finish the deliveries without committing. Return False if none was pending."""
    return _update_pending(
        delivery_ids, status=DeliveryStatus.PROCESSED, payload=None, due_at=None, error=None
    )


def delete_expired_deliveries() -> None:
    db.session.execute(
        delete(Delivery).where(
            Delivery.status != DeliveryStatus.PENDING,
            Delivery.received_at < get_current_time() - RETENTION,
        )
    )
    db.session.commit()


def _claim_deliveries(source: DeliverySource) -> list[Delivery]:
    now = get_current_time()
    due_deliveries = (
        select(Delivery.id)
        .where(Delivery.source == source, Delivery.due_at <= now)
        .order_by(Delivery.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    deliveries = db.session.scalars(
        update(Delivery)
        .where(Delivery.id == due_deliveries.c.id)
        .values(due_at=now + LEASE_DURATION, attempt_count=Delivery.attempt_count + 1)
        .returning(Delivery)
        .execution_options(synchronize_session=False, populate_existing=True)
    ).all()
    db.session.commit()
    # Detached rows are not expired by the rollback that follows a failure.
    db.session.expunge_all()
    return sorted(deliveries, key=lambda delivery: delivery.received_at)


def _record_failure(delivery: Delivery, error: Exception) -> None:
    is_malformed = isinstance(error, MalformedDeliveryError)
    reason = str(error) if is_malformed else type(error).__name__
    logger.warning("Delivery %s failed: %s", delivery.id, reason, exc_info=not is_malformed)
    # A deadlock or a lost connection says nothing about the delivery, so it has no attempt limit.
    can_retry = isinstance(error, OperationalError) or delivery.attempt_count < MAX_ATTEMPTS
    if can_retry and not is_malformed:
        due_at = get_current_time() + compute_backoff(delivery.attempt_count)
        _update_pending([delivery.id], due_at=due_at, error=reason)
    else:
        _update_pending([delivery.id], status=DeliveryStatus.FAILED, due_at=None, error=reason)
    db.session.commit()


def _update_pending(delivery_ids: Sequence[UUID], **values: object) -> bool:
    updated_ids = db.session.scalars(
        update(Delivery)
        .where(Delivery.id.in_(delivery_ids), Delivery.status == DeliveryStatus.PENDING)
        .values(**values)
        .returning(Delivery.id)
    )
    return updated_ids.first() is not None

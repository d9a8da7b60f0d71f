from datetime import timedelta
from uuid import UUID

from leadlight.audience import service
from leadlight.jobs import celery_app, enqueue_task, periodic_task


@periodic_task(timedelta(seconds=20))
def start_due_audience_syncs() -> None:
    for workspace_id in service.claim_due_syncs():
        enqueue_task(continue_audience_sync, str(workspace_id))


@celery_app.task
def continue_audience_sync(workspace_id: str) -> None:
    if service.run_sync_step(UUID(workspace_id)):
        enqueue_task(continue_audience_sync, workspace_id)

from datetime import timedelta

from leadlight.database import db
from leadlight.inbox.profiles import enqueue_due_profile_fetches
from leadlight.inbox.receiving import delete_expired_early_changes
from leadlight.inbox.send_queue import enqueue_due_messages, fail_unconfirmed_messages
from leadlight.jobs import periodic_task


@periodic_task(timedelta(seconds=2))
def sweep_send_queue() -> None:
    fail_unconfirmed_messages()
    enqueue_due_messages()


@periodic_task(timedelta(seconds=5))
def sweep_profile_fetches() -> None:
    enqueue_due_profile_fetches()


@periodic_task(timedelta(hours=1))
def prune_early_changes() -> None:
    delete_expired_early_changes()
    db.session.commit()

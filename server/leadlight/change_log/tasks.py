from datetime import timedelta

from leadlight.change_log.service import prune_changes
from leadlight.jobs import periodic_task


@periodic_task(timedelta(hours=1))
def prune_change_log() -> None:
    prune_changes()

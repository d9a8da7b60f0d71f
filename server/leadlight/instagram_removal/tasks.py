from datetime import timedelta

from leadlight.instagram_removal.service import run_next_deletion
from leadlight.jobs import periodic_task


@periodic_task(timedelta(minutes=1))
def delete_instagram_data() -> None:
    run_next_deletion()

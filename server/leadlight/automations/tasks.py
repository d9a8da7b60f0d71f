from datetime import timedelta

from leadlight.automations.freebie_mail import enqueue_due_mail
from leadlight.jobs import periodic_task


@periodic_task(timedelta(seconds=5))
def sweep_freebie_mail() -> None:
    enqueue_due_mail()

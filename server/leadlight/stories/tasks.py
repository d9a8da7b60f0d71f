from datetime import timedelta

from leadlight.jobs import periodic_task
from leadlight.media.service import purge_unused_media
from leadlight.stories.queries import select_media_references


@periodic_task(timedelta(hours=12))
def purge_unreferenced_media() -> None:
    purge_unused_media(select_media_references())

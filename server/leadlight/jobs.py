"""Celery set-up. A task message is only a hint: PostgreSQL rows say what work is pending."""

import logging
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError

from leadlight.config import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2
MAX_BACKOFF = timedelta(hours=1)

# A worker takes from both queues in turn, so a backlog in one does not block the other.
DEFAULT_QUEUE = "default"
INGESTION_QUEUE = "ingestion"


class AppContextTask(Task):  # type: ignore[type-arg]
    """Runs in its own Flask application context, and so with its own database session."""

    flask_app: Flask

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with self.flask_app.app_context():
            return self.run(*args, **kwargs)


celery_app = Celery("leadlight", task_cls=AppContextTask)


def configure_celery(app: Flask, settings: Settings) -> None:
    AppContextTask.flask_app = app
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, INGESTION_QUEUE)],
        task_routes={"leadlight.ingestion.*": {"queue": INGESTION_QUEUE}},
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Declare a task that Celery beat runs once per `interval`."""

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        task = celery_app.task(function)
        seconds = interval.total_seconds()
        celery_app.add_periodic_task(seconds, task.s(), expires=seconds)
        return task

    return register_task


def enqueue_task(task: "Task[..., Any]", *args: str, delay_seconds: float = 0) -> None:
    """Enqueue `task` after a commit. If Redis is down, a periodic task finds the row later."""
    try:
        task.apply_async(args, countdown=delay_seconds)
    except OperationalError:
        logger.warning("Could not enqueue task %s: the broker is unreachable", task.name)


def compute_backoff(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts: 2 s, 4 s, 8 s, up to MAX_BACKOFF."""
    return timedelta(seconds=min(2**attempt_count, MAX_BACKOFF.total_seconds()))

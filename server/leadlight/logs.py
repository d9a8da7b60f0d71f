"""Structured logs: one JSON object per line, with the ID of the request or task."""

import logging
import re
import secrets
import sys
import time
import traceback
from typing import Any

import structlog
from celery import Task, signals
from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars
from structlog.typing import EventDict, WrappedLogger

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
            structlog.processors.TimeStamper(fmt="iso"),
            _describe_exception,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_json_logging(level: str) -> None:
    """Write Leadlight's records from `level`, and libraries' warnings, to standard error."""
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("leadlight").setLevel(level)
    # Celery's record of a failure quotes the exception's message. `_log_task_failure` replaces it.
    logging.getLogger("celery.app.trace").disabled = True
    signals.task_failure.connect(_log_task_failure)
    signals.before_task_publish.connect(_attach_request_id)
    signals.task_prerun.connect(_bind_task_context)
    signals.setup_logging.connect(_keep_logging_configuration)


def register_request_logging(app: Flask) -> None:
    app.before_request(_bind_request_context)
    app.after_request(_log_request)


def _describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Log the type and stack of each chained exception. Its message can quote a DM or a token."""
    _, error, _ = event.pop("exc_info", (None, None, None))
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        event.setdefault("exceptions", []).append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__
    return event


def _bind_request_context() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if _REQUEST_ID_PATTERN.fullmatch(proxy_id) else secrets.token_hex(8)
    g.request_started_at = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def _log_request(response: Response) -> Response:
    """Log the route's pattern, because a path or a query can hold a token or a search term."""
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
    }
    logger.info("request", extra=fields)
    return response


def _attach_request_id(headers: dict[str, Any], **_signal_arguments: Any) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


def _bind_task_context(task_id: str, task: "Task[..., Any]", **_signal_arguments: Any) -> None:
    clear_contextvars()
    bind_contextvars(task=task.name, task_id=task_id, request_id=task.request.get("request_id"))


def _log_task_failure(exception: BaseException, **_signal_arguments: Any) -> None:
    logger.error("The task raised an exception", exc_info=exception)


def _keep_logging_configuration(**_signal_arguments: Any) -> None:
    """Celery replaces the root logger's handlers unless `setup_logging` has a receiver."""

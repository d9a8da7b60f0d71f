"""API errors. Every error response is `{"error": {"code", "message", "fields"?}}`."""

import logging
from typing import TypeVar

from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseReturnValueType
from flask import Response, make_response
from pydantic import BaseModel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

logger = logging.getLogger(__name__)

Row = TypeVar("Row")

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)

CODES_BY_STATUS = {
    400: "bad_request",
    401: "session_expired",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
}


class ErrorDetail(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


ERROR_JSON_SCHEMA = {
    "type": "object",
    "required": ["error"],
    "properties": {"error": ErrorDetail.model_json_schema()},
}


class ApiError(HTTPError):
    """An error with a stable `code`. `fields` maps a request field to its problem."""

    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message)
        self.code = code
        self.fields = fields


class NotFoundError(ApiError):
    def __init__(self, entity_name: str) -> None:
        super().__init__(404, "not_found", f"{entity_name} does not exist in this workspace")


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str, code: str = "validation_failed") -> None:
        super().__init__(422, code, f"{field}: {message}", {field: message})


def require_found(row: Row | None, entity_name: str) -> Row:
    if row is None:
        raise NotFoundError(entity_name)
    return row


def _describe_error(error: HTTPError) -> ErrorDetail:
    if isinstance(error, ApiError):
        return ErrorDetail(code=error.code, message=str(error.message), fields=error.fields)
    if error.status_code == 422:
        # APIFlask reports {location: {field: [message, ...]}}.
        messages_by_location: dict[str, dict[str, list[str]]] = dict(error.detail or {})
        fields = {
            field: messages[0].removeprefix("Value error, ")
            for messages_by_field in messages_by_location.values()
            for field, messages in messages_by_field.items()
        }
        message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
        return ErrorDetail(code="validation_failed", message=message, fields=fields)
    code = CODES_BY_STATUS.get(error.status_code, "server_error")
    return ErrorDetail(code=code, message=str(error.message))


def render_error(error: HTTPError) -> ResponseReturnValueType:
    body = {"error": _describe_error(error).model_dump(exclude_none=True)}
    return body, error.status_code, error.headers


def report_database_outage(error: Exception) -> ApiError:
    """Log `error` and return its response. The lines after the first can quote SQL or a row."""
    logger.error("The database is unavailable: %s", str(error).partition("\n")[0])
    outage = ApiError(503, "service_unavailable", "The database is unavailable; retry shortly")
    outage.headers = {"Retry-After": "5"}
    return outage


def _render_database_outage(error: Exception) -> Response:
    return make_response(render_error(report_database_outage(error)))


def register_error_handling(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ERROR_JSON_SCHEMA
    app.config["VALIDATION_ERROR_SCHEMA"] = ERROR_JSON_SCHEMA
    app.error_processor(render_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, _render_database_outage)

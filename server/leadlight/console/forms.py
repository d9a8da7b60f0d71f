"""HTML forms, validated by the same pydantic schemas as the API."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any, Generic, TypeVar

from flask import flash, render_template, request
from flask.typing import ResponseReturnValue
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from leadlight.console.error_pages import MESSAGES_BY_CODE
from leadlight.database import db
from leadlight.errors import ApiError
from leadlight.schemas import RequestSchema

Schema = TypeVar("Schema", bound=RequestSchema)

_PLATFORM_NAMES = {
    "iPhone": "an iPhone",
    "iPad": "an iPad",
    "Android": "an Android device",
    "Macintosh": "a Mac",
    "Windows": "a Windows PC",
}


class Form(Generic[Schema]):
    """The values and errors of one form. Field names are the schema's attribute names."""

    def __init__(
        self, schema: type[Schema], initial_values: Mapping[str, Any] | None = None
    ) -> None:
        self.schema = schema
        self.values: Mapping[str, Any] = initial_values or {}
        self.field_errors: dict[str, str] = {}
        self.error: str | None = None
        self.status_code = 200

    def parse_submission(self) -> Schema | None:
        """Return the posted data, or None if the request is a GET or the data is invalid."""
        if request.method != "POST":
            return None
        # A browser submits a line break as CRLF, but counts it as one character.
        self.values = {
            name: request.form.get(name, "").replace("\r\n", "\n")
            for name in self.schema.model_fields
        }
        try:
            return self.schema.model_validate(self.values)
        except ValidationError as error:
            self.field_errors = {str(item["loc"][0]): _describe(item) for item in error.errors()}
            if "credential" in self.field_errors:
                self.error = MESSAGES_BY_CODE["passkey_rejected"]
            self.status_code = 422
            return None

    @contextmanager
    def capture_errors(self) -> Iterator[None]:
        """Show a service's refusal on the form, and roll its transaction back."""
        try:
            yield
        except ApiError as error:
            if error.fields:
                self.field_errors = {
                    name: _to_sentence(text) for name, text in error.fields.items()
                }
            elif error.code in MESSAGES_BY_CODE:
                self.error = MESSAGES_BY_CODE[error.code]
            else:
                raise
            db.session.rollback()
            self.status_code = error.status_code

    def render_page(self, template_name: str, **context: Any) -> ResponseReturnValue:
        return render_template(template_name, form=self, **context), self.status_code


@contextmanager
def flash_errors() -> Iterator[None]:
    """Show a service's refusal on the next page, for an action that has no form to return to."""
    try:
        yield
    except ApiError as error:
        if error.code not in MESSAGES_BY_CODE:
            raise
        db.session.rollback()
        flash(MESSAGES_BY_CODE[error.code], "danger")


def get_passkey_name() -> str:
    user_agent = request.user_agent.string
    names = (name for marker, name in _PLATFORM_NAMES.items() if marker in user_agent)
    return f"Created on {next(names, 'a computer')}"


def _describe(details: ErrorDetails) -> str:
    limits = details.get("ctx", {})
    if not str(details["input"]).strip():
        return "Fill this in."
    if details["type"] == "string_too_short":
        return f"Use at least {limits['min_length']} characters."
    if details["type"] == "string_too_long":
        return f"Use at most {limits['max_length']:,} characters."
    return _to_sentence(details["msg"].removeprefix("Value error, "))


def _to_sentence(problem: str) -> str:
    """Turn the API's "must be a link" into "This must be a link.", and keep a whole sentence."""
    return problem if problem[0].isupper() else f"This {problem}."

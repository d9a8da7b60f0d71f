from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, HttpUrl, TypeAdapter, ValidationError

from leadlight.automations.keywords import fold_keyword
from leadlight.automations.models import DEFAULT_REMINDER_MESSAGE
from leadlight.inbox.schemas import MessageText
from leadlight.schemas import RequestSchema, ResponseSchema, limit_text
from leadlight.text import collapse_whitespace

KEYWORD_MAX_LENGTH = 40
FREEBIE_TITLE_MAX_LENGTH = 100
FREEBIE_URL_MAX_LENGTH = 2000

_HTTP_URL = TypeAdapter(HttpUrl)


def _validate_keyword(keyword: str) -> str:
    if not fold_keyword(keyword):
        raise ValueError("must contain a letter, a number or an emoji")
    return collapse_whitespace(keyword)


def _normalize_http_url(url: str) -> str:
    try:
        return str(_HTTP_URL.validate_python(url))
    except ValidationError:
        raise ValueError("must be a link that starts with https:// or http://") from None


class AutomationRequest(RequestSchema):
    keyword: Annotated[str, limit_text(KEYWORD_MAX_LENGTH), AfterValidator(_validate_keyword)]
    opening_message: MessageText
    reminder_message: MessageText = DEFAULT_REMINDER_MESSAGE
    follow_up_message: MessageText
    freebie_title: Annotated[
        str, limit_text(FREEBIE_TITLE_MAX_LENGTH), AfterValidator(collapse_whitespace)
    ]
    freebie_url: Annotated[
        str, limit_text(FREEBIE_URL_MAX_LENGTH), AfterValidator(_normalize_http_url)
    ]


class AutomationSummary(ResponseSchema):
    """An automation with the counts of its DMs, and of the contacts at each step."""

    id: UUID
    keyword: str
    freebie_title: str
    is_active: bool
    created_at: datetime
    sent_count: int
    queued_count: int
    failed_count: int
    started_count: int
    email_count: int
    opened_count: int

"""Field types that turn Instagram's JSON values into values that PostgreSQL can store."""

import re
from typing import Annotated

from pydantic import BeforeValidator, Field

LONE_SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")
HTTPS_URL_PATTERN = re.compile(r"https://[!-~]{1,4096}")


def sanitize_text(value: object) -> object:
    """Remove NUL characters from a string and replace its lone surrogates with U+FFFD."""
    if not isinstance(value, str):
        return value
    return LONE_SURROGATE_PATTERN.sub("\ufffd", value.replace("\x00", ""))


def stringify_integer(value: object) -> object:
    """Instagram sends some IDs as JSON numbers."""
    return str(value) if type(value) is int else value


def discard_non_https_url(value: object) -> str | None:
    return value if isinstance(value, str) and HTTPS_URL_PATTERN.fullmatch(value) else None


Text = Annotated[str, BeforeValidator(sanitize_text)]
HttpsUrl = Annotated[str | None, BeforeValidator(discard_non_https_url)]
# The ID of an account, user, comment or media item. The pattern is safe in a URL path.
ObjectId = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$"), BeforeValidator(stringify_integer)
]
# The ID of a message or conversation, typically about 170 characters of base64.
OpaqueId = Annotated[str, Field(pattern=r"^[!-~]{1,512}$"), BeforeValidator(stringify_integer)]

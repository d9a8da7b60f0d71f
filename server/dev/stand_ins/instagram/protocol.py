"""The Graph API's conventions for tokens, errors, times and paging."""

from collections.abc import Sequence
from datetime import UTC, datetime
from enum import Enum

from flask import request

from dev.instagram_payloads import JsonObject

TOKEN_PREFIX = "token-"
DEFAULT_PAGE_SIZE = 25


class ErrorKind(Enum):
    """Each value is `(HTTP status, code, subcode, message)`."""

    WINDOW_CLOSED = (400, 10, 2534022, "This message is sent outside of allowed window.")
    TOKEN_EXPIRED = (401, 190, 463, "Error validating access token: Session has expired.")
    ACCESS_DENIED = (403, 200, 2534041, "The account owner has disabled access to messages.")
    CONTACT_UNAVAILABLE = (400, 551, 1545041, "This person isn't available right now.")
    USER_NOT_FOUND = (400, 100, 2534014, "The requested user cannot be found.")
    NO_CONSENT = (400, 230, None, "User consent is required to access user profile.")
    ALREADY_ANSWERED = (400, 10900, None, "Activity already replied to.")
    INVALID_PARAMETER = (400, 100, None, "Invalid parameter.")
    MEDIA_TOO_OLD = (400, 100, 2108006, "Media was posted before the account's conversion.")
    RATE_LIMITED = (400, 613, 2534040, "Calls to this API have exceeded the rate limit.")
    SERVER_ERROR = (500, 1, None, "An unknown error has occurred.")


class GraphError(Exception):
    def __init__(self, kind: ErrorKind) -> None:
        super().__init__(kind.name)
        self.kind = kind


def render_graph_error(error: GraphError) -> tuple[JsonObject, int]:
    status_code, code, subcode, message = error.kind.value
    detail = {"message": message, "type": "IGApiException", "code": code, "fbtrace_id": "AStandIn"}
    if subcode:
        detail["error_subcode"] = subcode
    return {"error": detail}, status_code


def authenticate_account(token_prefix: str = TOKEN_PREFIX) -> str:
    """Return the ID of the account that the request's access token belongs to."""
    header_token = request.authorization.token if request.authorization else None
    token = header_token or request.args.get("access_token", "")
    if not token.startswith(token_prefix):
        raise GraphError(ErrorKind.TOKEN_EXPIRED)
    return token.removeprefix(token_prefix)


def format_time(moment: datetime) -> str:
    return moment.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S%z")


def build_page(items: Sequence[JsonObject]) -> JsonObject:
    start_index = request.args.get("after", 0, type=int)
    end_index = start_index + request.args.get("limit", DEFAULT_PAGE_SIZE, type=int)
    paging: JsonObject = {"cursors": {"before": str(start_index), "after": str(end_index)}}
    if end_index < len(items):
        paging["next"] = f"{request.base_url}?after={end_index}"
    return {"data": items[start_index:end_index], "paging": paging}

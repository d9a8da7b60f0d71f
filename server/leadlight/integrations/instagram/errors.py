"""Failures of an Instagram request, classified by what the caller should do next."""

from http import HTTPStatus


class InstagramError(Exception):
    """The message holds codes only, because Instagram's own error text can quote the token."""

    def __init__(self, message: str, code: int | None = None, subcode: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode


class WindowClosedError(InstagramError):
    """The contact's last message is more than 24 hours old."""


class TokenInvalidError(InstagramError):
    """The access token expired or was revoked. The account must be connected again."""


class AccessDeniedError(InstagramError):
    """A permission is missing, message access is disabled or another app controls the thread."""


class PermanentError(InstagramError):
    """Instagram rejected this request and would reject it again."""


class RateLimitedError(InstagramError):
    """The request had no effect. Retry with backoff."""


class ConnectionFailedError(InstagramError):
    """No connection was made, so nothing was sent. Retry with backoff."""


class UnknownOutcomeError(InstagramError):
    """The request may have taken effect. Never repeat a send automatically."""


ERROR_CLASS_BY_SUBCODE: dict[int | None, type[InstagramError]] = {
    2534022: WindowClosedError,
    2018278: WindowClosedError,
    2534041: AccessDeniedError,  # The owner disabled message access.
    2534037: AccessDeniedError,  # Another app controls the thread.
    1545041: PermanentError,  # The contact is unavailable; arrives with code 200.
    2018108: PermanentError,  # The contact is unavailable; arrives with code 10.
    2534023: PermanentError,  # The comment already has a private reply; arrives with HTTP 500.
}

ERROR_CLASS_BY_CODE: dict[int | None, type[InstagramError]] = {
    1: UnknownOutcomeError,
    2: UnknownOutcomeError,
    4: RateLimitedError,
    17: RateLimitedError,
    613: RateLimitedError,
    80002: RateLimitedError,
    10: AccessDeniedError,
    200: AccessDeniedError,
    190: TokenInvalidError,
    100: PermanentError,
    230: PermanentError,  # The user has not consented to a profile request.
    551: PermanentError,
    9010: PermanentError,
    10900: PermanentError,
}


def classify_error(status_code: int, code: int | None, subcode: int | None) -> type[InstagramError]:
    """Classify by `subcode`, then by `code`. `status_code` decides only if both are unknown."""
    if error_class := ERROR_CLASS_BY_SUBCODE.get(subcode) or ERROR_CLASS_BY_CODE.get(code):
        return error_class
    if status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return RateLimitedError
    if HTTPStatus.BAD_REQUEST <= status_code < HTTPStatus.INTERNAL_SERVER_ERROR:
        return PermanentError
    return UnknownOutcomeError

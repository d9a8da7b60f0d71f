import pytest

from leadlight.integrations.instagram.errors import (
    AccessDeniedError,
    PermanentError,
    RateLimitedError,
    TokenInvalidError,
    UnknownOutcomeError,
    WindowClosedError,
    classify_error,
)


@pytest.mark.parametrize(
    ("status_code", "code", "subcode", "expected_class"),
    [
        (400, 10, 2018278, WindowClosedError),
        (400, 190, 460, TokenInvalidError),
        (400, 10, 2018108, PermanentError),
        (400, 200, 1545041, PermanentError),
        (500, -1, 2534023, PermanentError),
        (500, 230, None, PermanentError),
        (400, 100, 2534037, AccessDeniedError),
        (403, 4, None, RateLimitedError),
        (400, 80002, None, RateLimitedError),
        (429, None, None, RateLimitedError),
        (400, 2, None, UnknownOutcomeError),
        (502, None, None, UnknownOutcomeError),
        (400, 987654, None, PermanentError),
    ],
)
def test_classifies_error(status_code, code, subcode, expected_class):
    assert classify_error(status_code, code, subcode) is expected_class

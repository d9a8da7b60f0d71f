"""Finding an email address in a DM."""

import unicodedata

import regex

from leadlight.automations.keywords import WORD_CHARACTER
from leadlight.text import normalize_email

# Instagram's limit for a DM. It bounds the pattern's backtracking.
MAX_SCANNED_LENGTH = 1000

_ATOM = rf"[{WORD_CHARACTER}\p{{M}}\p{{Cf}}_%+\-]++"
_LABEL = rf"[{WORD_CHARACTER}\p{{M}}\p{{Cf}}\-]++"
_MAIL_PROVIDERS = "gmail|googlemail|hotmail|outlook|yahoo|icloud|aol|protonmail"
# Phone keyboards insert spaces around "@". A space only before it usually starts a mention, as in
# "follow @sam.bakes", so that form needs a well-known provider.
_ADDRESS = regex.compile(
    rf"""
    {_ATOM}(?:[.'’]{_ATOM})*+
    (?:@[ ]?|[ ]@[ ]|[ ]@(?=(?:{_MAIL_PROVIDERS})\.))
    (?:{_LABEL}\.)+[{WORD_CHARACTER}--\p{{N}}]{{2,}}
    """,
    regex.VERBOSE | regex.VERSION1 | regex.IGNORECASE,
)


def find_email_address(text: str) -> str | None:
    """Return the first valid address in `text`, normalised."""
    for candidate in _ADDRESS.findall(_prepare_text(text)):
        try:
            return normalize_email(candidate.replace(" ", "").replace("’", "'"))
        except ValueError:
            continue
    return None


def remove_email_addresses(text: str) -> str:
    if "@" not in unicodedata.normalize("NFKC", text):
        return text
    return _ADDRESS.sub(" ", _prepare_text(text))


def _prepare_text(text: str) -> str:
    return unicodedata.normalize("NFKC", text[:MAX_SCANNED_LENGTH])

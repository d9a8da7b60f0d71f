"""Normalisation of text that people type."""

import unicodedata

import regex
from email_validator import validate_email

# Marks on Latin, Greek, Arabic and Hebrew letters are optional in everyday typing. In other
# scripts a mark makes a different letter (й, が), so it stays.
_OPTIONAL_MARKS = regex.compile(r"(?<=[\p{Latin}\p{Greek}\p{Arabic}\p{Hebrew}])\p{Mn}+")
_INVISIBLE_CHARACTERS = regex.compile(r"\p{Default_Ignorable_Code_Point}")
# Pasted text brings these along. Joiners and variation selectors stay, as they shape what is seen.
_STRAY_FORMAT_CHARACTERS = regex.compile(r"[\p{Bidi_Control}\u00ad\u200b\u2060\ufeff]")
_LETTERS_WITHOUT_DECOMPOSITION = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe", "ё": "е", "’": "'"}
)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_label(text: str) -> str:
    """Return a one-line name without extra whitespace or stray invisible characters."""
    return collapse_whitespace(_STRAY_FORMAT_CHARACTERS.sub("", text))


def normalize_tag(text: str) -> str:
    """Lower-case, because a tag is displayed and case folding would turn "größe" into "grösse"."""
    return normalize_label(unicodedata.normalize("NFKC", text).lower())


def fold_case(text: str) -> str:
    """Return a comparison key that ignores case, compatibility forms and extra whitespace."""
    return collapse_whitespace(unicodedata.normalize("NFKC", text).casefold())


def fold_text(text: str) -> str:
    """Return `fold_case(text)` without accents and invisible characters."""
    decomposed = unicodedata.normalize("NFD", _INVISIBLE_CHARACTERS.sub("", fold_case(text)))
    without_marks = unicodedata.normalize("NFC", _OPTIONAL_MARKS.sub("", decomposed))
    return without_marks.translate(_LETTERS_WITHOUT_DECOMPOSITION)


def normalize_email(email: str) -> str:
    """Return the lower-case address. Raises ValueError if `email` is not a valid address."""
    cleaned = _INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", email)).strip()
    return validate_email(cleaned, check_deliverability=False).normalized.lower()

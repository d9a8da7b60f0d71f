"""Whole-word keyword matching in any script."""

import regex

from leadlight.text import fold_text

# These scripts put no spaces around words, and Korean attaches particles to them. Each of their
# letters is a token, so a keyword matches anywhere in a sentence.
_UNSPACED_LETTER = (
    r"[\p{L}&&[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}"
    r"\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)
WORD_CHARACTER = rf"[[\p{{L}}\p{{N}}]--{_UNSPACED_LETTER}]"
_TOKEN = regex.compile(
    rf"""
    \p{{Regional_Indicator}}{{2}}
    | \p{{Extended_Pictographic}}
    | {_UNSPACED_LETTER}\p{{M}}*
    | (?:{WORD_CHARACTER}\p{{M}}*)+
    """,
    regex.VERBOSE | regex.VERSION1,
)
# Compatibility normalisation would turn these symbols into letters and attach them to a word.
_LETTERLIKE_SYMBOLS = regex.compile("[™℠ℹⓂ]")
# A handle of several words. "@guide" alone is not one, so it still counts as the keyword.
_COMPOUND_MENTION = regex.compile(r"(?<!\w)@_*+[A-Za-z0-9]++(?:[._]++[A-Za-z0-9]++)+")


def remove_mentions(text: str) -> str:
    """Tagging @rye.guide is not a request for GUIDE."""
    return _COMPOUND_MENTION.sub(" ", text)


def fold_keyword(text: str) -> str:
    """Return the words and emoji of `text`, folded and separated by single spaces."""
    return " ".join(_TOKEN.findall(fold_text(_LETTERLIKE_SYMBOLS.sub(" ", text))))


def contains_keyword(folded_text: str, folded_keyword: str) -> bool:
    return f" {folded_keyword} " in f" {folded_text} "

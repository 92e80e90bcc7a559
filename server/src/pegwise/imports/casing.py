"""Readable letter case for names and addresses that arrive in capitals or in lower case."""

import re
from functools import lru_cache

ABBREVIATION_PATTERN = re.compile(
    r"v?v?sop|xo|ipa|ig[tp]|docg?|aoc|ub|uk|usa|cbe|ecr|omr|[ivx]+|[b-df-hj-np-tv-xz]{2,}"
)
# These have no vowel, or look like a Roman numeral, and are words all the same.
SHORT_WORDS = {"dr", "mr", "mrs", "rd", "st", "mc", "ltd", "pvt"}
MINOR_WORDS = {"and", "of", "the", "de", "di", "du", "del", "by", "in", "on", "for", "ml"}
ORDINAL_SUFFIXES = {"st", "nd", "rd", "th"}


def format_word(match: re.Match[str]) -> str:
    word = match.group()
    lower_word = word.lower()
    preceding_text = match.string[: match.start()]
    if re.search(r"\w['’`]$", preceding_text) and lower_word in {"s", "t"}:
        return lower_word
    if preceding_text[-1:].isdigit() and lower_word in ORDINAL_SUFFIXES:
        return lower_word
    if preceding_text.endswith(" ") and lower_word in MINOR_WORDS:
        return lower_word
    if lower_word not in SHORT_WORDS and ABBREVIATION_PATTERN.fullmatch(lower_word):
        return word.upper()
    if lower_word.startswith("mc"):
        return f"Mc{word[2:].capitalize()}"
    has_own_casing = word[1:] not in (word[1:].lower(), word[1:].upper())
    return word if has_own_casing else word.capitalize()


# The sizes of one drink are usually neighbouring rows.
@lru_cache(maxsize=64)
def format_name(text: str) -> str:
    """Return "McDowell's No.1 XO Brandy" for "MCDOWELL'S NO.1 XO BRANDY"."""
    return re.sub(r"[^\W\d_]+", format_word, re.sub(r"(?<=\w)\(", " (", text))


def format_address(text: str) -> str:
    parts = (part.strip(" .") for part in text.split(","))
    return format_name(", ".join(filter(None, parts)))

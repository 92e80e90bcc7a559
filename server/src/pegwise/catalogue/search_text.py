"""The one normal form of drink names and search queries."""

import re

from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return `text` without case, accents and punctuation, with letters split from digits."""
    ascii_text = re.sub(r"['`]n['`]?\s", " and ", anyascii(text).lower())
    ascii_text = re.sub(r"['`]", "", ascii_text).replace("&", " and ")
    words = re.findall(r"[a-z]+|[0-9]+", ascii_text)
    return " ".join("and" if word == "n" else word for word in words)

"""The reading of a search query as name text, a genre and a size."""

import re
from typing import NamedTuple

from pegwise.catalogue.models import Genre
from pegwise.catalogue.search_text import normalize_search_text

GENRE_SPELLINGS = {
    Genre.WHISKY: ("whisky", "whiskey", "whiskies", "whiskeys", "wisky", "wiskey", "viski"),
    Genre.BEER: ("beer", "beers"),
    Genre.RUM: ("rum", "rums"),
    Genre.VODKA: ("vodka", "vodkas", "wodka", "vodca", "votka"),
    Genre.GIN: ("gin", "gins"),
    Genre.WINE: ("wine", "wines"),
    Genre.BRANDY: ("brandy", "brandies", "brandi"),
}
GENRE_BY_WORD = {word: genre for genre, words in GENRE_SPELLINGS.items() for word in words}

# A number without a unit is a size only if bottles come in it, so "100 pipers" stays a name.
BOTTLE_VOLUMES_ML = (60, 90, 180, 200, 275, 300, 325, 330, 350, 355, 375, 500, 650, 700, 750, 1000)
VOLUME_ML_BY_WORD = {str(volume): volume for volume in BOTTLE_VOLUMES_ML} | {
    "quarter": 180,
    "half": 375,
    "full": 750,
}
SIZE_WITH_UNIT = re.compile(
    r"(?<![0-9.])(?P<amount>[0-9]{1,5}(?:\.[0-9]{1,3})?)\s*"
    r"(?P<unit>ml|l|lt|ltrs?|litres?|liters?)\b",
    re.IGNORECASE,
)


class SearchTerms(NamedTuple):
    # Normalized, without the genre word and the size.
    text: str
    genre: Genre | None = None
    volume_ml: int | None = None
    # A size without a unit, which may instead be part of a name, as in "Quarter Cask".
    size_word: str | None = None


def parse_search_terms(query: str) -> SearchTerms:
    volume_ml = size_word = None
    if size := SIZE_WITH_UNIT.search(query):
        volume_ml = round(float(size["amount"]) * (1 if size["unit"].lower() == "ml" else 1000))
    words = normalize_search_text(SIZE_WITH_UNIT.sub(" ", query)).split()
    if volume_ml is None:
        size_word = next((word for word in reversed(words) if word in VOLUME_ML_BY_WORD), None)
        volume_ml = VOLUME_ML_BY_WORD[size_word] if size_word else None
    genre_word = next((word for word in reversed(words) if word in GENRE_BY_WORD), None)
    return SearchTerms(
        text=" ".join(word for word in words if word not in (genre_word, size_word)),
        genre=GENRE_BY_WORD[genre_word] if genre_word else None,
        volume_ml=volume_ml,
        size_word=size_word,
    )

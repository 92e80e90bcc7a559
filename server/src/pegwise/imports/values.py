"""Prices, volumes, flags and genres as people write them in a cell."""

import re
from decimal import Decimal
from functools import lru_cache

from pegwise.catalogue.models import Genre
from pegwise.catalogue.search_text import normalize_search_text
from pegwise.core.schemas import MAX_AMOUNT_PAISE
from pegwise.imports.errors import RejectionReason, RowError
from pegwise.products.schemas import MAX_VOLUME_ML, MIN_VOLUME_ML

# Plain, or grouped in the Western (120,000) or the Indian way (1,20,000).
INTEGER = r"(?:[0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{3}){1,3}|[0-9]{1,2}(?:,[0-9]{2}){1,3},[0-9]{3})"
CURRENCY = r"(?:₹|rs\.?|inr|rupees)"
# A Windows code page has no "₹", so Excel saves it as "?".
PRICE_PATTERN = re.compile(
    rf"(?:{CURRENCY}|\?)? ?(?P<number>{INTEGER}(?:\.[0-9]{{1,2}}0{{0,6}})?)"
    rf" ?(?:/[-=]?)? ?{CURRENCY}?",
    re.IGNORECASE,
)
# "1.040" and "1040,50" mean different amounts under different conventions.
AMBIGUOUS_PRICE_PATTERN = re.compile(r"\D*([0-9]{1,3}\.[0-9]{3}|[0-9.]+,[0-9]{1,2})\D*")
VOLUME_NUMBER = rf"(?P<number>{INTEGER}(?:\.[0-9]{{1,3}})?)"
VOLUME_UNIT = r"(?P<unit>ml|cl|l|lt|ltrs?|lit(?:re|er)s?)\.?"
VOLUME_PATTERN = re.compile(rf"{VOLUME_NUMBER} ?(?:{VOLUME_UNIT})?", re.IGNORECASE)
NAME_VOLUME_PATTERN = re.compile(rf"[ (,-]+{VOLUME_NUMBER} ?{VOLUME_UNIT}\)?$", re.IGNORECASE)
UNIT_MILLILITRES = {"m": 1, "c": 10, "l": 1000}

TRUE_WORDS = {"yes", "y", "true", "in stock", "available"}
FALSE_WORDS = {"no", "n", "false", "out of stock", "unavailable", "sold out", "nil"}

# The first match wins, so that "Scotch Ale" is a beer and "Grape Wine Brandy" is a brandy.
GENRE_PATTERNS = {
    Genre.OTHER: r"others?|liqueurs?|tequila",
    Genre.BEER: r"beers?|lager|ale|stout|pils|pilse?ner|ipa",
    Genre.WHISKY: r"whiske?y|whiskies|scotch|bourbon|single malt",
    Genre.BRANDY: r"brandy|brandies|cognac",
    Genre.RUM: r"rums?",
    Genre.VODKA: r"vodkas?",
    Genre.GIN: r"gins?",
    Genre.WINE: (
        r"wines?|champagne|prosecco|brut|cabernet|sauvignon|merlot|shiraz|syrah|chardonnay|pinot"
        r"|malbec|chenin|riesling|zinfandel|tempranillo|moscato|chianti"
    ),
}


def parse_price(text: str) -> int:
    """Return the paise of a rupee amount such as "Rs. 1,040/-" or "₹1,20,000.00"."""
    if not text:
        raise RowError(RejectionReason.PRICE_MISSING, "the price is empty")
    if AMBIGUOUS_PRICE_PATTERN.fullmatch(text[:40]):
        raise RowError(
            RejectionReason.PRICE_AMBIGUOUS,
            f"price {text[:40]!r} has an ambiguous separator; write it like 1040 or 1,040.50",
        )
    match = PRICE_PATTERN.fullmatch(text)
    price_paise = int(Decimal(match["number"].replace(",", "")) * 100) if match else 0
    if not 0 < price_paise <= MAX_AMOUNT_PAISE:
        raise RowError(
            RejectionReason.PRICE_INVALID,
            f"price {text[:40]!r} is not an amount from 0.01 to {MAX_AMOUNT_PAISE // 100} rupees",
        )
    return price_paise


def parse_volume(text: str) -> int:
    """Return the millilitres of "750", "750ML" or "1 L"."""
    if not text:
        raise RowError(RejectionReason.VOLUME_MISSING, "neither a cell nor the name has a volume")
    if match := VOLUME_PATTERN.fullmatch(text):
        multiplier = UNIT_MILLILITRES[(match["unit"] or "ml")[0].lower()]
        volume_ml = Decimal(match["number"].replace(",", "")) * multiplier
        if MIN_VOLUME_ML <= volume_ml <= MAX_VOLUME_ML and volume_ml == int(volume_ml):
            return int(volume_ml)
    raise RowError(
        RejectionReason.VOLUME_INVALID,
        f"volume {text[:40]!r} is not from {MIN_VOLUME_ML} to {MAX_VOLUME_ML} ml; "
        "write it like 750 ml or 1 L",
    )


def split_volume(name: str) -> tuple[str, str]:
    """Return ("Harbour Rum", "750ml") for "Harbour Rum 750ml"; the volume may be empty."""
    match = NAME_VOLUME_PATTERN.search(name)
    return (name[: match.start()], match["number"] + match["unit"]) if match else (name, "")


def parse_flag(text: str) -> bool | None:
    """Return None for an empty cell. A count above zero is true."""
    if not text:
        return None
    if re.fullmatch(rf"{INTEGER}(\.0+)?", text):
        return float(text.replace(",", "")) > 0
    if text.lower() in TRUE_WORDS | FALSE_WORDS:
        return text.lower() in TRUE_WORDS
    raise RowError(RejectionReason.FLAG_INVALID, f"{text[:40]!r} is not yes, no or a count")


@lru_cache(maxsize=64)
def detect_genre(text: str) -> Genre | None:
    # "Rum cask" names what the cask held before, not the drink.
    words = re.sub(r"\w+ (casks?|barrels?|finish(ed)?)\b", "", normalize_search_text(text))
    for genre, pattern in GENRE_PATTERNS.items():
        if re.search(rf"\b({pattern})\b", words):
            return genre
    return None

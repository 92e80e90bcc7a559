from typing import NamedTuple

from pegwise.catalogue.search_text import normalize_search_text


class ProductKey(NamedTuple):
    """The unique columns of a product: two spellings with one key are one product."""

    compact_name: str
    volume_ml: int


def compute_compact_name(name: str) -> str:
    return normalize_search_text(name).replace(" ", "")


def compute_product_key(name: str, volume_ml: int) -> ProductKey:
    return ProductKey(compute_compact_name(name), volume_ml)

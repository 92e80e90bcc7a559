import pytest

from pegwise.catalogue.models import Genre
from pegwise.search.terms import SearchTerms, parse_search_terms


@pytest.mark.parametrize(
    ("query", "expected_terms"),
    [
        ("oldmonk750", SearchTerms("oldmonk", None, 750, "750")),
        ("Old Monk 750ML", SearchTerms("old monk", None, 750)),
        ("absolut 1.5 litre", SearchTerms("absolut", None, 1500)),
        ("signature quarter", SearchTerms("signature", None, 180, "quarter")),
        ("100 Pipers", SearchTerms("100 pipers")),
        ("Whiskey", SearchTerms("", Genre.WHISKY)),
        ("ginger", SearchTerms("ginger")),
        ("old monk rum 180", SearchTerms("old monk", Genre.RUM, 180, "180")),
    ],
)
def test_query_is_split_into_text_genre_and_size(query, expected_terms):
    assert parse_search_terms(query) == expected_terms

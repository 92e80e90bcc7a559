import pytest

from pegwise.catalogue.models import Genre
from pegwise.search.schemas import SearchPage
from tests.support.assertions import get_refusal
from tests.support.browsing import get_in_chennai, get_names

PRODUCTS = [
    ("Old Monk Deluxe Rum", Genre.RUM, 180),
    ("Old Monk Deluxe Rum", Genre.RUM, 750),
    ("Old Marina", Genre.BRANDY, 750),
    ("Bacardí Limón", Genre.RUM, 750),
    ("Kingfisher Strong", Genre.BEER, 650),
    ("Black & White", Genre.WHISKY, 750),
    ("Black Dog", Genre.WHISKY, 750),
    ("McDowell's No.1", Genre.WHISKY, 750),
    ("Laphroaig Quarter Cask", Genre.WHISKY, 700),
    ("Monkey 47", Genre.GIN, 500),
]


@pytest.fixture
async def search(client, factory):
    store = await factory.create_store()
    for name, genre, volume_ml in PRODUCTS:
        product = await factory.create_product(name, genre=genre, volume_ml=volume_ml)
        await factory.create_stock_item(store, product)
    customer = await factory.create_customer()
    return lambda q="", **parameters: get_in_chennai(client, customer, "/search", q=q, **parameters)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("oldmonk", "Old Monk Deluxe Rum"),
        ("old mnok", "Old Monk Deluxe Rum"),
        ("kingfishr", "Kingfisher Strong"),
        ("king fisher", "Kingfisher Strong"),
        ("black n white", "Black & White"),
        ("BACARDI LIMON", "Bacardí Limón"),
        ("mc dowells no1", "McDowell's No.1"),
        ("quarter cask", "Laphroaig Quarter Cask"),
        ("ki", "Kingfisher Strong"),
    ],
)
async def test_drink_is_found_first(search, query, expected_name):
    page = await search(query)

    assert (get_names(page)[0], page["closeMatches"]) == (expected_name, False)


async def test_age_statement_ranks_first(search, factory):
    store = await factory.create_store()
    for age in (12, 18):
        product = await factory.create_product(f"Chivas Regal Aged {age} Years")
        await factory.create_stock_item(store, product)

    assert get_names(await search("chivas 18"))[0] == "Chivas Regal Aged 18 Years"


async def test_page_has_exactly_the_declared_fields(search):
    page = await search("old monk rum 750")

    assert page == SearchPage.model_validate(page).model_dump(mode="json")


async def test_size_in_the_query_is_a_filter(search):
    page = await search("old monk 750")

    assert [(item["name"], item["volumeMl"]) for item in page["items"]] == [
        ("Old Monk Deluxe Rum", 750)
    ]


async def test_other_sizes_are_close_matches(search):
    page = await search("kingfisher 330 ml")

    assert (get_names(page), page["closeMatches"]) == (["Kingfisher Strong"], True)


async def test_genre_word_is_the_genre_filter(search):
    page = await search("whiskey")

    assert (page["genre"], page["total"]) == ("whisky", 4)


async def test_genre_parameter_takes_precedence_over_a_genre_word(search):
    assert get_names(await search("rum", genre="beer")) == ["Kingfisher Strong"]


async def test_wrong_genre_word_gives_close_matches(search):
    page = await search("kingfisher whisky")

    assert (get_names(page), page["genre"]) == (["Kingfisher Strong"], None)
    assert page["closeMatches"]


async def test_genre_parameter_is_never_relaxed(search):
    assert get_names(await search("kingfisher", genre="whisky")) == []


async def test_weak_match_is_labelled_as_close(search):
    page = await search("kinfsher")

    assert (get_names(page), page["closeMatches"]) == (["Kingfisher Strong"], True)


@pytest.mark.parametrize("query", ["zzyzx", "%zz_", "'; zzz --", "99999 ltr"])
async def test_unknown_drink_finds_nothing(search, query):
    assert (await search(query))["items"] == []


async def test_count_and_lowest_price_cover_in_stock_items_of_the_area(search, factory):
    product = await factory.create_product("Hercules")
    for area_id, price_paise, in_stock in [
        ("chennai", 700, True),
        ("chennai", 600, True),
        ("chennai", 500, False),
        ("goa", 400, True),
    ]:
        store = await factory.create_store(area_id=area_id)
        await factory.create_stock_item(store, product, price_paise, in_stock)

    [item] = (await search("hercules"))["items"]

    assert (item["storeCount"], item["lowestPricePaise"]) == (2, 600)


async def test_drink_that_the_area_lacks_is_not_found(search):
    assert (await search("old monk", areaId="goa"))["items"] == []


async def test_pages_continue_the_same_order(search):
    first_page = await search(limit=5)
    last_page = await search(limit=5, cursor=first_page["nextCursor"])

    assert first_page["items"] + last_page["items"] == (await search())["items"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["a\x00b", "a" * 101])
async def test_bad_query_is_refused(client, factory, query):
    customer = await factory.create_customer()

    response = await client.get(
        "/search", params={"areaId": "chennai", "q": query}, headers=customer.headers
    )

    assert get_refusal(response) == (422, "invalid_request")

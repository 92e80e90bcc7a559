import pytest

from pegwise.audit.models import AuditEntry
from pegwise.catalogue.models import Product
from pegwise.stores.models import Store
from tests.support.assertions import get_refusal

BODY = {"name": "Lighthouse Gin", "genre": "gin", "volumeMl": 750}


@pytest.fixture
async def admin_client(client, factory):
    client.headers.update((await factory.create_admin()).headers)
    return client


async def test_added_product_is_found_by_search(admin_client, factory):
    await factory.create_product("Harbour Rum")
    created = (await admin_client.post("/admin/products", json=BODY)).json()

    response = await admin_client.get("/admin/products", params={"q": "light house"})

    assert response.json()["items"] == [created]


async def test_another_spelling_of_a_product_is_refused(admin_client, factory):
    await factory.create_product("LIGHT-HOUSE GIN")

    response = await admin_client.post("/admin/products", json=BODY)

    assert get_refusal(response) == (409, "product_exists")


async def test_name_without_a_letter_is_refused(admin_client):
    response = await admin_client.post("/admin/products", json=BODY | {"name": "--"})

    assert get_refusal(response) == (422, "invalid_request")


async def test_name_that_ends_with_a_size_is_refused(admin_client):
    response = await admin_client.post("/admin/products", json=BODY | {"name": "Kite Gin 750ml"})

    assert get_refusal(response) == (422, "product_name_has_size")


async def test_renaming_updates_the_search_name(admin_client, factory):
    product = await factory.create_product()

    await admin_client.put(f"/admin/products/{product.id}", json=BODY)

    assert [row.search_name for row in await factory.load_rows(Product)] == ["lighthouse gin"]


async def test_edit_invalidates_only_the_catalogues_that_list_the_product(admin_client, factory):
    product = await factory.create_product()
    listing_store, other_store = await factory.create_store(), await factory.create_store()
    await factory.create_stock_item(listing_store, product)

    await admin_client.put(f"/admin/products/{product.id}", json=BODY)

    versions = {store.id: store.catalogue_version for store in await factory.load_rows(Store)}
    assert versions == {listing_store.id: 1, other_store.id: 0}


async def test_adding_and_editing_are_audited(admin_client, factory):
    created = (await admin_client.post("/admin/products", json=BODY)).json()

    await admin_client.put(f"/admin/products/{created['id']}", json=BODY | {"volumeMl": 700})

    actions = {entry.action for entry in await factory.load_rows(AuditEntry)}
    assert actions == {"product.create", "product.update"}

from datetime import date
from uuid import uuid4

import pytest

from pegwise.areas.models import Area
from tests.support.assertions import get_refusal

AREA_ROUTES = [
    "GET /stores",
    "GET /store-pins",
    "GET /search",
    "GET /products/{product_id}",
    "GET /products/{product_id}/stores",
    "GET /saved/products",
    "POST /cart/comparison",
]
STORE_ROUTES = [
    "GET /stores/{store_id}",
    "GET /stores/{store_id}/catalogue",
    "PUT /saved/stores/{store_id}",
]


@pytest.fixture
async def store(factory):
    return await factory.create_store(area_id="chandigarh")


@pytest.fixture
async def send_request(client, factory, store):
    product = await factory.create_product()
    await factory.create_stock_item(store, product)

    def send(route, headers, area_id="chandigarh", store_id=store.id, product_id=product.id):
        method, path = route.format(store_id=store_id, product_id=product_id).split()
        cart = {"areaId": area_id, "items": [{"productId": str(product_id), "qty": 1}]}
        body = cart if method == "POST" else None
        return client.request(method, path, params={"areaId": area_id}, json=body, headers=headers)

    return send


@pytest.mark.parametrize("route", AREA_ROUTES + STORE_ROUTES)
async def test_route_needs_sign_in(send_request, route):
    assert get_refusal(await send_request(route, {})) == (401, "unauthenticated")


@pytest.mark.parametrize("route", AREA_ROUTES + STORE_ROUTES)
async def test_23_year_old_is_refused_in_chandigarh(send_request, factory, route):
    customer = await factory.create_customer(dob=date(2003, 6, 1))

    assert get_refusal(await send_request(route, customer.headers)) == (403, "under_age")


@pytest.mark.parametrize("route", AREA_ROUTES + STORE_ROUTES)
async def test_response_never_has_the_qr_token(send_request, factory, store, route):
    response = await send_request(route, (await factory.create_customer()).headers)

    assert response.is_success
    assert store.qr_token not in response.text


@pytest.mark.parametrize("route", AREA_ROUTES)
async def test_inactive_area_cannot_be_browsed(send_request, factory, route):
    customer = await factory.create_customer()
    await factory.update_row(Area, "chandigarh", active=False)

    assert get_refusal(await send_request(route, customer.headers)) == (409, "area_inactive")


async def test_store_of_an_inactive_area_stays_readable(send_request, factory):
    customer = await factory.create_customer()
    await factory.update_row(Area, "chandigarh", active=False)

    response = await send_request("GET /stores/{store_id}", customer.headers)

    assert response.json()["areaActive"] is False


@pytest.mark.parametrize("route", AREA_ROUTES)
async def test_unknown_area_is_not_found(send_request, factory, route):
    response = await send_request(route, (await factory.create_customer()).headers, "mumbai")

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize(
    "route",
    [
        *STORE_ROUTES,
        "GET /products/{product_id}",
        "GET /products/{product_id}/stores",
        "PUT /saved/products/{product_id}",
    ],
)
async def test_unknown_id_is_not_found(send_request, factory, route):
    customer = await factory.create_customer()

    response = await send_request(route, customer.headers, store_id=uuid4(), product_id=uuid4())

    assert get_refusal(response) == (404, "not_found")

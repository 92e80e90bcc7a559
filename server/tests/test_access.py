"""Who may call each operation of the OpenAPI file.

An operation's path decides its expected audience, and the strictest one applies unless the
operation is listed here. A new restricted operation needs its body in `support.scenario`.
"""

from enum import StrEnum

import pytest

from pegwise.audit.models import AuditEntry
from tests.support.assertions import get_refusal
from tests.support.scenario import OPERATIONS, create_scenario


class Audience(StrEnum):
    PUBLIC = "public"
    SIGNED_IN = "signed in"
    OWNER = "owner"
    OWNER_OR_ADMIN = "owner or admin"
    STORE = "store"
    ADMIN = "admin"


EXPLICIT_AUDIENCES = {
    "getLiveness": Audience.PUBLIC,
    "getReadiness": Audience.PUBLIC,
    "listAreas": Audience.PUBLIC,
    "requestSignInCode": Audience.PUBLIC,
    "resolveArea": Audience.PUBLIC,
    "sendFeedback": Audience.PUBLIC,
    "showGiftLandingPage": Audience.PUBLIC,
    "verifySignInCode": Audience.PUBLIC,
    "getCatalogue": Audience.SIGNED_IN,
    "getProduct": Audience.SIGNED_IN,
    "getStore": Audience.SIGNED_IN,
    "listProductStores": Audience.SIGNED_IN,
    "removeSavedProduct": Audience.SIGNED_IN,
    "removeSavedStore": Audience.SIGNED_IN,
    "saveProduct": Audience.SIGNED_IN,
    "saveStore": Audience.SIGNED_IN,
    "getTicketPhoto": Audience.OWNER_OR_ADMIN,
    "redeemGift": Audience.STORE,
}

UNAUTHENTICATED = {"anonymous": (401, "unauthenticated")}
FORBIDDEN = (403, "forbidden")
NOT_FOUND = (404, "not_found")
NON_STAFF = ["customer", "other customer", "other store's staff"]
NON_OWNERS = ["other customer", "staff", "other store's staff"]

EXPECTED_REFUSALS = {
    Audience.PUBLIC: {},
    Audience.SIGNED_IN: UNAUTHENTICATED,
    Audience.OWNER: UNAUTHENTICATED | dict.fromkeys([*NON_OWNERS, "admin"], NOT_FOUND),
    Audience.OWNER_OR_ADMIN: UNAUTHENTICATED | dict.fromkeys(NON_OWNERS, NOT_FOUND),
    Audience.STORE: UNAUTHENTICATED | dict.fromkeys(NON_STAFF, FORBIDDEN),
    Audience.ADMIN: UNAUTHENTICATED | dict.fromkeys([*NON_STAFF, "staff"], FORBIDDEN),
}
ACCESS_STATUSES = {401, 403, 404}

# POST only because they take a code or a file; they change nothing.
READ_ONLY_POSTS = {"lookUpCode", "previewPriceList"}


def get_audience(operation):
    if operation.id in EXPLICIT_AUDIENCES:
        return EXPLICIT_AUDIENCES[operation.id]
    if operation.path.startswith("/admin/"):
        return Audience.ADMIN
    if operation.path.startswith("/stores/{storeId}"):
        return Audience.STORE
    return Audience.OWNER if "{" in operation.path else Audience.SIGNED_IN


def is_operator_write(operation):
    is_write = operation.method != "GET" and operation.id not in READ_ONLY_POSTS
    return is_write and get_audience(operation) in (Audience.ADMIN, Audience.STORE)


def names_store_resource(operation):
    """Products are shared between stores; every other id in a store's path belongs to one."""
    parameter_count = operation.path.replace("{productId}", "").count("{")
    return get_audience(operation) == Audience.STORE and parameter_count > 1


def parametrize_operations(operations):
    return pytest.mark.parametrize("operation", list(operations), ids=lambda item: item.id)


@pytest.fixture
async def scenario(factory, shop):
    return await create_scenario(factory, shop)


@pytest.fixture
async def other_store(factory):
    return await factory.create_store()


@pytest.fixture
async def callers(factory, scenario, other_store):
    return {
        "anonymous": None,
        "customer": scenario.shop.customer,
        "other customer": await factory.create_customer(),
        "staff": scenario.shop.staff,
        "other store's staff": await factory.create_staff(other_store),
        "admin": scenario.admin,
    }


def test_explicit_audiences_name_existing_operations():
    assert EXPLICIT_AUDIENCES.keys() <= {operation.id for operation in OPERATIONS}


@parametrize_operations(OPERATIONS)
async def test_operation_admits_only_its_audience(scenario, callers, operation):
    audience = get_audience(operation)
    expected_refusals = EXPECTED_REFUSALS[audience]

    # The refused callers go first, while the resources are unchanged.
    responses = {
        name: await scenario.send_request(operation, callers[name])
        for name in sorted(callers, key=lambda name: name not in expected_refusals)
    }

    refusals = {
        name: get_refusal(response)
        for name, response in responses.items()
        if response.status_code in ACCESS_STATUSES
    }
    assert refusals == expected_refusals
    # A success proves that the same request was refused for its caller alone.
    if audience not in (Audience.PUBLIC, Audience.SIGNED_IN):
        assert any(response.is_success for response in responses.values())


@parametrize_operations(filter(names_store_resource, OPERATIONS))
async def test_resource_is_not_found_under_another_store(factory, scenario, other_store, operation):
    staff = await factory.create_staff(other_store)

    response = await scenario.send_request(operation, staff, storeId=other_store.id)

    assert get_refusal(response) == NOT_FOUND


@parametrize_operations(filter(is_operator_write, OPERATIONS))
async def test_admin_write_leaves_an_audit_entry(factory, scenario, operation):
    response = await scenario.send_request(operation, scenario.admin)

    assert response.is_success, response.text
    assert await factory.load_rows(AuditEntry, AuditEntry.actor_id == scenario.admin.id)

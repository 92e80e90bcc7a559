"""No operation answers a generated request with a 5xx, in any role."""

import pytest
import schemathesis
from schemathesis import GenerationMode

from pegwise.main import create_openapi_document
from tests.generated_requests.cases import (
    generate_cases,
    insert_known_values,
    replace_parts,
    send_case,
    vary_case,
)
from tests.generated_requests.known_values import create_known_values, prepare_rare_state
from tests.support.payments import install_fake_provider

VALID_CASE_COUNT = 3
INVALID_CASE_COUNT = 2

DOCUMENT = create_openapi_document()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [(method, path) for path, item in DOCUMENT["paths"].items() for method in item]


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_operation_has_no_server_error(method, path, shop, factory, resources, tmp_path):
    install_fake_provider(resources, tmp_path)
    admin = await factory.create_admin()
    known_values = await create_known_values(shop, admin, resources.clock())
    await prepare_rare_state(factory, path, known_values)
    operation, definition = SCHEMA[path][method], DOCUMENT["paths"][path][method]

    generated_cases = generate_cases(operation, GenerationMode.POSITIVE, VALID_CASE_COUNT)
    valid_cases = [
        insert_known_values(case, known_values, definition, DOCUMENT) for case in generated_cases
    ]
    if "requestBody" in definition:
        generated_cases += generate_cases(operation, GenerationMode.NEGATIVE, INVALID_CASE_COUNT)
    cases = [
        *vary_case(valid_cases[0], definition, DOCUMENT),
        *valid_cases,
        *(
            replace_parts(case, path_parameters=valid_cases[0].path_parameters)
            for case in generated_cases
        ),
        generated_cases[0],
    ]

    statuses = set()
    is_covered = False
    for account in (shop.customer, shop.staff, admin):
        # The first role that is allowed sends every case; the later roles send the valid ones.
        for case in valid_cases if is_covered else cases:
            response = await send_case(shop.client, case, account.create_payment_headers())
            assert response.status_code < 500, response.text
            statuses.add(response.status_code)
            if response.status_code == 403 and response.json()["code"] == "forbidden":
                break
        else:
            is_covered = True

    assert statuses - {401, 403, 404, 422}, "No request got past the checks; add known values."

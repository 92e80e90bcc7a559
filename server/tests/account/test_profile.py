from tests.support.assertions import get_refusal


async def test_new_name_is_saved_without_surrounding_spaces(client, factory):
    customer = await factory.create_customer()

    await client.patch("/me", json={"name": " அருண் "}, headers=customer.headers)

    assert (await client.get("/me", headers=customer.headers)).json()["name"] == "அருண்"


async def test_blank_name_is_refused(client, factory):
    customer = await factory.create_customer()

    response = await client.patch("/me", json={"name": " "}, headers=customer.headers)

    assert get_refusal(response) == (422, "invalid_request")


async def test_role_and_date_of_birth_cannot_be_changed(client, factory):
    customer = await factory.create_customer()
    body = {"name": "Arun", "role": "admin", "dob": "1970-01-01"}

    profile = (await client.patch("/me", json=body, headers=customer.headers)).json()

    assert (profile["role"], profile["dob"]) == ("customer", "1990-08-14")

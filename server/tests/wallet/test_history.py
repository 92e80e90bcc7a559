from tests.support.payments import get_json, post_scan_payment


async def test_transactions_are_paged_newest_first(client, factory, clock):
    store = await factory.create_store()
    customer = await factory.create_customer(balance_paise=1_000)
    for amount_paise in (100, 200):
        clock.advance(minutes=1)
        await post_scan_payment(client, customer, store, amount_paise)

    first = await get_json(client, customer, "/wallet/transactions", limit=2)
    second = await get_json(client, customer, "/wallet/transactions", cursor=first["nextCursor"])

    assert [item["amountPaise"] for item in first["items"] + second["items"]] == [-200, -100, 1_000]
    assert second["nextCursor"] is None


async def test_transactions_of_other_users_are_not_listed(client, factory):
    await factory.create_customer(balance_paise=1_000)
    customer = await factory.create_customer()

    assert (await get_json(client, customer, "/wallet/transactions"))["items"] == []

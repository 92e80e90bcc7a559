from datetime import date

from pegwise.gifts.models import Gift
from tests.support.shop import PRICE_PAISE


async def get_unseen_count(shop, account):
    return (await shop.get("/gifts/unseen-count", account)).json()["count"]


async def test_recipient_who_signs_up_later_gets_the_code(shop, factory):
    await shop.post("/gifts", shop.build_gift_request("091609 12345"))
    recipient = await factory.create_customer(phone="+919160912345")

    [received_gift] = (await shop.get("/gifts/received", recipient)).json()["items"]

    [gift] = await factory.load_rows(Gift)
    assert (received_gift["code"], len(gift.code)) == (gift.code, 8)


async def test_no_response_to_the_sender_contains_the_code(shop, recipient, factory):
    created = await shop.post("/gifts", shop.build_gift_request(recipient.phone))
    [gift] = await factory.load_rows(Gift)

    paths = [f"/gifts/{gift.id}", "/gifts/sent", "/gifts/received", f"/g/{gift.id}"]
    responses = [created] + [await shop.get(path) for path in paths]

    assert all(response.is_success and gift.code not in response.text for response in responses)


async def test_no_response_to_an_under_age_recipient_contains_the_code(shop, factory):
    shop.store = await factory.create_store(area_id="chandigarh")
    await factory.create_stock_item(shop.store, shop.product, PRICE_PAISE)
    recipient = await factory.create_customer(dob=date(2003, 6, 1))
    await shop.send_gift(recipient)
    [gift] = await factory.load_rows(Gift)

    responses = [
        await shop.get(f"/gifts/{gift.id}", recipient),
        await shop.get("/gifts/received", recipient),
        await shop.post(f"/gifts/{gift.id}/decline", account=recipient),
    ]

    assert all(response.is_success and gift.code not in response.text for response in responses)


async def test_code_appears_when_the_recipient_comes_of_age(shop, factory, clock):
    recipient = await factory.create_customer(dob=date(2006, 1, 12))
    gift = await shop.send_gift(recipient)
    clock.advance(days=1)

    later_gift = await shop.get_gift(gift, recipient)

    assert (gift["ofAge"], gift["code"]) == (False, None)
    assert (later_gift["ofAge"], len(later_gift["code"])) == (True, 8)


async def test_gift_is_not_found_by_a_third_party(shop, recipient):
    gift = await shop.send_gift(recipient)

    assert (await shop.get(f"/gifts/{gift['id']}", shop.staff)).status_code == 404


async def test_stores_are_the_chosen_one_and_then_the_nearest(shop, recipient, factory):
    stores = {}
    for name, lat in [("Chosen", 13.2), ("Far", 13.1), ("Near", 13.05)]:
        stores[name] = await factory.create_store(name=name, lat=lat)
        await factory.create_stock_item(stores[name], shop.product, PRICE_PAISE)
    gift = await shop.send_gift(recipient, storeId=str(stores["Chosen"].id))
    await shop.update_stock(factory, in_stock=False)

    response = await shop.get(f"/gifts/{gift['id']}", recipient, lat=13.04, lng=80.23)

    assert [store["name"] for store in response.json()["stores"]] == ["Chosen", "Near", "Far"]
    assert response.json()["storeCount"] == 3


async def test_marking_a_gift_seen_lowers_the_unseen_count(shop, recipient):
    gift = await shop.send_gift(recipient)
    await shop.send_gift(recipient)

    await shop.post("/gifts/mark-seen", {"giftIds": [gift["id"]]}, recipient)

    assert await get_unseen_count(shop, recipient) == 1


async def test_sender_cannot_mark_a_gift_seen(shop, recipient):
    gift = await shop.send_gift(recipient)

    await shop.post("/gifts/mark-seen", {"giftIds": [gift["id"]]})

    assert await get_unseen_count(shop, recipient) == 1

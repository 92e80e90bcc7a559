from uuid import uuid4


async def test_page_is_the_same_for_a_real_and_an_unknown_gift(shop, recipient, client):
    gift_ids = [(await shop.send_gift(recipient))["id"], str(uuid4())]

    pages = {(await client.get(f"/g/{gift_id}")).text.replace(gift_id, "") for gift_id in gift_ids}

    assert len(pages) == 1


async def test_page_links_to_the_gift_in_the_app(client):
    gift_id = uuid4()

    assert f'href="pegwise://gift/{gift_id}"' in (await client.get(f"/g/{gift_id}")).text


async def test_page_shows_only_the_configured_install_links(client, resources):
    resources.settings.android_install_url = "https://store.test/app?id=1&hl=en"

    page = (await client.get(f"/g/{uuid4()}")).text

    assert 'href="https://store.test/app?id=1&amp;hl=en"' in page
    assert "iPhone" not in page

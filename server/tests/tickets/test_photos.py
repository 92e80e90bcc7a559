from io import BytesIO

import pytest
from PIL import ExifTags, Image

from pegwise.core.unit_of_work import UnitOfWork
from pegwise.support.models import Ticket
from pegwise.support.photos import MAX_PHOTO_BYTES
from tests.support.assertions import get_refusal
from tests.support.tickets import create_image, open_ticket, post_ticket

PHOTO = create_image()


@pytest.fixture
def store_photo(client, customer):
    async def store_photo(content):
        ticket = await open_ticket(client, customer, [content])
        return (await client.get(ticket["photoUrls"][0], headers=customer.headers)).content

    return store_photo


async def test_ticket_with_two_photos_is_listed_as_open_with_both(client, customer):
    await open_ticket(client, customer, [create_image(size=(10, 10)), create_image("PNG")])

    [ticket] = (await client.get("/tickets", headers=customer.headers)).json()["items"]

    photos = [await client.get(url, headers=customer.headers) for url in ticket["photoUrls"]]
    assert ticket["status"] == "open"
    assert [Image.open(BytesIO(photo.content)).size for photo in photos] == [(10, 10), (40, 20)]


@pytest.mark.parametrize(
    ("photos", "expected_refusal"),
    [
        pytest.param([PHOTO] * 4, (422, "too_many_photos"), id="fourth photo"),
        pytest.param(
            [PHOTO, PHOTO.ljust(MAX_PHOTO_BYTES + 1)], (413, "photo_too_large"), id="over 5 MB"
        ),
        pytest.param(
            [create_image("PNG", (8000, 8000), "1")], (413, "photo_too_large"), id="64 megapixels"
        ),
        pytest.param([PHOTO, b"%PDF-1.7"], (422, "photo_not_an_image"), id="document"),
        pytest.param([PHOTO[:-20]], (422, "photo_not_an_image"), id="truncated"),
        pytest.param([b""], (422, "photo_not_an_image"), id="empty"),
    ],
)
async def test_refused_photo_leaves_no_ticket_or_file(
    client, factory, customer, tmp_path, photos, expected_refusal
):
    response = await post_ticket(client, customer, photos)

    assert get_refusal(response) == expected_refusal
    assert await factory.load_rows(Ticket) == []
    assert list(tmp_path.iterdir()) == []


async def test_three_photos_of_exactly_5_mb_are_accepted(client, customer):
    ticket = await open_ticket(client, customer, [PHOTO.ljust(MAX_PHOTO_BYTES)] * 3)

    assert len(ticket["photoUrls"]) == 3


async def test_failed_commit_leaves_no_file(client, customer, tmp_path, monkeypatch):
    async def fail_commit(_unit):
        raise RuntimeError("commit failed")

    monkeypatch.setattr(UnitOfWork, "commit", fail_commit)

    with pytest.raises(RuntimeError, match="commit failed"):
        await post_ticket(client, customer, [PHOTO, PHOTO])

    assert list(tmp_path.iterdir()) == []


async def test_orientation_is_applied_to_the_pixels(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = await store_photo(create_image(size=(40, 20), exif=exif))

    assert Image.open(BytesIO(stored)).size == (20, 40)


async def test_photo_with_a_malformed_exif_tag_is_accepted(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    # Renumbering the tag gives the rational XResolution (0x011A) the text of Artist (0x013B).
    malformed_exif = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    stored = await store_photo(create_image(size=(40, 20), exif=malformed_exif))

    assert Image.open(BytesIO(stored)).size == (20, 40)


async def test_metadata_is_stripped(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    stored = await store_photo(create_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in stored


async def test_transparent_pixels_become_white(store_photo):
    stored = await store_photo(create_image("PNG", mode="RGBA"))

    assert Image.open(BytesIO(stored)).getpixel((0, 0)) == (255, 255, 255)


async def test_photo_is_not_served_through_another_ticket(client, factory, customer):
    [photo_url] = (await open_ticket(client, customer, [PHOTO]))["photoUrls"]
    other = await factory.create_customer()
    other_ticket = await open_ticket(client, other)

    response = await client.get(
        f"/tickets/{other_ticket['id']}/photos/{photo_url.rsplit('/')[-1]}", headers=other.headers
    )

    assert get_refusal(response) == (404, "not_found")

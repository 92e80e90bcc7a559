from io import BytesIO

from PIL import Image


def create_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def post_ticket(client, account, photos=(), key=None, **fields):
    return await client.post(
        "/tickets",
        headers=account.create_payment_headers(key),
        data={"subject": "Broken seal", "text": "The cap was loose."} | fields,
        files=[("photos", ("photo.jpg", photo, "image/jpeg")) for photo in photos],
    )


async def open_ticket(client, account, photos=(), **fields):
    response = await post_ticket(client, account, photos, **fields)
    assert response.status_code == 201, response.text
    return response.json()

"""Validation and re-encoding of uploaded photos."""

import asyncio
from collections.abc import Sequence
from io import BytesIO

from fastapi import UploadFile
from PIL import ExifTags, Image, ImageOps

from pegwise.support.errors import PhotoNotAnImageError, PhotoTooLargeError, TooManyPhotosError

MAX_PHOTO_COUNT = 3
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 52_000_000
STORED_SIZE_LIMIT = (2560, 2560)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 88


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose serializes the remaining tags again, and fails on a malformed one.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_photo(content: bytes) -> Image.Image:
    """Return the upright, downscaled image. The pixel count is checked before decoding."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(STORED_SIZE_LIMIT)
        apply_orientation(image)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"A photo has more than {MAX_PIXEL_COUNT} pixels.") from error
    # Pillow reports a damaged PNG chunk as SyntaxError, and an empty EXIF value as IndexError.
    except (OSError, SyntaxError, IndexError, ValueError) as error:
        raise PhotoNotAnImageError("A photo is not a valid JPEG, PNG or WebP image.") from error


def convert_photo(content: bytes) -> bytes:
    """Return a JPEG of the pixels alone: the new canvas has none of the source's metadata."""
    image = decode_photo(content)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def convert_uploads(uploads: Sequence[UploadFile]) -> list[bytes]:
    if len(uploads) > MAX_PHOTO_COUNT:
        raise TooManyPhotosError(f"photos has {len(uploads)} files; at most {MAX_PHOTO_COUNT}.")
    contents = [await upload.read(MAX_PHOTO_BYTES + 1) for upload in uploads]
    if any(len(content) > MAX_PHOTO_BYTES for content in contents):
        raise PhotoTooLargeError(f"A photo has more than {MAX_PHOTO_BYTES} bytes.")
    return [await asyncio.to_thread(convert_photo, content) for content in contents]

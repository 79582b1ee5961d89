import struct
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from fastapi import Response
from PIL import Image, ImageOps
from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import Session

from bydusk.changes import publish_trip_changes
from bydusk.errors import InvalidInputError, NotFoundError, PayloadTooLargeError
from bydusk.models import Trip, TripPhoto
from bydusk.trips.locks import lock_trip

MAX_PIXEL_COUNT = 50_000_000
MAX_OUTPUT_SIZE = (1280, 1280)
JPEG_QUALITY = 70
INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
# Pillow reports malformed image or EXIF data with any of these types.
MALFORMED_IMAGE_ERRORS = (OSError, SyntaxError, ValueError, TypeError, LookupError, struct.error)

HAS_PHOTO_QUERY = select(exists().where(TripPhoto.trip_id == bindparam("trip_id")))


def resize_photo(photo_file: BinaryIO) -> Image.Image:
    """Return an upright RGB image within MAX_OUTPUT_SIZE that has no metadata."""
    with Image.open(photo_file, formats=INPUT_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size {source.size} exceeds MAX_PIXEL_COUNT")
        source.thumbnail(MAX_OUTPUT_SIZE)
        upright = ImageOps.exif_transpose(source)
    if upright.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        upright = upright.point(lambda sample: sample / 256)
    foreground = upright.convert("RGBA")
    photo = Image.new("RGB", foreground.size, "white")
    photo.paste(foreground, mask=foreground)
    return photo


def encode_photo(photo_file: BinaryIO) -> bytes:
    output = BytesIO()
    try:
        resize_photo(photo_file).save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(
            "photo_too_large", "That photo is too large. Use one of up to 50 megapixels."
        ) from error
    except MALFORMED_IMAGE_ERRORS as error:
        raise InvalidInputError(
            "invalid_photo", "That file isn’t a photo we can read. Use a JPEG, PNG or WebP image."
        ) from error
    return output.getvalue()


def store_photo(session: Session, trip: Trip, jpeg_bytes: bytes) -> None:
    lock_trip(session, trip.id)
    session.merge(TripPhoto(trip_id=trip.id, jpeg_bytes=jpeg_bytes))
    publish_trip_changes(session, [trip.id])


def has_photo(session: Session, trip_id: UUID) -> bool:
    return session.scalars(HAS_PHOTO_QUERY, {"trip_id": trip_id}).one()


def get_photo_response(session: Session, trip_id: UUID) -> Response:
    photo = session.get(TripPhoto, trip_id)
    if photo is None:
        raise NotFoundError()
    return Response(
        photo.jpeg_bytes, media_type="image/jpeg", headers={"Cache-Control": "no-store"}
    )

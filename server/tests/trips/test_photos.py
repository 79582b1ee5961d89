from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from bydusk.errors import DomainError
from bydusk.trips.photos import encode_photo
from tests.trips.support import encode_image, get_error, get_status_path

EXIF_ROTATE_90_CLOCKWISE = 6


@pytest.fixture
def round_trip_photo(maya, trip_id):
    def round_trip_photo(content):
        maya.upload_photo(trip_id, content).raise_for_status()
        return Image.open(BytesIO(maya.request("GET", f"/trips/{trip_id}/photo").content))

    return round_trip_photo


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [
        ("RGB", "JPEG"),
        ("CMYK", "JPEG"),
        ("RGBA", "PNG"),
        ("P", "PNG"),
        ("1", "PNG"),
        ("RGB", "WEBP"),
    ],
)
def test_photo_is_converted_to_1280_pixel_jpeg(round_trip_photo, mode, image_format):
    photo = round_trip_photo(encode_image(Image.new(mode, (2560, 1600)), image_format))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (1280, 800))


def test_small_photo_is_not_enlarged(round_trip_photo):
    assert round_trip_photo(encode_image(Image.new("RGB", (64, 48)))).size == (64, 48)


def test_photo_is_encoded_at_quality_70(round_trip_photo):
    image = Image.new("RGB", (64, 48))

    photo = round_trip_photo(encode_image(image, quality=95))

    assert photo.quantization == Image.open(BytesIO(encode_image(image, quality=70))).quantization


def test_photo_is_rotated_upright(round_trip_photo):
    image = Image.new("L", (80, 40))
    image.paste(255, (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90_CLOCKWISE

    photo = round_trip_photo(encode_image(image, exif=exif))

    assert (photo.size, photo.getpixel((20, 10))) == ((40, 80), (255, 255, 255))


def test_photo_metadata_is_removed(maya, trip_id):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    maya.upload_photo(trip_id, encode_image(Image.new("RGB", (64, 48)), **metadata))

    response = maya.request("GET", f"/trips/{trip_id}/photo").raise_for_status()

    assert b"private" not in response.content


def test_transparent_pixels_become_white(round_trip_photo):
    photo = round_trip_photo(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_photo_keeps_its_brightness(round_trip_photo):
    photo = round_trip_photo(encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert photo.getpixel((4, 4)) == (128, 128, 128)


def test_second_upload_replaces_photo(round_trip_photo):
    round_trip_photo(encode_image(Image.new("RGB", (64, 48))))

    assert round_trip_photo(encode_image(Image.new("RGB", (32, 32)))).size == (32, 32)


def test_upload_sets_has_photo(maya, trip_id):
    maya.upload_photo(trip_id, encode_image(Image.new("RGB", (8, 8))))

    assert maya.get_trip(trip_id)["has_photo"] is True


def test_trip_contact_can_load_photo(client, session, maya, sam, trip_id):
    maya.upload_photo(trip_id, encode_image(Image.new("RGB", (8, 8))))

    response = client.get(f"{get_status_path(session, trip_id, sam)}/photo")

    assert response.headers["Content-Type"] == "image/jpeg"


def test_missing_photo_is_not_found(maya, trip_id):
    assert get_error(maya.request("GET", f"/trips/{trip_id}/photo")) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(Image.linear_gradient("L"))[:1000], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="tiff"),
    ],
)
def test_unreadable_file_is_rejected(maya, trip_id, content):
    assert get_error(maya.upload_photo(trip_id, content)) == (422, "invalid_photo")


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupt_photo_is_encoded_or_rejected_with_domain_error():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (46.0, 31.0, 22.8)}
    original = encode_image(Image.new("RGB", (8, 8)), "WEBP", exif=exif)
    random = Random(1)
    outcomes = set()

    for _ in range(1000):
        content = bytearray(original)
        content[random.randrange(len(content))] = random.randrange(13)
        try:
            outcomes.add(Image.open(BytesIO(encode_photo(BytesIO(content)))).format)
        except DomainError as error:
            outcomes.add(error.code)

    assert outcomes == {"JPEG", "invalid_photo"}


@pytest.mark.parametrize("size", [(10_000, 5001), (15_000, 15_000)])
def test_photo_over_50_megapixels_is_rejected(maya, trip_id, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(maya.upload_photo(trip_id, content)) == (413, "photo_too_large")


@pytest.mark.parametrize(("size_mb", "expected_status"), [(15, 204), (16, 413)])
def test_photo_is_limited_to_15_mb(maya, trip_id, size_mb, expected_status):
    content = encode_image(Image.new("RGB", (8, 8))).ljust(size_mb * 1024 * 1024, b"\0")

    assert maya.upload_photo(trip_id, content).status_code == expected_status

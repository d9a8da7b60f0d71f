import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from leadlight.media.models import Media
from leadlight.media.service import MAX_FILE_BYTES
from tests.support.api_client import get_error_code
from tests.support.database import count_rows
from tests.support.images import decode_image, encode_image, post_media, upload_image


def store_and_decode(client, content):
    media_key = post_media(client, content).json["mediaKey"]
    return decode_image(client.get(f"/media/{media_key}").data)


def build_location_exif():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (52.0, 31.0, 12.0)
    exif[ExifTags.Base.Model] = "Phone"
    return exif.tobytes()


@pytest.mark.parametrize(
    ("image_format", "mode", "content_type"),
    [
        ("JPEG", "RGB", "image/jpeg"),
        ("JPEG", "CMYK", "image/jpeg"),
        ("JPEG", "L", "image/jpeg"),
        ("HEIF", "RGB", "image/jpeg"),
        ("AVIF", "RGB", "image/jpeg"),
        ("WEBP", "RGB", "image/jpeg"),
        ("GIF", "P", "image/jpeg"),
        ("PNG", "RGB", "image/png"),
    ],
)
def test_phone_format_is_served_as_jpeg_or_png(client, image_format, mode, content_type):
    media_key = upload_image(client, image_format=image_format, mode=mode, color=0)

    response = client.get(f"/media/{media_key}")

    assert response.content_type == content_type
    assert decode_image(response.data).size == (40, 20)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_exif_orientation_is_applied(client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = store_and_decode(client, encode_image(image_format, exif=exif.tobytes()))

    assert image.size == (20, 40)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_matches_pillow(client, orientation):
    source = Image.frombytes("RGB", (3, 2), bytes(range(18)))
    source.getexif()[ExifTags.Base.Orientation] = orientation
    output = io.BytesIO()
    source.save(output, "PNG", exif=source.getexif())

    image = store_and_decode(client, output.getvalue())

    assert image.tobytes() == ImageOps.exif_transpose(source).tobytes()


def test_orientation_is_applied_despite_another_malformed_tag(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    # Renumbers the text tag Make (0x010F) as XPosition (0x011E), whose type is rational.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1e")

    image = store_and_decode(client, encode_image("JPEG", exif=malformed_exif))

    assert image.size == (20, 40)


def test_unreadable_exif_is_ignored(client):
    image = store_and_decode(client, encode_image("PNG", exif=b"Exif\0\0not a TIFF header"))

    assert image.size == (40, 20)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_metadata_is_stripped(client, image_format):
    content = encode_image(image_format, exif=build_location_exif(), xmp=b"<gps/>", comment="Home")

    image = store_and_decode(client, content)

    assert not image.getexif()
    assert not {"exif", "xmp", "comment"} & set(image.info)


def test_color_profile_is_kept(client):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = store_and_decode(client, encode_image(icc_profile=profile))

    assert image.info["icc_profile"] == profile


def test_png_keeps_its_exact_pixels_and_transparency(client):
    content = encode_image("PNG", size=(1080, 1920), mode="RGBA", color=(1, 2, 3, 128))

    assert store_and_decode(client, content).tobytes() == decode_image(content).tobytes()


def test_sixteen_bit_png_keeps_its_brightness(client):
    image = store_and_decode(client, encode_image("PNG", mode="I;16", color=0x8000))

    assert image.getpixel((0, 0)) == (128, 128, 128)


def test_long_edge_is_limited(client):
    assert store_and_decode(client, encode_image(size=(8192, 100))).size == (4096, 50)


def test_file_of_exactly_ten_megabytes_is_accepted(client):
    assert post_media(client, encode_image().ljust(MAX_FILE_BYTES, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_larger_file_is_rejected(client, byte_count):
    response = post_media(client, encode_image().ljust(byte_count, b"\0"))

    assert (response.status_code, get_error_code(response)) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image("TIFF"), id="tiff"),
        pytest.param(encode_image("PNG", size=(400, 400))[:200], id="truncated"),
    ],
)
def test_invalid_image_is_rejected(client, content):
    response = post_media(client, content)

    assert (response.status_code, get_error_code(response)) == (422, "invalid_image")
    assert count_rows(Media) == 0


@pytest.mark.parametrize("edge", [8001, 14000])
def test_excessive_pixel_count_is_rejected(client, edge):
    response = post_media(client, encode_image("PNG", size=(edge, edge), mode="1", color=0))

    assert response.status_code == 422
    assert "pixels" in response.json["error"]["fields"]["file"]


def test_missing_file_is_rejected(client):
    response = client.post("/media", data={"photo": (io.BytesIO(encode_image()), "photo")})

    assert list(response.json["error"]["fields"]) == ["file"]


def test_key_must_be_a_uuid(client):
    response = post_media(client, encode_image(), key="holiday.jpg")

    assert list(response.json["error"]["fields"]) == ["key"]


def test_repeated_key_keeps_the_first_image(client):
    key = str(uuid4())
    first_response = post_media(client, encode_image(), key=key)

    second_response = post_media(client, encode_image(size=(8, 8)), key=key)

    assert first_response.json["mediaKey"] == key
    assert second_response.json == first_response.json


def test_same_key_in_another_workspace_is_a_separate_image(client, other_client):
    key = upload_image(client)

    post_media(other_client, encode_image(size=(8, 8)), key=key)

    assert decode_image(client.get(f"/media/{key}").data).size == (40, 20)


def test_member_reads_the_workspace_media(client, member_client):
    assert member_client.get(f"/media/{upload_image(client)}").status_code == 200


def test_another_workspace_cannot_read_the_media(client, other_client):
    assert other_client.get(f"/media/{upload_image(client)}").status_code == 404


def test_media_requires_a_session(client, anonymous_client):
    assert anonymous_client.get(f"/media/{upload_image(client)}").status_code == 401

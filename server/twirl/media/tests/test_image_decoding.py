import io
import struct

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms

from twirl.media.errors import MediaTooLargeError, UnreadableMediaError
from twirl.media.images import decode_image, to_rgb_array
from twirl.media.tests.samples import encode_image

RED = (200, 40, 40)
RED_IMAGE = Image.new("RGB", (64, 48), RED)


def decode_bytes(content):
    return decode_image(io.BytesIO(content))


def create_display_p3_profile():
    """Return sRGB's profile with Display P3's D50-adapted primaries; the two share a transfer curve."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    primaries = {
        b"rXYZ": (0.5151, 0.2412, -0.0011),
        b"gXYZ": (0.2920, 0.6922, 0.0419),
        b"bXYZ": (0.1571, 0.0666, 0.7841),
    }
    for tag, xyz in primaries.items():
        (offset,) = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, offset + 8, *(round(value * 65536) for value in xyz))
    return bytes(profile)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "TIFF"])
def test_format_decodes_to_the_same_colour(image_format):
    image = decode_bytes(encode_image(RED_IMAGE, image_format))

    assert image.getpixel((32, 24)) == pytest.approx(RED, abs=3)


def test_cmyk_jpeg_decodes_to_rgb():
    image = decode_bytes(encode_image(RED_IMAGE.convert("CMYK")))

    assert image.getpixel((32, 24)) == pytest.approx(RED, abs=3)


def test_greyscale_jpeg_decodes_to_rgb():
    image = decode_bytes(encode_image(Image.new("L", (64, 48), 90)))

    assert image.getpixel((32, 24)) == (90, 90, 90)


def test_16_bit_png_is_scaled_to_8_bits():
    source = Image.fromarray(np.full((48, 64), 90 * 257, np.uint16))

    assert decode_bytes(encode_image(source, "PNG")).getpixel((32, 24)) == (90, 90, 90)


def test_display_p3_is_converted_to_srgb():
    red_in_display_p3 = Image.new("RGB", (64, 48), (184, 56, 49))

    image = decode_bytes(encode_image(red_in_display_p3, "PNG", icc_profile=create_display_p3_profile()))

    assert image.getpixel((32, 24)) == pytest.approx(RED, abs=3)


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_bytes(encode_image(Image.new("RGB", (800, 480)), exif=exif))

    assert image.size == (480, 800)


def test_48_megapixel_photo_is_reduced_to_full_size():
    image = decode_bytes(encode_image(Image.new("RGB", (8000, 6000), RED)))

    assert image.size == (2048, 1536)


def test_transparent_area_flattens_to_white():
    source = Image.new("RGBA", (64, 48), (0, 0, 0, 0))
    source.paste("white", (16, 12, 48, 36))

    pixels = to_rgb_array(decode_bytes(encode_image(source, "PNG")))

    assert pixels.min() == 255


def test_opaque_alpha_channel_is_dropped():
    assert decode_bytes(encode_image(RED_IMAGE.convert("RGBA"), "PNG")).mode == "RGB"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_above_120_megapixels_is_refused_from_its_header():
    header = encode_image(Image.new("1", (11_000, 11_000)), "PNG")[:100]

    with pytest.raises(MediaTooLargeError, match="120 megapixels"):
        decode_bytes(header)


def test_file_above_30_megabytes_is_refused_before_decoding():
    with pytest.raises(MediaTooLargeError, match="30 MB"):
        decode_bytes(bytes(30 * 1024 * 1024 + 1))


@pytest.mark.parametrize(
    "content", [b"not an image", encode_image(Image.effect_noise((256, 256), 50))[:2000]], ids=["text", "truncated"]
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(UnreadableMediaError):
        decode_bytes(content)

"""Decoding of uploaded photos to upright sRGB pixels, and encoding for storage."""

import io
from typing import IO

import numpy as np
import pillow_heif
from PIL import Image, ImageCms, ImageOps

from twirl.media.errors import MediaTooLargeError, UnreadableMediaError
from vision.arrays import RgbImage

pillow_heif.register_heif_opener()

MAX_IMAGE_BYTES = 30 * 1024 * 1024
MAX_PIXEL_COUNT = 120_000_000
FULL_SIZE_PX = (2048, 2048)
LIST_SIZE_PX = (480, 720)
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "TIFF", "BMP"]
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# IPTC's Digital Source Type for a composite that contains generated elements.
AI_COMPOSITE_XMP = (
    b'<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">'
    b'<rdf:Description rdf:about="" xmlns:Iptc4xmpExt="http://iptc.org/std/Iptc4xmpExt/2008-02-29/">'
    b"<Iptc4xmpExt:DigitalSourceType>"
    b"http://cv.iptc.org/newscodes/digitalsourcetype/compositeWithTrainedAlgorithmicMedia"
    b"</Iptc4xmpExt:DigitalSourceType></rdf:Description></rdf:RDF></x:xmpmeta>"
)

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return `file` as an upright sRGB image within FULL_SIZE_PX, without metadata.

    The mode is RGBA only if a pixel is transparent. The format comes from the content, never from the name.
    """
    if file.seek(0, io.SEEK_END) > MAX_IMAGE_BYTES:
        raise MediaTooLargeError("This photo is over 30 MB. Choose a smaller one.")
    file.seek(0)
    try:
        source = Image.open(file, formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"{source.size} exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}")
        return _normalize_image(source)
    except Image.DecompressionBombError as error:
        raise MediaTooLargeError("This photo is over 120 megapixels. Choose a smaller one.") from error
    except (EOFError, ImageCms.PyCMSError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise UnreadableMediaError("We couldn't read this photo. Choose a JPEG, PNG, HEIC or WebP.") from error


def to_rgb_array(image: Image.Image) -> RgbImage:
    """Return the pixels of `image`, with transparent areas white."""
    background = Image.new("RGBA", image.size, "white")
    return np.array(Image.alpha_composite(background, image.convert("RGBA")).convert("RGB"))


def encode_full_size(image: Image.Image, xmp: bytes = b"") -> tuple[bytes, str]:
    """Return the encoded bytes and their content type: JPEG, or WebP for an image with transparency."""
    output = io.BytesIO()
    if image.mode == "RGBA":
        image.save(output, "WEBP", quality=92, method=2, xmp=xmp)
        return output.getvalue(), "image/webp"
    image.save(output, "JPEG", quality=90, subsampling="4:4:4", xmp=xmp)
    return output.getvalue(), "image/jpeg"


def encode_list_size(image: Image.Image, xmp: bytes = b"") -> bytes:
    """Return `image` as a WebP within LIST_SIZE_PX."""
    thumbnail = image.copy()
    thumbnail.thumbnail(LIST_SIZE_PX)
    output = io.BytesIO()
    thumbnail.save(output, "WEBP", quality=75, method=3, xmp=xmp)
    return output.getvalue()


def _normalize_image(source: Image.Image) -> Image.Image:
    # A JPEG decodes directly at 1/2, 1/4 or 1/8 scale when that still covers FULL_SIZE_PX.
    source.draft(None, FULL_SIZE_PX)
    ImageOps.exif_transpose(source, in_place=True)
    image = _convert_to_8_bit(source)
    image.thumbnail(FULL_SIZE_PX)

    alpha = image.getchannel("A") if image.mode in {"LA", "RGBA"} else None
    image = _convert_to_srgb(image.convert(image.mode.removesuffix("A")), source.info.get("icc_profile"))
    if alpha is not None and alpha.getextrema() != (255, 255):
        image.putalpha(alpha)
    image.info = {}
    return image


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, LA, RGB, RGBA or CMYK."""
    if image.mode.startswith("I"):
        # Image.convert clips 16-bit values instead of scaling them.
        return Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.mode == "CMYK":
        return image
    mode = "L" if image.mode in {"1", "L", "LA"} else "RGB"
    return image.convert(f"{mode}A" if image.has_transparency_data else mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
    # Editors often leave an RGB profile on a photo that they convert to greyscale.
    mode = "RGB" if profile.profile.xcolor_space.strip() == "RGB" else image.mode
    return ImageCms.buildTransform(profile, SRGB_PROFILE, mode, "RGB").apply(image.convert(mode))

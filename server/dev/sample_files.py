"""Reads sample images. SVG artwork is rasterised, so callers handle it like a photo."""

from functools import cache
from io import BytesIO
from pathlib import Path

import numpy as np
import resvg_py
from PIL import Image

from vision.arrays import RgbaImage, RgbImage

SAMPLES_DIRECTORY = Path(__file__).resolve().parent / "samples"
OPAQUE_ALPHA = 255


@cache
def rasterize_svg(path: Path) -> bytes:
    """Return a PNG at the SVG's declared width and height. Image references are relative to path."""
    return bytes(resvg_py.svg_to_bytes(svg_path=str(path), resources_dir=str(path.parent), skip_system_fonts=True))


def read_sample_bytes(path: Path) -> bytes:
    """Return encoded image data: a PNG for an SVG file, the file's own bytes for any other."""
    return rasterize_svg(path) if path.suffix.lower() == ".svg" else path.read_bytes()


def load_sample_array(relative_path: str) -> RgbImage | RgbaImage:
    """Decode relative_path under SAMPLES_DIRECTORY: RGB if every pixel is opaque, otherwise RGBA."""
    image = Image.open(BytesIO(read_sample_bytes(SAMPLES_DIRECTORY / relative_path)))
    pixels = np.array(image.convert("RGBA"))
    is_opaque = pixels[..., 3].min() == OPAQUE_ALPHA
    return np.ascontiguousarray(pixels[..., :3]) if is_opaque else pixels

"""Reads sample images. SVG artwork is rasterised, so callers handle it like a photo."""

import hashlib
from concurrent.futures import ProcessPoolExecutor
from io import BytesIO
from multiprocessing import get_context
from pathlib import Path
from uuid import uuid4

import numpy as np
import resvg_py
from PIL import Image

from vision.arrays import RgbaImage, RgbImage

SAMPLES_DIRECTORY = Path(__file__).resolve().parent / "samples"
RASTER_CACHE_DIRECTORY = SAMPLES_DIRECTORY.parents[1] / "var" / "sample-rasters"
OPAQUE_ALPHA = 255


def rasterize_svg(path: Path) -> bytes:
    """Return a PNG at the SVG's declared width and height. Image references are relative to path."""
    return bytes(resvg_py.svg_to_bytes(svg_path=str(path), resources_dir=str(path.parent), skip_system_fonts=True))


def cache_raster(path: Path) -> Path:
    """Return the path of the SVG's PNG, rasterising it on first use, which takes up to a second."""
    raster_path = RASTER_CACHE_DIRECTORY / f"{hashlib.sha256(path.read_bytes()).hexdigest()}.png"
    if not raster_path.exists():
        RASTER_CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a parallel test process never reads a partial file.
        partial_path = raster_path.with_name(uuid4().hex)
        partial_path.write_bytes(rasterize_svg(path))
        partial_path.replace(raster_path)
    return raster_path


def cache_rasters(directory: Path) -> None:
    """Rasterise every SVG under `directory`, on all cores."""
    with ProcessPoolExecutor(mp_context=get_context("spawn")) as executor:
        list(executor.map(cache_raster, directory.rglob("*.svg")))


def read_sample_bytes(path: Path) -> bytes:
    """Return encoded image data: a PNG for an SVG file, the file's own bytes for any other."""
    return (cache_raster(path) if path.suffix.lower() == ".svg" else path).read_bytes()


def load_sample_array(relative_path: str) -> RgbImage | RgbaImage:
    """Decode relative_path under SAMPLES_DIRECTORY: RGB if every pixel is opaque, otherwise RGBA."""
    image = Image.open(BytesIO(read_sample_bytes(SAMPLES_DIRECTORY / relative_path)))
    pixels = np.array(image.convert("RGBA"))
    is_opaque = pixels[..., 3].min() == OPAQUE_ALPHA
    return np.ascontiguousarray(pixels[..., :3]) if is_opaque else pixels

"""Analyses image files for the try-on commands and benchmarks, decoding them as the server decodes an upload."""

from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image

from dev.sample_files import read_sample_bytes
from twirl.media.images import decode_image, to_rgb_array
from vision.avatar.analysis import AvatarAnalysis, analyze_avatar
from vision.detection.segmentation import cut_out_garment
from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.labels import Category


def analyze_avatar_file(path: Path) -> AvatarAnalysis:
    return analyze_avatar(to_rgb_array(_decode_file(path)))


def analyze_garment_file(path: Path, category: Category) -> GarmentAnalysis:
    return analyze_garment(cut_out_garment(np.array(_decode_file(path))), category)


def _decode_file(path: Path) -> Image.Image:
    return decode_image(BytesIO(read_sample_bytes(path)))

"""Analyses image files for the try-on commands and benchmarks, decoding them as the server decodes an upload."""

from pathlib import Path

import numpy as np

from dev.sample_data.manifests import load_sample_image
from twirl.media.images import to_rgb_array
from vision.avatar.analysis import AvatarAnalysis, analyze_avatar
from vision.detection.segmentation import cut_out_garment
from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.labels import Category


def analyze_avatar_file(path: Path) -> AvatarAnalysis:
    return analyze_avatar(to_rgb_array(load_sample_image(path)))


def analyze_garment_file(path: Path, category: Category) -> GarmentAnalysis:
    return analyze_garment(cut_out_garment(np.array(load_sample_image(path))), category)

"""Cuts the labelled parts of worn garments out of their photos, and reduces them to fold shading."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image
from scipy.interpolate import CubicSpline
from scipy.ndimage import median_filter

from training.folds.orientation import measure_fold_angles, smear_along
from vision.arrays import FloatArray, Points, RgbImage
from vision.folds.panels import Panel
from vision.raster import blur_image, erode_mask, fill_unknown, resize_image, sample_image, smoothstep

LABELS_PATH = Path(__file__).parent / "panel_labels.json"
# Shading is extracted at this multiple of the panel's resolution. Sizes are in those pixels.
SUPERSAMPLING = 2
LUMINANCE_OFFSET = 12
# A pixel that exceeds the median log luminance by more than this is background or skin.
MAX_LOG_LUMINANCE = 1.0
# Wider shading is the photo's lighting or the wearer's figure.
LIGHTING_WINDOW_PIXELS = 100
LIGHTING_REDUCTION = 4
# On a limb, shading that stays the same over this many rows is a seam, a pressed crease or the limb's roundness.
SEAM_ROW_COUNT = 121
BORDER_FADE_PIXELS = 3
# Non-local means works on 8 bits, with this many levels per standard deviation.
LEVELS_PER_DEVIATION = 20
# Filter strength per deviation of the weave and the sensor noise.
DENOISING_STRENGTH = 1.7
FOLD_WINDOW_PIXELS = 7
SMEAR_RADIUS_PIXELS = 6
# Per variance of the whole panel.
MOTTLING_ENERGY = 0.2
# In standard deviations.
MAX_SHADOW = 5.0
MAX_HIGHLIGHT = 2.2


@dataclass(frozen=True)
class Example:
    panel: Panel
    shading: FloatArray  # log luminance of unit deviation, with the panel's shape


def load_examples(photo_directory: Path) -> list[Example]:
    """Return one example per label, ordered by panel."""
    examples = []
    for label in json.loads(LABELS_PATH.read_text()):
        panel = Panel[label["panel"].upper()]
        photo = np.asarray(Image.open(photo_directory / label["photo"]).convert("RGB"))
        image = straighten_part(photo, np.reshape(label["sections"], (-1, 2, 2)), panel)
        examples.append(Example(panel, extract_shading(image, panel, label.get("exclusions", []))))
    return sorted(examples, key=lambda example: example.panel)


def straighten_part(photo: RgbImage, sections: Points, panel: Panel) -> RgbImage:
    """`sections`, (n, 2, 2), are the two ends of equally spaced rows of the panel."""
    row_count, column_count = SUPERSAMPLING * np.array(panel.shape)
    rows = CubicSpline(np.linspace(0, 1, len(sections)), sections, bc_type="natural")(np.linspace(0, 1, row_count))
    return sample_image(photo, np.linspace(rows[:, 0], rows[:, 1], column_count, axis=1), cv2.BORDER_REPLICATE)


def extract_shading(image: RgbImage, panel: Panel, exclusions: list[list[float]]) -> FloatArray:
    """`exclusions` are boxes round buttons and the like: left, top, right and bottom as shares of the panel."""
    height, width = image.shape[:2]
    log_luminance = np.log(image.mean(axis=2, dtype=np.float32) + LUMINANCE_OFFSET)
    is_fabric = erode_mask(log_luminance < np.median(log_luminance) + MAX_LOG_LUMINANCE, 3)
    for left, top, right, bottom in exclusions:
        is_fabric[round(top * height) : round(bottom * height), round(left * width) : round(right * width)] = False
    shading = fill_unknown(log_luminance[..., None], is_fabric)[..., 0]
    if panel.is_limb:
        shading -= cv2.blur(median_filter(shading, (SEAM_ROW_COUNT, 1)), (1, SEAM_ROW_COUNT // 3))
    shading = _remove_lighting(shading)
    shading *= smoothstep(0, BORDER_FADE_PIXELS, np.minimum(np.arange(width), np.arange(width)[::-1]) + 1)
    shading = _smooth_along_folds(_remove_weave(shading / shading.std()))
    shading = resize_image(_remove_mottling(shading / shading.std()), panel.shape)
    limits = shading.std() * np.where(shading < 0, MAX_SHADOW, MAX_HIGHLIGHT)
    shading = (limits * np.tanh(shading / limits)).astype(np.float32)
    return shading / np.sqrt(np.mean(shading**2))


def _remove_lighting(shading: FloatArray) -> FloatArray:
    """Subtract the local median. The mean would leave a bright halo round each fold, which looks like satin."""
    reduced = resize_image(shading, (len(shading) // LIGHTING_REDUCTION, shading.shape[1] // LIGHTING_REDUCTION))
    lighting = blur_image(median_filter(reduced, LIGHTING_WINDOW_PIXELS // LIGHTING_REDUCTION, mode="nearest"), 3)
    return shading - resize_image(lighting, shading.shape)


def _remove_weave(shading: FloatArray) -> FloatArray:
    levels = np.clip(128 + LEVELS_PER_DEVIATION * shading, 0, 255).astype(np.uint8)
    weave_deviation = 1.5 * float(np.median(np.abs(levels - blur_image(levels, 1.5))))
    return cv2.fastNlMeansDenoising(levels, None, DENOISING_STRENGTH * weave_deviation, 7, 11).astype(np.float32) - 128


def _smooth_along_folds(shading: FloatArray) -> FloatArray:
    return smear_along(shading, measure_fold_angles(shading[None], FOLD_WINDOW_PIXELS), SMEAR_RADIUS_PIXELS)


def _remove_mottling(shading: FloatArray) -> FloatArray:
    """Flatten the fabric between folds, whose faint unevenness would look like stains on another garment."""
    energy = blur_image(shading**2, FOLD_WINDOW_PIXELS)
    return shading * energy / (energy + MOTTLING_ENERGY)

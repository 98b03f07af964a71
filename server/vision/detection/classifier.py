"""Classification of a garment by type, and the category and season that follow from it."""

from collections import defaultdict
from collections.abc import Mapping
from typing import TypeVar

import numpy as np
from PIL import Image
from scipy.special import softmax

from vision.arrays import FloatArray, RgbaImage, RgbImage
from vision.detection.garment_types import CATEGORY_BY_TYPE, GarmentType
from vision.detection.network import run_network
from vision.labels import Category

Label = TypeVar("Label")

# A pale grey, like a shop's backdrop, on which white garments keep their outline.
CUTOUT_BACKGROUND = (224, 224, 224)
CUTOUT_MARGIN_RATIO = 0.05
# Tops outnumber outerwear in the training data, so the network leans towards them.
CATEGORY_PRIORS = {Category.OUTERWEAR: 2}


def flatten_cutout(cutout: RgbaImage, background: tuple[int, int, int] = CUTOUT_BACKGROUND) -> RgbImage:
    """Composite `cutout` on the colour `background`, with a margin."""
    garment = Image.fromarray(cutout)
    margin = round(CUTOUT_MARGIN_RATIO * max(garment.size))
    canvas = Image.new("RGB", (garment.width + 2 * margin, garment.height + 2 * margin), background)
    canvas.paste(garment, (margin, margin), garment)
    return np.array(canvas)


def compute_type_probabilities(type_logits: FloatArray) -> dict[GarmentType, float]:
    priors = [CATEGORY_PRIORS.get(CATEGORY_BY_TYPE[garment_type], 1) for garment_type in GarmentType]
    return dict(zip(GarmentType, softmax(type_logits + np.log(priors)).tolist(), strict=True))


def classify_garment(image: RgbImage | RgbaImage) -> dict[GarmentType, float]:
    """Return the probability of each type for a photo or a cut-out."""
    prediction = run_network(flatten_cutout(image) if image.shape[2] == 4 else image)
    return compute_type_probabilities(prediction.type_logits)


def select_label(
    probabilities: Mapping[GarmentType, float], label_by_type: Mapping[GarmentType, Label], min_probability: float
) -> Label | None:
    """Return the label whose types have the highest total probability, or None if that is below `min_probability`."""
    totals: dict[Label, float] = defaultdict(float)
    for garment_type, label in label_by_type.items():
        totals[label] += probabilities.get(garment_type, 0)
    best_label = max(totals, key=lambda label: totals[label])
    return best_label if totals[best_label] >= min_probability else None

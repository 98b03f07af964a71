"""Classification of a garment by type, and the category and season that follow from it."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import TypeVar

import numpy as np
from PIL import Image
from scipy.special import softmax

from vision.arrays import FloatArray, RgbaImage, RgbImage
from vision.detection.garment_types import CATEGORY_BY_TYPE, GarmentType
from vision.detection.network import Prediction, run_classifier, run_segmenter
from vision.labels import Category

Label = TypeVar("Label")

# A pale grey, like a shop's backdrop, on which white garments keep their outline.
CUTOUT_BACKGROUND = (224, 224, 224)
CUTOUT_MARGIN_RATIO = 0.05
# Tops outnumber outerwear in the training data, so both networks lean towards them, the classifier more.
SEGMENTER_OUTERWEAR_PRIOR = 2
ENSEMBLE_OUTERWEAR_PRIOR = 4
# The classifier's share of the ensemble's logits.
CLASSIFIER_WEIGHT = 0.33


def flatten_cutout(cutout: RgbaImage, background: tuple[int, int, int] = CUTOUT_BACKGROUND) -> RgbImage:
    """Composite `cutout` on the colour `background`, with a margin."""
    garment = Image.fromarray(cutout)
    margin = round(CUTOUT_MARGIN_RATIO * max(garment.size))
    canvas = Image.new("RGB", (garment.width + 2 * margin, garment.height + 2 * margin), background)
    canvas.paste(garment, (margin, margin), garment)
    return np.array(canvas)


def compute_type_probabilities(type_logits: FloatArray, outerwear_prior: float) -> dict[GarmentType, float]:
    is_outerwear = np.array([CATEGORY_BY_TYPE[garment_type] == Category.OUTERWEAR for garment_type in GarmentType])
    return dict(zip(GarmentType, softmax(type_logits + is_outerwear * np.log(outerwear_prior)).tolist(), strict=True))


def classify_garment(cutout: RgbaImage) -> dict[GarmentType, float]:
    """Return the probability of each type from one pass of the segmenter: faster than `classify_views`."""
    return compute_type_probabilities(run_segmenter(flatten_cutout(cutout)).type_logits, SEGMENTER_OUTERWEAR_PRIOR)


def classify_views(predictions: Sequence[Prediction]) -> dict[GarmentType, float]:
    """Return the probability of each type from both networks, given the segmenter's passes over views of a garment."""
    segmenter_logits = np.mean([prediction.type_logits for prediction in predictions], axis=0)
    classifier_logits = np.mean([run_classifier(prediction.batch) for prediction in predictions], axis=0)
    type_logits = CLASSIFIER_WEIGHT * classifier_logits + (1 - CLASSIFIER_WEIGHT) * segmenter_logits
    return compute_type_probabilities(type_logits, ENSEMBLE_OUTERWEAR_PRIOR)


def select_label(
    probabilities: Mapping[GarmentType, float], label_by_type: Mapping[GarmentType, Label], min_probability: float
) -> Label | None:
    """Return the label whose types have the highest total probability, or None if that is below `min_probability`."""
    totals: dict[Label, float] = defaultdict(float)
    for garment_type, label in label_by_type.items():
        totals[label] += probabilities.get(garment_type, 0)
    best_label = max(totals, key=lambda label: totals[label])
    return best_label if totals[best_label] >= min_probability else None

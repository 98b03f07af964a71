"""Classification losses. A shop photo has only a category; a home photo also has a garment type."""

from collections.abc import Mapping

import numpy as np
import torch
from torch import Tensor

from training.garments.photos import LabelledPhoto
from vision.detection.garment_types import CATEGORY_BY_TYPE, GarmentType

LABEL_SMOOTHING = 0.05


def encode_labels(photo: LabelledPhoto | None) -> dict[str, np.ndarray]:
    """Return one flag per GarmentType for the photo's category, and one for its type."""
    category = photo.category if photo else None
    garment_type = photo.garment_type if photo else None
    return {
        "category_flags": np.array([CATEGORY_BY_TYPE[candidate] == category for candidate in GarmentType]),
        "type_flags": np.array([candidate == garment_type for candidate in GarmentType]),
    }


def compute_cross_entropy(type_logits: Tensor, flags: Tensor) -> Tensor:
    """Cross-entropy of the summed probability of the flagged types. Rows without a flag are ignored."""
    is_labelled = flags.any(dim=1)
    log_probabilities = type_logits[is_labelled].log_softmax(dim=1)
    log_likelihood = log_probabilities.masked_fill(~flags[is_labelled], -torch.inf).logsumexp(dim=1)
    return -torch.lerp(log_likelihood, log_probabilities.mean(dim=1), LABEL_SMOOTHING).sum() / len(flags)


def compute_label_losses(type_logits: Tensor, labels: Mapping[str, Tensor]) -> Tensor:
    """Return the type loss and the category loss, weighted equally, for a batch of `encode_labels` results."""
    return torch.stack(
        [compute_cross_entropy(type_logits, labels[key]) / 2 for key in ("type_flags", "category_flags")]
    )

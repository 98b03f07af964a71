"""Recovers feet that lie below the pose detector's crop, as long legs seen from a low camera do."""

import numpy as np

from vision.arrays import RgbImage
from vision.avatar.landmarks import Joint, is_same_person
from vision.avatar.networks import PersonEstimate, estimate_person
from vision.layer import Box
from vision.raster import keep_largest_component

# The model gives toes that it could not see a lower visibility.
MIN_TOE_VISIBILITY = 0.85
# Of the image's height, on every side. The detector's crop is more generous around a smaller figure.
PADDING_SHARE = 0.25
# In torso lengths. Two estimates of the same soles differ by less.
MIN_SOLE_DROP = 0.2


def recover_feet(image: RgbImage, subject: PersonEstimate) -> PersonEstimate:
    """Return the estimate from a padded `image` if it finds the feet clearly lower than `subject`, else `subject`."""
    landmarks = subject.landmarks
    visibility = landmarks.get_visibility(Joint.TOE).mean()
    if visibility > MIN_TOE_VISIBILITY or (retried := _estimate_with_padding(image)) is None:
        return subject
    retried_visibility = retried.landmarks.get_visibility(Joint.TOE).mean()
    if not is_same_person(retried.landmarks, landmarks) or retried_visibility < MIN_TOE_VISIBILITY:
        return subject
    sole_y, retried_sole_y = (Box.from_mask(keep_largest_component(each.mask)).bottom for each in (subject, retried))
    return retried if retried_sole_y - sole_y > MIN_SOLE_DROP * landmarks.torso_length else subject


def _estimate_with_padding(image: RgbImage) -> PersonEstimate | None:
    padding = round(PADDING_SHARE * len(image))
    estimate = estimate_person(np.pad(image, ((padding, padding), (padding, padding), (0, 0)), mode="edge"))
    if estimate is None:
        return None
    landmarks = estimate.landmarks.transform(1, np.full(2, -padding))
    return PersonEstimate(landmarks, estimate.mask[padding:-padding, padding:-padding])

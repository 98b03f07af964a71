"""Relabels the dark inside of a collar, which the parser takes for hair. Distances are in pixels."""

from dataclasses import replace

import numpy as np

from vision.avatar.head_mask import select_beard
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_shoulder_heights
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box
from vision.raster import dilate_mask, keep_seeded_components, open_mask

MIN_LOCK_RADIUS = 3
SIDEBURN_WIDTH = 5
COLLAR_REACH = 3
# In face widths. A beard has no sharper corner.
BEARD_CORNER_RADIUS = 0.3
# In neck radii from its axis.
MAX_GOATEE_OFFSET = 0.6
MAX_COLLAR_OFFSET = 1.6
# In torso lengths from the shoulder line.
MAX_COLLAR_DEPTH = 0.12
# In torso lengths around the chin.
CROP_MARGIN = 0.5


def repair_neck_labels(subject: Subject) -> Subject:
    margin = CROP_MARGIN * subject.measurement.shape.torso_length
    box = Box.from_points(subject.measurement.shape.chin, margin).intersect(CANVAS)
    label_map = subject.label_map.copy()
    label_map[box.get_slices(CANVAS)][select_collar_shadows(subject, box)] = Region.UPPER
    return replace(subject, label_map=label_map)


def select_collar_shadows(subject: Subject, box: Box) -> np.ndarray:
    """Return the hair at the collar that neither hangs from the scalp nor has the round outline of a beard."""
    crop = box.get_slices(CANVAS)
    below_mouth = np.arange(box.top, box.bottom)[:, None] >= subject.figure.landmarks.get_centre(Joint.MOUTH)[1]
    face, hair = subject.figure.face[crop], subject.label_map[crop] == Region.HAIR
    is_anchor = ~below_mouth | (compute_shoulder_heights(subject, box) < -MAX_COLLAR_DEPTH)
    sideburns = dilate_mask(face, SIDEBURN_WIDTH) & select_beard(subject).any()
    locks = keep_seeded_components(open_mask(hair & ~sideburns, MIN_LOCK_RADIUS), is_anchor)
    loose = hair & below_mouth & ~dilate_mask(locks, 2 * MIN_LOCK_RADIUS)
    beard = open_mask(face | loose, BEARD_CORNER_RADIUS * subject.figure.landmarks.face_width)
    offsets = np.abs(subject.measurement.neck.compute_offsets(box))
    corners = loose & ~dilate_mask(beard, 1) & (offsets > MAX_GOATEE_OFFSET)
    is_lock = dilate_mask(locks, 2 * MIN_LOCK_RADIUS + 1) | (offsets > MAX_COLLAR_OFFSET)
    corners &= ~keep_seeded_components(corners, is_lock)
    return keep_seeded_components(corners, dilate_mask(subject.label_map[crop] == Region.UPPER, COLLAR_REACH))

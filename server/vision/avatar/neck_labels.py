"""Repairs the labels beside the neck, where hair, skin and collars have the same colours. Distances are in pixels."""

from dataclasses import replace

import numpy as np

from vision.avatar.head_mask import select_beard
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_shoulder_heights
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import EPSILON
from vision.layer import CANVAS, Box
from vision.raster import blur_image, dilate_mask, keep_seeded_components, open_mask

MIN_LOCK_RADIUS = 3
SIDEBURN_WIDTH = 5
COLLAR_REACH = 3
JAW_MARGIN = 3
MIN_LOCK_AREA = 60
DETAIL_SIGMA = 2.0
# In face widths. A beard has no sharper corner.
BEARD_CORNER_RADIUS = 0.3
# In neck radii from its axis.
MAX_GOATEE_OFFSET = 0.6
MIN_LOCK_OFFSET = 1.05
MAX_COLLAR_OFFSET = 1.6
# In torso lengths from the shoulder line.
MIN_LOCK_HEIGHT = 0.05
MAX_COLLAR_DEPTH = 0.12
# In torso lengths around the chin.
CROP_MARGIN = 0.5
# Median detail in CIELAB lightness, above which skin colour is fair hair.
MAX_SKIN_DETAIL = 3.0


def repair_neck_labels(subject: Subject) -> Subject:
    margin = CROP_MARGIN * subject.measurement.shape.torso_length
    box = Box.from_points(subject.measurement.shape.chin, margin).intersect(CANVAS)
    label_map = subject.label_map.copy()
    cropped_labels = label_map[box.get_slices(CANVAS)]
    cropped_labels[select_fair_locks(subject, box)] = Region.HAIR
    cropped_labels[select_collar_shadows(subject, box)] = Region.UPPER
    skin = replace(subject.measurement.skin, torso=subject.measurement.skin.torso & (label_map == Region.SKIN))
    return replace(subject, label_map=label_map, measurement=replace(subject.measurement, skin=skin))


def select_fair_locks(subject: Subject, box: Box) -> np.ndarray:
    """Return the skin colour beside the neck that has the texture of hair."""
    crop, offsets = box.get_slices(CANVAS), subject.measurement.neck.compute_offsets(box)
    skin = subject.measurement.skin.torso[crop] & ~dilate_mask(subject.figure.face[crop], JAW_MARGIN)
    skin &= _select_below_mouth(subject, box) & (compute_shoulder_heights(subject, box) > MIN_LOCK_HEIGHT)
    lightness, locks = subject.figure.lab_image[crop][..., 0], np.zeros_like(skin)
    near_top = _select_near_top(subject, box)
    for sign in OUTWARD_SIGNS:
        patch = skin & (sign * offsets > MIN_LOCK_OFFSET)
        # A beige collar has texture too.
        patch &= ~keep_seeded_components(patch, near_top)
        if patch.sum() < MIN_LOCK_AREA:
            continue
        local_mean = blur_image(lightness * patch, DETAIL_SIGMA) / (blur_image(patch, DETAIL_SIGMA) + EPSILON)
        if np.median(np.abs(lightness - local_mean)[patch]) > MAX_SKIN_DETAIL:
            locks |= patch
    return locks


def select_collar_shadows(subject: Subject, box: Box) -> np.ndarray:
    """Return the hair at the collar that neither hangs from the scalp nor has the round outline of a beard."""
    crop, below_mouth = box.get_slices(CANVAS), _select_below_mouth(subject, box)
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
    return keep_seeded_components(corners, _select_near_top(subject, box))


def _select_below_mouth(subject: Subject, box: Box) -> np.ndarray:
    return np.arange(box.top, box.bottom)[:, None] >= subject.figure.landmarks.get_centre(Joint.MOUTH)[1]


def _select_near_top(subject: Subject, box: Box) -> np.ndarray:
    return dilate_mask(subject.label_map[box.get_slices(CANVAS)] == Region.UPPER, COLLAR_REACH)

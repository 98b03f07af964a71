"""Decides which hair lies in front of new clothes, and which behind the neck and shoulders."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box, Layer
from vision.raster import (
    blur_image,
    compute_inner_distance,
    dilate_mask,
    erode_mask,
    open_mask,
    smoothstep,
)

# Lengths are in torso lengths.
BEARD_THICKNESS = 0.04
# Hair that reaches this far below the shoulder line lies on the chest.
CHEST_HAIR_DEPTH = 0.06
# Heights above the shoulder line between which hair that falls behind it passes to the back layer.
BACK_HAIR_FADE = (0.15, 0.12)
THROAT_RADIUS = 0.04
CHIN_RADIUS = 0.05
# In neck radii from the neck's centre. Hair nearer to it is a beard, which stays in front.
BEARD_FADE = (0.75, 1.0)
MAX_BEARD_ROOT_OFFSET = 0.25
THROAT_HALF_WIDTH = 0.6
MIN_SPAN_SHARE = 0.7
# Factor on the chin's distance from the colour of skin, since skin shows through a short beard.
BEARD_PREFERENCE = 1.5
MIN_SCARF_SHARE = 0.8
# Distance between the sRGB colours, in 0..1, of hair and what it lies on. Below it the hair's ends cannot be matted.
MIN_CHEST_CONTRAST = 0.12
# In pixels.
CONTACT_REACH = 4
MIN_STRAND_RADIUS = 2
STRAND_REACH = 14
# The neck is narrow, and the full reach from both sides would leave none of its skin.
NECK_STRAND_REACH = 4


def is_throat_covered(subject: Subject) -> bool:
    """Return whether a headscarf or a long beard reaches from the chin to the chest."""
    shape = subject.measurement.shape
    throat = subject.figure.select_stroke(np.array([shape.chin, shape.sternal_notch]), THROAT_RADIUS)
    return bool(np.isin(subject.label_map[throat], (Region.FACE, Region.HAIR)).sum() > MIN_SCARF_SHARE * throat.sum())


def compute_shoulder_heights(subject: Subject, box: Box) -> FloatArray:
    """Return each pixel's height above the bare shoulders."""
    shape = subject.measurement.shape
    shoulder_rows = shape.compute_shoulder_rows(np.arange(box.left, box.right))
    return (shoulder_rows - np.arange(box.top, box.bottom)[:, None]) / shape.torso_length


def compute_back_share(subject: Subject, hair: np.ndarray, contrast: Mask, box: Box) -> Mask:
    """Return 1 where `hair` goes behind the shoulders: it ends there, or its ends blend into the old clothes."""
    heights, offsets = compute_shoulder_heights(subject, box), subject.measurement.neck.compute_offsets(box)
    below_chin = np.arange(box.top, box.bottom)[:, None] > subject.measurement.shape.chin[1]
    has_scarf = is_throat_covered(subject)
    on_throat = hair & below_chin & (np.abs(offsets) < MAX_BEARD_ROOT_OFFSET)
    has_beard = _is_beard(subject, on_throat, box)
    loose_share = smoothstep(*BEARD_FADE, np.abs(offsets)) if has_beard else np.ones(box.shape, np.float32)
    on_chest = hair & (heights < -CHEST_HAIR_DEPTH) & (loose_share > 0.5)
    ends = on_chest & ~erode_mask(hair, 2)
    is_moved = np.zeros(box.shape, bool)
    for is_on_side in (offsets < 0, offsets >= 0):
        is_long = (erode_mask(on_chest, 2) & is_on_side).any()
        if not (is_long and (has_scarf or np.median(contrast[ends & is_on_side]) >= MIN_CHEST_CONTRAST)):
            is_moved |= is_on_side
    if not (has_scarf or has_beard):
        # What crosses the throat is a choker, a collar or the shadow of the jaw.
        band = on_throat & _select_crossing_rows(subject, hair, offsets, box)
        is_moved |= dilate_mask(band, subject.measurement.neck.radius) & (np.abs(offsets) < 1)
    height_shares = np.maximum(smoothstep(*BACK_HAIR_FADE, heights), blur_image(below_chin & ~has_beard, 1.5))
    is_clear = select_clear_of_face(subject, box)
    if not (has_scarf or has_beard):
        is_clear |= below_chin
    return blur_image(is_moved, 1) * loose_share * blur_image(is_clear, 1.5) * height_shares


def _select_crossing_rows(subject: Subject, hair: np.ndarray, offsets: FloatArray, box: Box) -> np.ndarray:
    """Return the rows under the jaw, and those in which `hair` spans the throat. A ponytail covers only one side."""
    shape, rows = subject.measurement.shape, np.arange(box.top, box.bottom)[:, None]
    is_middle = np.abs(offsets) < THROAT_HALF_WIDTH
    is_spanned = (hair & is_middle).sum(axis=1, keepdims=True) > MIN_SPAN_SHARE * is_middle.sum(axis=1, keepdims=True)
    return (rows < shape.chin[1] + BEARD_THICKNESS * shape.torso_length) | is_spanned & (rows < shape.sternal_notch[1])


def _is_beard(subject: Subject, under_chin: np.ndarray, box: Box) -> bool:
    """A beard continues on the chin. The shadow of the jaw and a strand on the throat do not."""
    figure, shape = subject.figure, subject.measurement.shape
    chin = figure.face & figure.select_stroke(shape.chin, CHIN_RADIUS)
    if not (under_chin.any() and chin.any()):
        return False
    colour = np.median(figure.lab_image[chin], axis=0)
    references = (figure.lab_image[box.get_slices(CANVAS)][under_chin], figure.lab_image[select_face_skin(figure)])
    to_hair, to_skin = (np.linalg.norm(colour - np.median(colours, axis=0)) for colours in references)
    return bool(to_hair < BEARD_PREFERENCE * to_skin)


def select_moved_strands(subject: Subject, front: Layer, torso: np.ndarray, box: Box) -> np.ndarray:
    """Return the hair that lay on `torso` and is not in `front`, with the strands and shadows on the skin beside it."""
    is_moved = (subject.label_map[box.get_slices(CANVAS)] == Region.HAIR) & (front.crop_to(box).alpha < 0.5)
    locks = open_mask(is_moved & erode_mask(torso, CONTACT_REACH), MIN_STRAND_RADIUS)
    reach = np.where(compute_shoulder_heights(subject, box) > 0, NECK_STRAND_REACH, STRAND_REACH)
    return (compute_inner_distance(~locks) <= reach) & select_clear_of_face(subject, box)


def select_clear_of_face(subject: Subject, box: Box) -> np.ndarray:
    face = subject.figure.face[box.get_slices(CANVAS)]
    return ~dilate_mask(face, BEARD_THICKNESS * subject.measurement.shape.torso_length)

"""Decides which hair lies in front of new clothes, and continues the rest behind the neck and shoulders."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.drawing import draw_convex_hull
from vision.avatar.matte import smooth_outline
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import blur_image, dilate_mask, erode_mask, open_mask, sample_image, smoothstep

# Lengths are in torso lengths.
BEARD_THICKNESS = 0.04
# Hair that reaches this far below the shoulder line lies on the chest.
CHEST_HAIR_DEPTH = 0.06
# Heights above the shoulder line between which hair that falls behind it passes to the back layer.
BACK_HAIR_FADE = (0.15, 0.12)
THROAT_RADIUS = 0.04
CHIN_RADIUS = 0.05
MAX_COLLAR_HEIGHT = 0.18
# In neck radii from the neck's centre. Hair nearer to it is a beard, which stays in front.
BEARD_FADE = (0.75, 1.0)
MAX_BEARD_ROOT_OFFSET = 0.25
# Factor on the chin's distance from the colour of skin, since skin shows through a short beard.
BEARD_PREFERENCE = 1.5
MIN_SCARF_SHARE = 0.8
# Distance between the sRGB colours, in 0..1, of hair and what it lies on. Below it the hair's ends cannot be matted.
MIN_CHEST_CONTRAST = 0.45
# In pixels. Only a solid sheet of hair can end in a visible cut; loose curls end naturally.
MIN_SHEET_RADIUS = 5
CONTACT_REACH = 4
MIN_CONTACT_WIDTH = 8
MIN_STRAND_RADIUS = 2
STRAND_REACH = 14
STRETCH_LENGTH = 70
# The share of the hair's width, from the neck outwards, that has to end on the clothes.
MIN_CONTACT_SHARE = 0.7
# From this height, in torso lengths, continued hair falls straight to the shoulder.
STRAIGHT_FALL_HEIGHT = 0.3
# In sRGB, from the median colour of the hair around the shoulders.
MAX_LOCK_COLOUR_DISTANCE = 0.4
# Continued hair is in shadow, and has this percentile of the hair's colours.
SHADOW_PERCENTILE = 25
SOLID_HAIR_ALPHA = 0.9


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
    has_beard = _is_beard(subject, hair & below_chin & (np.abs(offsets) < MAX_BEARD_ROOT_OFFSET), box)
    loose_share = smoothstep(*BEARD_FADE, np.abs(offsets)) if has_beard else np.ones(box.shape, np.float32)
    on_chest = hair & (heights < -CHEST_HAIR_DEPTH) & (loose_share > 0.5)
    ends = on_chest & ~erode_mask(hair, 2)
    is_moved = np.zeros(box.shape, bool)
    for is_on_side in (offsets < 0, offsets >= 0):
        is_long = (erode_mask(on_chest, 2) & is_on_side).any()
        if not (is_long and (has_scarf or np.median(contrast[ends & is_on_side]) >= MIN_CHEST_CONTRAST)):
            is_moved |= is_on_side
    height_shares = np.maximum(smoothstep(*BACK_HAIR_FADE, heights), blur_image(below_chin & ~has_beard, 1.5))
    return is_moved * loose_share * blur_image(_select_clear_of_face(subject, box), 1.5) * height_shares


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
    return dilate_mask(locks, STRAND_REACH) & _select_clear_of_face(subject, box)


def continue_hair(subject: Subject, hair: Layer) -> Layer:
    """Continue `hair` where the old collar and shoulders hide it, so that slimmer clothes leave no gap under it."""
    neck, torso_length = subject.measurement.neck, subject.measurement.shape.torso_length
    box = hair.box.expand(round(MAX_COLLAR_HEIGHT * torso_length)).intersect(CANVAS)
    hair = hair.crop_to(box)
    heights = compute_shoulder_heights(subject, box)
    above_chest = heights > -CHEST_HAIR_DEPTH
    locks = _select_locks(subject, hair)
    sheets = open_mask((hair.alpha > SOLID_HAIR_ALPHA) & locks, MIN_SHEET_RADIUS) & above_chest
    shoulders = np.isin(subject.label_map[box.get_slices(CANVAS)], (Region.UPPER, Region.SKIN)) & above_chest
    contacts = sheets & np.roll(shoulders, -CONTACT_REACH, axis=0) & (heights < MAX_COLLAR_HEIGHT)
    low_sheets = sheets & (heights < MAX_COLLAR_HEIGHT)
    layers = []
    for sign in OUTWARD_SIGNS:
        from_neck = sign * (np.arange(box.left, box.right) - neck.centre[0])
        rows, columns = np.nonzero(contacts & (from_neck > neck.radius))
        if len(np.unique(columns)) < MIN_CONTACT_WIDTH:
            continue
        reach = from_neck[columns].max()
        if reach > MIN_CONTACT_SHARE * from_neck[low_sheets.any(axis=0)].max():
            is_in_reach = (from_neck > 0) & (from_neck < reach + CONTACT_REACH)
            shoulder_line = (heights < 0) & above_chest
            beside_neck = sheets & (from_neck < (neck.radius + reach) / 2) & (heights < STRAIGHT_FALL_HEIGHT)
            hidden = draw_convex_hull((beside_neck | contacts | shoulder_line) & is_in_reach)
            gap = heights[rows, columns].max() * torso_length + CONTACT_REACH
            layers.append(_paint_shadowed_hair(hair, sheets, hidden))
            strands = hair.apply_mask(blur_image(locks & ~dilate_mask(shoulders, CONTACT_REACH), 1))
            layers.append(_stretch_downwards(strands, rows.max(), max(gap, 0)).apply_mask(smooth_outline(hidden)))
    return composite_layers(layers)


def _select_locks(subject: Subject, hair: Layer) -> np.ndarray:
    """Return what has the colour of the hair around the shoulders, which excludes a hat's brim."""
    is_clear = _select_clear_of_face(subject, hair.box)
    samples = is_clear & (hair.alpha > SOLID_HAIR_ALPHA)
    samples &= compute_shoulder_heights(subject, hair.box) < MAX_COLLAR_HEIGHT
    if not samples.any():
        return samples
    differences = blur_image(hair.pixels[..., :3] - hair.alpha[..., None] * np.median(hair.colour[samples], axis=0), 2)
    return is_clear & (np.linalg.norm(differences, axis=2) < MAX_LOCK_COLOUR_DISTANCE)


def _paint_shadowed_hair(hair: Layer, sheets: np.ndarray, extent: np.ndarray) -> Layer:
    colour = np.percentile(hair.colour[sheets], SHADOW_PERCENTILE, axis=0)
    return Layer.from_colour(colour, smooth_outline(extent), hair.box)


def _stretch_downwards(layer: Layer, end_row: int, distance: float) -> Layer:
    """Stretch the STRETCH_LENGTH rows above `end_row` of `layer.pixels`, which moves down by `distance`."""
    points = layer.box.create_grid() - layer.box.origin
    points[..., 1] -= np.interp(points[..., 1], (end_row - STRETCH_LENGTH, end_row), (0, distance))
    return Layer(sample_image(layer.pixels, points), layer.box)


def _select_clear_of_face(subject: Subject, box: Box) -> np.ndarray:
    face = subject.figure.face[box.get_slices(CANVAS)]
    return ~dilate_mask(face, BEARD_THICKNESS * subject.measurement.shape.torso_length)

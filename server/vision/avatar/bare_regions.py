"""Recognises a bare chest or pelvis, which parsing may label as a skin-coloured top or bottom."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import select_rows
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.avatar.subject import Subject
from vision.body.shape import SIDES
from vision.raster import dilate_mask, erode_mask, fill_unknown

# Largest differences from the person's skin in CIELAB lightness, chroma, and hue in degrees.
CHEST_TOLERANCES = (28, 12, 15)
# For a top with a visible edge, which is a step of this size in `Figure.relative_chroma`.
EDGED_CHEST_TOLERANCES = (12, 4, 7)
MIN_EDGE_CHROMA = 0.08
EDGE_WIDTH_PIXELS = 2
# Narrower, because camel and khaki trousers are common.
PELVIS_TOLERANCES = (22, 10, 13)
MIN_BARE_SHARE = 0.4
# In torso lengths. Further out, an open camel coat would count as skin.
TRUNK_RADIUS = 0.2
CHEST_RADIUS = 0.22
CHEST_LEVELS = (0.25, 0.45)
FOREARM_RADIUS = 0.1
MIN_PARSED_SKIN_SHARE = 0.7
MIN_REFERENCE_PIXEL_COUNT = 100
# Positions along the legs, and the most that two bare legs measure there per width of the hips.
LEG_POSITIONS = (0.5, 0.88)
MAX_BARE_LEG_WIDTHS = (0.8, 0.45)


def is_chest_bare(subject: Subject) -> bool:
    if _is_chest_parsed_as_skin(subject):
        return True
    tolerances = EDGED_CHEST_TOLERANCES if _has_edge_against_skin(subject) else CHEST_TOLERANCES
    return _measure_skin_share(subject, Region.UPPER, tolerances) > MIN_BARE_SHARE


def is_pelvis_bare(subject: Subject) -> bool:
    has_skin_colour = _measure_skin_share(subject, Region.LOWER, PELVIS_TOLERANCES) > MIN_BARE_SHARE
    return has_skin_colour and not _is_lower_wider_than_legs(subject)


def _is_chest_parsed_as_skin(subject: Subject) -> bool:
    figure, skin = subject.figure, subject.label_map == Region.SKIN
    chest = figure.select_spine(CHEST_RADIUS) & figure.select_levels(*CHEST_LEVELS)
    for side in SIDES:
        chest &= ~figure.select_stroke(figure.landmarks.get_arm(side)[1:], FOREARM_RADIUS)
    return bool((skin & chest).sum() > MIN_PARSED_SKIN_SHARE * (chest & (subject.label_map != Region.HAIR)).sum())


def _has_edge_against_skin(subject: Subject) -> bool:
    """A beige top meets the neck and the arms in a step of colour, which shade on a bare chest does not make."""
    top, skin = subject.label_map == Region.UPPER, subject.label_map == Region.SKIN
    boundary = top & dilate_mask(skin, 1)
    if not boundary.any():
        return False
    chroma = subject.figure.relative_chroma
    top_chroma, skin_chroma = (fill_unknown(chroma, erode_mask(mask, EDGE_WIDTH_PIXELS)) for mask in (top, skin))
    return bool(np.median(np.linalg.norm((top_chroma - skin_chroma)[boundary], axis=1)) > MIN_EDGE_CHROMA)


def _measure_skin_share(subject: Subject, region: Region, tolerances: tuple[int, ...]) -> float:
    """Return the share of `region`, between armpits and crotch, that has the colour of the face, neck or arms."""
    shape, skin, lab_image = subject.measurement.shape, subject.measurement.skin, subject.figure.lab_image
    trunk = subject.figure.select_spine(TRUNK_RADIUS) & select_rows(shape.armpits[0, 1], shape.crotch[1])
    colours = _convert_to_lch(lab_image[trunk & (subject.label_map == region)])
    is_skin = np.zeros(len(colours), bool)
    for reference in (select_face_skin(subject.figure), skin.torso, skin.arms[0] | skin.arms[1]):
        if reference.sum() >= MIN_REFERENCE_PIXEL_COUNT:
            skin_colour = np.median(_convert_to_lch(lab_image[reference]), axis=0)
            is_skin |= (np.abs(colours - skin_colour) <= tolerances).all(axis=1)
    return int(is_skin.sum()) / max(len(colours), 1)


def _is_lower_wider_than_legs(subject: Subject) -> bool:
    shape = subject.measurement.shape
    rows = np.mean([leg.compute_centres(LEG_POSITIONS)[:, 1] for leg in shape.legs], axis=0)
    widths = (subject.label_map == Region.LOWER).sum(axis=1).take(rows.astype(int), mode="clip")
    return bool((widths / np.ptp(shape.compute_edges(shape.hip_centre[1])) > MAX_BARE_LEG_WIDTHS).any())


def _convert_to_lch(lab_colours: FloatArray) -> FloatArray:
    lightness, redness, yellowness = lab_colours.T
    return np.column_stack([lightness, np.hypot(redness, yellowness), np.degrees(np.arctan2(yellowness, redness))])

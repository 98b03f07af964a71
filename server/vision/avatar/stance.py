"""Builds the legs and feet on which a person stands once the lower garment is replaced. Lengths are in torso lengths.

Crossed, striding and hidden legs are straightened. A foot that is not intact is replaced by the other one, mirrored,
or by a plain shoe.
"""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.feet import TOE_HEIGHT
from vision.avatar.foot_layers import FootCutout, cut_out_foot, join_foot_to_leg
from vision.avatar.legs import paint_leg
from vision.avatar.plain_shoe import WHITE, draw_plain_shoe
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_tone import SkinTone, convert_to_log
from vision.avatar.straight_legs import is_standing, straighten_legs
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.parts import SkinPart, Stance
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.geometry import compute_angle
from vision.layer import CANVAS, Box
from vision.warp.shoe import warp_shoe

MAX_MOVABLE_WIDTH = 0.36
MIN_MOVABLE_HEIGHT_PIXELS = 50
MAX_MOVABLE_TILT_RADIANS = np.radians(12)
MAX_MOVABLE_SKIN_SHARE = 0.8
MAX_SKIN_SHARE = 0.25
# A paler shoe is taken to be white, with a colour cast.
MAX_COLOURED_LUMINANCE = 0.55
# Distance in log chromaticity from the skin tone, below which a foot is bare.
MIN_SKIN_DISTANCE = 0.33


def build_stance(subject: Subject, tone: SkinTone) -> Stance:
    shape, regions = subject.measurement.shape, subject.measurement.feet
    own_feet = [cut_out_foot(subject, side) for side in SIDES]
    movable_feet = [foot for side, foot in enumerate(own_feet) if foot and _is_movable(subject, foot, side)]
    # In a stride, the nearer foot is flat on the floor.
    spare_foot = max(movable_feet, key=lambda foot: foot.layer.box.bottom, default=None)

    legs: tuple[SkinPart, ...] = ()
    are_ankles_located = all(region.opening is not None or region.has_bare_ankle for region in regions)
    if not (are_ankles_located and is_standing(shape)):
        shape, own_feet = straighten_legs(shape), [None, None]
        legs = tuple(_synthesize_leg(subject, shape, tone, side) for side in SIDES)
    feet = [own_feet[side] or (spare_foot and _place_spare_foot(spare_foot, shape, side)) for side in SIDES]
    layers = [join_foot_to_leg(foot, shape.legs[side]) for side, foot in enumerate(feet) if foot]
    if len(layers) < len(SIDES):
        shoe = draw_plain_shoe(_estimate_shoe_colour(subject, tone))
        layers = [warp_shoe(shoe, shape, side) for side in SIDES]
    return Stance(shape, legs, tuple(layers))


def _is_movable(subject: Subject, foot: FootCutout, side: int) -> bool:
    """Return whether `foot` suits another leg: it is a whole shoe, upright and seen from the front."""
    shape, crop = subject.measurement.shape, foot.layer.box.get_slices(CANVAS)
    _, knee, ankle = shape.legs[side].joints
    return bool(
        foot.layer.box.shape[1] < MAX_MOVABLE_WIDTH * shape.torso_length
        and foot.height > MIN_MOVABLE_HEIGHT_PIXELS
        and abs(compute_angle(ankle - knee)) < MAX_MOVABLE_TILT_RADIANS
        and (subject.measurement.skin.legs[side][crop] * foot.layer.alpha).sum()
        < MAX_MOVABLE_SKIN_SHARE * foot.layer.alpha.sum()
    )


def _place_spare_foot(foot: FootCutout, shape: BodyShape, side: int) -> FootCutout:
    turned_out = foot.flip_horizontally() if foot.turnout * OUTWARD_SIGNS[side] < 0 else foot
    return turned_out.move_under_leg(shape.legs[side], shape.feet[side].outline[:, 1].max())


def _synthesize_leg(subject: Subject, shape: BodyShape, tone: SkinTone, side: int) -> SkinPart:
    surface = build_limb_surface(Surface.LEG, shape.legs[side], side, shape.torso_length)
    return paint_leg(subject, np.zeros_like(subject.figure.silhouette), surface, tone)


def _estimate_shoe_colour(subject: Subject, tone: SkinTone) -> FloatArray:
    """Return the colour of the toes, or white if they are hidden or bare."""
    left_foot, right_foot = subject.measurement.feet
    feet = left_foot.mask | right_foot.mask
    feet[: round(Box.from_mask(feet).bottom - TOE_HEIGHT * subject.measurement.shape.torso_length)] = False
    shoes = feet & (subject.label_map == Region.SHOES)
    if shoes.sum() <= (1 - MAX_SKIN_SHARE) * feet.sum():
        return WHITE
    colour = np.median(subject.photo[shoes], axis=0) / 255
    is_skin = np.ptp(convert_to_log(colour) - tone.log_colour) < MIN_SKIN_DISTANCE
    return WHITE if is_skin or colour.mean() > MAX_COLOURED_LUMINANCE else colour

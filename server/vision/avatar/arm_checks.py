"""Decides whether a photographed arm and hand can be shown with new clothes. Lengths are in torso lengths."""

import numpy as np

from vision.arrays import Points, RgbImage
from vision.avatar.arm_marks import measure_hue_shifts
from vision.avatar.arm_proportions import has_bare_arms, is_forearm_plausible
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.figure import LIGHTNESS_OFFSET
from vision.avatar.landmarks import KNUCKLE_INDICES, PALM_CHAIN, THUMB_JOINT_INDEX, Joint
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.geometry import compute_angle, compute_distance, interpolate_points
from vision.layer import CANVAS, Box
from vision.raster import blur_image, erode_mask, open_mask

# Of the upper arm and the forearm. Angles are in radians from straight down, away from the body.
MIN_HANGING_ANGLES = (-0.12, -0.4)
MAX_HANGING_ANGLES = (0.55, 0.7)
# A shorter bone points at the camera.
MIN_HANGING_LENGTHS = (0.45, 0.4)
MAX_HANGING_BEND = 0.6
# From the side of the torso to the elbow's centre, in elbow radii.
MIN_ELBOW_CLEARANCE = 0.5
# Between the wrists that the pose model and the hand model report.
MAX_WRIST_DISAGREEMENT = 0.08
# From the wrist to the furthest fingertip. A fist or a gripping hand is shorter.
MIN_FINGER_REACH = 0.26
FINGER_RADIUS = 0.035
PALM_RADIUS = 0.035
WRIST_RADIUS = 0.075
HAND_MARGIN = 0.08
# Shares of the way from the wrist to the knuckles. A cuff may cover what comes before.
PALM_RANGE = (0.3, 0.7)
# Shares of the finger bones and of the palm that were parsed as skin.
MIN_FINGER_COVERAGE = 0.8
MIN_PALM_COVERAGE = 0.7
# In squared torso lengths. A whole hand covers about 0.035.
MIN_HAND_AREA = 0.025
# More skin colour than this around the hand is a bag, a belt or a print.
MAX_STRAY_AREA = 0.0004
# Area per squared reach. A hand around a bag's handle is broader.
MAX_HAND_FULLNESS = 0.52
# Pixels that smoothing changes, per pixel of the hand's outline. A ragged outline includes bits of a print.
MAX_RAGGEDNESS = 0.2
OUTLINE_SIGMA_PIXELS = 1.5
# Skin that exceeds the arm's median CIELAB lightness by a step, on more than its share, is a patch of sunlight.
SUNLIGHT_STEPS = np.array([25.0, 45.0])
MAX_SUNLIT_SHARES = (0.06, 0.015)
RIM_WIDTH_PIXELS = 3
# RMS of the log lightness between these two blurs. Most hands measure 0.02 to 0.05.
MAX_HAND_DETAIL = 0.058
DETAIL_SIGMAS_PIXELS = (0.7, 1.6)
# Relative to a pixel's brightest channel plus BRIGHTNESS_OFFSET. Red knuckles reach 0.1.
MAX_HAND_HUE_SHIFT = 0.13
BRIGHTNESS_OFFSET = 0.1
MAX_DISCOLOURED_SHARE = 0.03
MIN_FINGER_RADIUS_PIXELS = 2.5
# Of the hand's area. The fingertips of a whole hand make up less than 0.01.
MAX_SLIVER_SHARE = 0.0115
# In luma, from the 10th to the 90th percentile of the hand's pixels. A ratio would reject dark skin for its highlights.
MAX_EVEN_LIGHT_RANGE = 0.31


def is_arm_intact(subject: Subject, side: int) -> bool:
    return (
        is_arm_hanging(subject.measurement.shape, side)
        and is_forearm_plausible(subject.measurement.shape, side)
        and is_hand_intact(subject, side)
        and not _has_sunlit_patches(subject, side)
        and not _is_hand_blotchy(subject, side)
        and not _is_hand_discoloured(subject, side)
        and not _is_hand_frayed(subject, side)
    )


def shows_arm_tone(subject: Subject, side: int) -> bool:
    """Return whether the arm is bare and intact, so that a generated substitute should have its colour."""
    return has_bare_arms(subject.measurement) and is_arm_intact(subject, side)


def is_arm_hanging(shape: BodyShape, side: int) -> bool:
    bones = np.diff(shape.arms[side].joints, axis=0) / shape.torso_length
    angles = OUTWARD_SIGNS[side] * np.array([compute_angle(bone) for bone in bones])
    return bool(
        ((angles > MIN_HANGING_ANGLES) & (angles < MAX_HANGING_ANGLES)).all()
        and np.ptp(angles) < MAX_HANGING_BEND
        and (np.linalg.norm(bones, axis=1) > MIN_HANGING_LENGTHS).all()
    )


def is_elbow_behind_torso(shape: BodyShape, side: int) -> bool:
    """Arms are drawn in front of the clothes, where such an arm would hide the waist."""
    arm = shape.arms[side]
    elbow_x, elbow_y = arm.compute_centres(0.5)
    clearance = OUTWARD_SIGNS[side] * (elbow_x - shape.compute_edges(elbow_y)[side])
    return bool(clearance < MIN_ELBOW_CLEARANCE * arm.compute_radii(0.5))


def is_hand_intact(subject: Subject, side: int) -> bool:
    """Return whether the hand is open, wholly in view, and parsed without anything that it touches."""
    landmarks = subject.figure.landmarks
    hand, torso_length = landmarks.hands[side], landmarks.torso_length
    return (
        hand is not None
        and compute_distance(hand[0], landmarks.get_pair(Joint.WRIST)[side]) < MAX_WRIST_DISAGREEMENT * torso_length
        and _measure_reach(hand) > MIN_FINGER_REACH * torso_length
        and _does_skin_match_hand(subject.measurement.skin.arms[side], hand, torso_length)
    )


def is_hand_evenly_lit(subject: Subject, side: int) -> bool:
    """Deep shadows on a hand are curled fingers, hard light, or clothes that show between the fingers."""
    photo, skin, hand = _crop_hanging_arm(subject, side)
    luma = photo[hand & erode_mask(skin, RIM_WIDTH_PIXELS - 1)] / 255 @ LUMINANCE_WEIGHTS
    return bool(np.ptp(np.percentile(luma, [10, 90])) < MAX_EVEN_LIGHT_RANGE)


def _has_sunlit_patches(subject: Subject, side: int) -> bool:
    lightness = subject.figure.lab_image[erode_mask(subject.measurement.skin.arms[side], RIM_WIDTH_PIXELS), 0]
    return bool(((lightness[:, None] > np.median(lightness) + SUNLIGHT_STEPS).mean(axis=0) > MAX_SUNLIT_SHARES).any())


def _is_hand_blotchy(subject: Subject, side: int) -> bool:
    """Hard shadows, or a print between the fingers, look ragged on another background."""
    hand = subject.figure.landmarks.hands[side]
    if hand is None:
        return False
    crop = (
        Box.from_points(hand, HAND_MARGIN * subject.figure.landmarks.torso_length / 2)
        .intersect(CANVAS)
        .get_slices(CANVAS)
    )
    log_lightness = np.log(subject.figure.lab_image[crop][..., 0] + LIGHTNESS_OFFSET)
    fine, coarse = (blur_image(log_lightness, sigma) for sigma in DETAIL_SIGMAS_PIXELS)
    detail = (fine - coarse)[erode_mask(subject.measurement.skin.arms[side][crop], RIM_WIDTH_PIXELS)]
    return bool(np.square(detail).sum() > len(detail) * MAX_HAND_DETAIL**2)


def _is_hand_discoloured(subject: Subject, side: int) -> bool:
    """Coloured cloth shows between the fingers and reflects on them."""
    photo, skin, hand = _crop_hanging_arm(subject, side)
    inner_skin = erode_mask(skin, RIM_WIDTH_PIXELS - 1)
    colours, samples = (photo[mask] / np.float32(255) for mask in (inner_skin & hand, inner_skin))
    shifts = measure_hue_shifts(colours, samples) / (colours.max(axis=1) + BRIGHTNESS_OFFSET)
    return bool((shifts > MAX_HAND_HUE_SHIFT).sum() > MAX_DISCOLOURED_SHARE * len(shifts))


def _is_hand_frayed(subject: Subject, side: int) -> bool:
    """Highlights that were parsed as backdrop leave slivers of skin that are thinner than a finger."""
    _, skin, hand = _crop_hanging_arm(subject, side)
    return bool((hand & ~open_mask(skin, MIN_FINGER_RADIUS_PIXELS)).sum() > MAX_SLIVER_SHARE * hand.sum())


def _crop_hanging_arm(subject: Subject, side: int) -> tuple[RgbImage, np.ndarray, np.ndarray]:
    """Return the photo around the arm's skin, that skin, and its part below the wrist."""
    skin, wrist = subject.measurement.skin.arms[side], subject.measurement.shape.arms[side].joints[2]
    crop = Box.from_mask(skin).expand(RIM_WIDTH_PIXELS).intersect(CANVAS).get_slices(CANVAS)
    return subject.photo[crop], skin[crop], (skin & select_rows(wrist[1]))[crop]


def _is_outline_ragged(skin: np.ndarray, zone: np.ndarray) -> bool:
    changes = (blur_image(skin, OUTLINE_SIGMA_PIXELS) > 0.5) != skin
    outline = skin & ~erode_mask(skin, 1)
    return bool(changes[zone].sum() > MAX_RAGGEDNESS * outline[zone].sum())


def _measure_reach(hand: Points) -> float:
    return max(compute_distance(hand[0], point) for point in hand)


def _does_skin_match_hand(skin: np.ndarray, hand: Points, torso_length: float) -> bool:
    box = Box.from_points(hand, HAND_MARGIN * torso_length)
    if box.intersect(CANVAS) != box:
        return False
    skin, hand = skin[box.get_slices(CANVAS)], hand - box.origin
    wrist, knuckles = hand[0], (2 * hand[KNUCKLE_INDICES].mean(axis=0) + hand[THUMB_JOINT_INDEX]) / 3
    palm_axis = interpolate_points(PALM_RANGE, (0, 1), np.array([wrist, knuckles]))
    outline = draw_fingers(hand, FINGER_RADIUS * torso_length, box.shape)
    outline |= draw_stroke(hand[PALM_CHAIN], FINGER_RADIUS * torso_length, box.shape)
    outline |= draw_stroke(np.array([2 * wrist - knuckles, knuckles]), WRIST_RADIUS * torso_length, box.shape)
    is_beyond_wrist = (box.create_grid() - box.origin - wrist) @ (knuckles - wrist) > 0
    return bool(
        skin[draw_fingers(hand, 1, box.shape)].mean() > MIN_FINGER_COVERAGE
        and skin[draw_stroke(palm_axis, PALM_RADIUS * torso_length, box.shape)].mean() > MIN_PALM_COVERAGE
        and MIN_HAND_AREA * torso_length**2
        < (skin & is_beyond_wrist).sum()
        < MAX_HAND_FULLNESS * _measure_reach(hand) ** 2
        and (skin & is_beyond_wrist & ~outline).sum() < MAX_STRAY_AREA * torso_length**2
        and not _is_outline_ragged(skin, is_beyond_wrist)
    )

"""Selects the pixels of the head. Lengths are in torso lengths."""

import numpy as np
from scipy.ndimage import label

from vision.avatar.cloth_outline import select_rows
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_shoulder_heights
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_cheeks
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box
from vision.raster import (
    blur_image,
    compute_inner_distance,
    dilate_mask,
    erode_mask,
    fill_convex_hull,
    keep_seeded_components,
    open_mask,
)

JAW_HEIGHT = 0.11
# Skin colour within this distance of the head is an ear, an earring, a nose in profile or a wisp of hair.
WISP_REACH = 0.09
MIN_LOCK_RADIUS_PIXELS = 5
COLLAR_REACH_PIXELS = 10
MAX_HOLE_RADIUS_PIXELS = 6
BACKDROP_REACH_PIXELS = 5
# In CIELAB.
MIN_PATCH_CONTRAST = 12.0
# The nose's offset from the middle of the ears, in face widths.
MIN_TURN = 0.25
BEARD_REACH = 0.045
JAW_RIM_PIXELS = 4
# Beside the neck, where the face mesh can be narrower than the jaw, and on it.
JAW_LINE_WIDTHS_PIXELS = (5, 2.5)
MIN_BEARD_RIM_SHARE = 0.4
# Of a beard's CIELAB lightness and a, per those of the cheeks.
MAX_BEARD_SHARES = (0.5, 0.65)


def select_head(subject: Subject, arms: np.ndarray) -> np.ndarray:
    """Return face and hair, and whatever else adjoins them above the jaw: ears, glasses, a hat's band."""
    label_map, measurement = subject.label_map, subject.measurement
    jaw_y = measurement.shape.chin[1] - JAW_HEIGHT * measurement.shape.torso_length
    above_jaw = select_rows(bottom=jaw_y) & (label_map != Region.BACKGROUND)
    above_jaw &= ~_select_raised_collar(subject, above_jaw)
    # Skin colour above the shoulders that leads to neither the face nor the body is a straw brim or sunlit hair.
    skin = label_map == Region.SKIN
    is_body = dilate_mask(subject.figure.face, 2) | arms | (compute_shoulder_heights(subject, CANVAS) < 0)
    hair = (label_map == Region.HAIR) | skin & ~keep_seeded_components(skin, is_body)
    face = subject.figure.face | _select_jaw_line(subject) & ~arms
    attached = (hair | above_jaw | _select_jaw(subject, above_jaw) | select_beard(subject)) & ~arms
    head = keep_seeded_components(face | attached, subject.figure.face)
    # A small dark spur that touches the top is the shadowed inside of its collar; one at a hand is a finger.
    collar = (label_map == Region.UPPER) & select_rows(bottom=measurement.shape.sternal_notch[1])
    head &= open_mask(head, MIN_LOCK_RADIUS_PIXELS) | ~dilate_mask(collar | arms, COLLAR_REACH_PIXELS)
    head = keep_seeded_components(head | face, subject.figure.face)
    # Earrings and highlights inside the hair have other labels.
    outside = keep_seeded_components(~head, erode_mask(~head, MAX_HOLE_RADIUS_PIXELS))
    return subject.figure.silhouette & ~outside | subject.figure.face


def _select_jaw_line(subject: Subject) -> np.ndarray:
    """Return the rim around the face mesh. The cut-out repaints its outer pixels, which must not be the face's."""
    is_beside_neck = np.abs(subject.measurement.neck.compute_offsets(CANVAS)) > 1
    widths = np.where(is_beside_neck, *JAW_LINE_WIDTHS_PIXELS)
    is_near = compute_inner_distance(~subject.figure.face) <= widths
    return is_near & np.isin(subject.label_map, (Region.SKIN, Region.HAIR))


def _select_jaw(subject: Subject, above_jaw: np.ndarray) -> np.ndarray:
    """Return the skin of a turned head that the face mesh leaves out: the far cheek, the lips and the chin."""
    landmarks = subject.figure.landmarks
    turn = (landmarks.nose[0] - landmarks.get_centre(Joint.EAR)[0]) / landmarks.face_width
    if abs(turn) < MIN_TURN:
        return np.zeros_like(above_jaw)
    skin = (subject.label_map == Region.SKIN) & (subject.figure.compute_distance_to(subject.figure.face) < WISP_REACH)
    is_ahead = np.sign(turn) * (np.arange(CANVAS.right) - landmarks.chin[0]) > 0
    jaw = skin & (above_jaw | is_ahead & select_rows(bottom=landmarks.chin[1]))
    return skin & fill_convex_hull(jaw | subject.figure.face)


def select_beard(subject: Subject) -> np.ndarray:
    """Return the continuation of a dark beard below the face mesh, which may be parsed as the skin of the neck."""
    figure = subject.figure
    # Skin in the shadow of the jaw is dark too, but stays red.
    lightness_and_redness = blur_image(figure.lab_image[..., :2], 1)
    limits = np.multiply(MAX_BEARD_SHARES, np.median(lightness_and_redness[select_cheeks(figure)], axis=0))
    is_dark = (lightness_and_redness < limits).all(axis=2)
    below_mouth = select_rows(figure.landmarks.get_centre(Joint.MOUTH)[1])
    rim = figure.face & ~erode_mask(figure.face, JAW_RIM_PIXELS) & below_mouth
    has_beard = is_dark[rim].sum() > MIN_BEARD_RIM_SHARE * rim.sum()
    is_near = figure.compute_distance_to(rim) < BEARD_REACH
    return np.isin(subject.label_map, (Region.SKIN, Region.HAIR)) & is_dark & is_near & below_mouth & has_beard


def select_backdrop_patches(subject: Subject) -> np.ndarray:
    """Return the hair that is apart from the scalp, and continues into the backdrop without an edge."""
    figure, hair = subject.figure, subject.label_map == Region.HAIR
    crown = select_rows(bottom=figure.landmarks.face_outline[0, 1])
    scalp = keep_seeded_components(open_mask(hair, MIN_LOCK_RADIUS_PIXELS), crown)
    below_eyes = select_rows(top=figure.landmarks.get_centre(Joint.EYE)[1])
    patches = hair & below_eyes & ~dilate_mask(scalp, MIN_LOCK_RADIUS_PIXELS)
    # A thin lock that hangs from the scalp past the chin is hair, whatever the backdrop.
    hanging = keep_seeded_components(patches, dilate_mask(scalp | hair & ~below_eyes, MIN_LOCK_RADIUS_PIXELS + 1))
    components, count = label(patches & ~keep_seeded_components(hanging, select_rows(figure.landmarks.chin[1])))
    result = np.zeros_like(hair)
    for patch in (components == index for index in range(1, count + 1)):
        crop = Box.from_mask(patch).expand(BACKDROP_REACH_PIXELS).intersect(CANVAS).get_slices(CANVAS)
        beside = figure.lab_image[crop][dilate_mask(patch[crop], BACKDROP_REACH_PIXELS) & ~figure.silhouette[crop]]
        distances = np.linalg.norm(beside - np.median(figure.lab_image[patch], axis=0), axis=1)
        if distances.size and np.median(distances) < MIN_PATCH_CONTRAST:
            result |= patch
    return result


def _select_raised_collar(subject: Subject, above_jaw: np.ndarray) -> np.ndarray:
    """Return the collar or hood that rises beside the jaw, unless it goes on over the head as a scarf does."""
    landmarks, top = subject.figure.landmarks, subject.label_map == Region.UPPER
    raised = keep_seeded_components(top, ~above_jaw) & above_jaw
    return raised & ~keep_seeded_components(raised, select_rows(bottom=landmarks.face_outline[:, 1].min()))

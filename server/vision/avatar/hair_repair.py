"""Completes long hair that the old clothes hid or showed through. Distances are in pixels."""

import numpy as np

from vision.arrays import Mask
from vision.avatar.cloth_outline import select_rows
from vision.avatar.hair_matte import HairMatte
from vision.avatar.hair_strands import STRAND_REACH, fray_hair, paint_hair
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_shoulder_heights, select_clear_of_face
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.geometry import EPSILON
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, open_mask, smoothstep

# In torso lengths above the shoulder line.
MAX_COLLAR_HEIGHT = 0.2
HIDDEN_HAIR_END = -0.04
# In neck radii from its axis. Nearer hair is a beard, or short hair on the nape.
MIN_LOCK_OFFSET = 1.25
# What is this wide above the forehead is a brim or an afro, from which no strands hang.
MIN_BRIM_OFFSET = 2.6
# Only a solid sheet of hair can end in a visible cut; loose curls end naturally.
MIN_SHEET_RADIUS = 4
CONTACT_REACH = 4
MIN_CONTACT_WIDTH = 10
# The share of the hair's width that has to end on the clothes. A brim or a bob touches them only near the neck.
MIN_CONTACT_SHARE = 0.8
# Columns per row by which painted hair narrows towards the neck. A vertical edge looks like a block.
HIDDEN_HAIR_TAPER = 0.35
SHADOW_SIGMA = 3.0
MIN_SHADOW_GAIN = 0.4
SOLID_HAIR_ALPHA = 0.9
# In sRGB, from the median colour of the hair around the shoulders.
MAX_LOCK_COLOUR_DISTANCE = 0.4
# Cloth is this many times likelier under the colours of the top than under those of the hair.
MIN_CLOTH_ODDS = 3.0
UNKNOWN_COLOUR_LIKELIHOOD = 3e-5
# Cloth has none of the colours of this share of the hair. A plain black top is otherwise likelier than black hair.
COMMON_HAIR_SHARE = 0.95


def select_cloth_in_hair(subject: Subject) -> np.ndarray:
    """Return the patches of the top that show between locks on the chest and were parsed as hair."""
    hair, top = subject.label_map == Region.HAIR, subject.label_map == Region.UPPER
    is_low = compute_shoulder_heights(subject, CANVAS) < -HIDDEN_HAIR_END
    hair_samples, top_samples = erode_mask(hair, 2) & ~is_low, erode_mask(top, 2)
    # The colours of a hat are not those of the hair's ends.
    hair_samples &= select_rows(subject.figure.landmarks.get_centre(Joint.MOUTH)[1])
    if not ((hair & is_low).any() and hair_samples.any() and top_samples.any()):
        return np.zeros_like(hair)
    colours = subject.figure.colours
    hair_likelihood = colours.compute_likelihood(hair_samples) + UNKNOWN_COLOUR_LIKELIHOOD
    is_cloth = colours.compute_likelihood(top_samples, includes_shadows=True) > MIN_CLOTH_ODDS * hair_likelihood
    is_cloth &= hair_likelihood < np.quantile(hair_likelihood[hair_samples], 1 - COMMON_HAIR_SHARE)
    return hair & is_low & dilate_mask(blur_image(is_cloth & hair, 1) > 0.5, 1)


def fray_long_hair(subject: Subject, matte: HairMatte, hair: np.ndarray) -> Layer:
    """Give loose strands to long hair where the matte could not recover them. `hair` covers the matte's box."""
    box, landmarks = matte.layer.box, subject.figure.landmarks
    rows = np.arange(box.top, box.bottom)[:, None]
    locks = _select_locks(subject, matte.layer, hair)
    offsets = np.abs(subject.measurement.neck.compute_offsets(box))
    locks = keep_seeded_components(
        locks, erode_mask(locks, 2) & (offsets > MIN_LOCK_OFFSET) & (rows > landmarks.chin[1])
    )
    is_loose = dilate_mask(locks, CONTACT_REACH) | dilate_mask(locks, STRAND_REACH) & ~hair
    is_loose &= select_clear_of_face(subject, box)
    if (hair & (offsets > MIN_BRIM_OFFSET) & (rows < landmarks.face_outline[0, 1])).any():
        is_loose &= compute_shoulder_heights(subject, box) < 0
    below_nose = smoothstep(landmarks.nose[1], landmarks.chin[1], rows)
    return fray_hair(matte.layer, blur_image(is_loose, 2) * below_nose * (1 - blur_image(matte.confidence, 2)))


def paint_hidden_hair(subject: Subject, head: Layer, hair: np.ndarray) -> Layer:
    """Return the hair behind the old collar, so that slimmer clothes leave no gap under it or beside the neck."""
    box, label_map = head.box, subject.label_map[head.box.get_slices(CANVAS)]
    offsets, heights = subject.measurement.neck.compute_offsets(box), compute_shoulder_heights(subject, box)
    sheets = open_mask(_select_locks(subject, head, hair) & (head.alpha > SOLID_HAIR_ALPHA), MIN_SHEET_RADIUS)
    is_covered = dilate_mask(np.isin(label_map, (Region.UPPER, Region.SKIN)), CONTACT_REACH / 2)
    rows = np.arange(box.top, box.bottom)[:, None]
    is_covered &= (heights > HIDDEN_HAIR_END) & (rows > subject.figure.landmarks.get_centre(Joint.MOUTH)[1])
    low_sheets = sheets & (rows > subject.figure.landmarks.nose[1]) & (heights > HIDDEN_HAIR_END)
    hidden = np.zeros_like(sheets)
    for distances in (-offsets, offsets):
        outer_sheets = sheets & (distances > MIN_LOCK_OFFSET) & (heights < MAX_COLLAR_HEIGHT)
        is_inside = (distances > 0) & (distances < np.where(outer_sheets, distances, 0).max(axis=1, keepdims=True))
        contacts = outer_sheets & np.roll(is_covered, -CONTACT_REACH, axis=0)
        is_hanging = distances[contacts].max(initial=0) > MIN_CONTACT_SHARE * distances[low_sheets].max(initial=0)
        if is_hanging and contacts.any(axis=0).sum() >= MIN_CONTACT_WIDTH:
            tapered = distances + HIDDEN_HAIR_TAPER * rows / subject.measurement.neck.radius
            is_root = is_inside & dilate_mask(contacts, CONTACT_REACH) | contacts
            limits = np.maximum.accumulate(np.where(is_root, tapered, -np.inf).max(axis=1, keepdims=True))
            is_inside |= (distances > 0) & (tapered <= limits)
            hidden |= is_inside & (heights > HIDDEN_HAIR_END) & (is_covered | (heights < MAX_COLLAR_HEIGHT / 3))
        hidden |= is_inside & is_covered
    if not hidden.any():
        return Layer.create_empty()
    return _darken_to_photo(subject, paint_hair(head, sheets, _round_extent(hidden, sheets)))


def _darken_to_photo(subject: Subject, painted: Layer) -> Layer:
    """The colours come from lit hair, but what was parsed as a dark collar is often hair in shadow."""
    photo_brightness, painted_brightness = (
        blur_image(colour.mean(axis=2), SHADOW_SIGMA)
        for colour in (subject.photo[painted.box.get_slices(CANVAS)] / 255, painted.colour)
    )
    gains = np.clip(photo_brightness / (painted_brightness + EPSILON), MIN_SHADOW_GAIN, 1)
    return Layer.from_colour(painted.colour * gains[..., None], painted.alpha, painted.box)


def _round_extent(hidden: np.ndarray, sheets: np.ndarray) -> Mask:
    """The painted hair overlaps the photographed hair, and has no corner that stands out."""
    return smoothstep(0.4, 0.7, blur_image(hidden | sheets, MIN_SHEET_RADIUS)) * dilate_mask(hidden, 2 * CONTACT_REACH)


def _select_locks(subject: Subject, head: Layer, hair: np.ndarray) -> np.ndarray:
    """Return what has the colour of the hair around the shoulders, which excludes a hat's brim."""
    is_clear = hair & select_clear_of_face(subject, head.box)
    samples = is_clear & (head.alpha > SOLID_HAIR_ALPHA)
    samples &= compute_shoulder_heights(subject, head.box) < MAX_COLLAR_HEIGHT
    if not samples.any():
        return samples
    differences = blur_image(head.pixels[..., :3] - head.alpha[..., None] * np.median(head.colour[samples], axis=0), 2)
    return is_clear & (np.linalg.norm(differences, axis=2) < MAX_LOCK_COLOUR_DISTANCE)

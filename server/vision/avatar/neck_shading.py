"""Continues the light and colour of the photographed head onto the synthesised neck. Distances are in pixels."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_cheeks
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, SkinTone, convert_from_log, convert_to_log
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, compute_inner_distance, fill_unknown

# The photo is sampled this far from the head's edge, and within JAW_REACH of the face.
SEAM_WIDTH = 4
JAW_REACH = 20
SHADOW_SIGMA = 2.5
# Distances over which each correction falls to 1/e.
SHADOW_REACH = 11.0
CAST_REACH = 45.0
# In log colour.
MAX_SHADOW_DEPTH = 0.8
MAX_CAST = 0.1
# A pixel that differs from the photo by this much, in log colour, is synthesised.
MIN_SYNTHESIS_ERROR = 0.02
SYNTHESIS_SIGMA = 4.0
# Of the reddening of skin in shade. A deep shadow with all of it looks sunburnt.
SHADOW_REDDENING = 0.4
# The cheeks are redder than the neck.
CAST_SHARE = 0.6


def match_neck_to_head(subject: Subject, torso: Layer, head: Layer, tone: SkinTone) -> Layer:
    """Return `torso` with the photo's shadow under the jaw, and with the cheeks' hue near the face."""
    crop, log_colour = torso.box.get_slices(CANVAS), convert_to_log(torso.colour)
    errors = log_colour - convert_to_log(subject.photo[crop] / np.float32(255))
    face_distance = compute_inner_distance(~subject.figure.face)[crop]

    cheek_colour = convert_to_log(np.median(subject.photo[select_cheeks(subject.figure)], axis=0) / 255)
    cast = CAST_SHARE * np.clip(tone.measure_cast(cheek_colour - tone.log_colour), -MAX_CAST, MAX_CAST)
    synthetic_share = blur_image(np.abs(errors).max(axis=2) > MIN_SYNTHESIS_ERROR, SYNTHESIS_SIGMA)
    log_colour += (synthetic_share * np.exp(-face_distance / CAST_REACH))[..., None] * cast

    is_shadow = np.isin(subject.label_map[crop], (Region.SKIN, Region.HAIR))
    depth = np.clip(errors @ LUMINANCE_WEIGHTS, 0, MAX_SHADOW_DEPTH) * is_shadow
    is_head = head.crop_to(torso.box).alpha > 0.5
    shadow = _spread_shadow(depth, is_head & (face_distance <= JAW_REACH), (torso.alpha > 0.5) & ~is_head)
    log_colour -= shadow[..., None] * (1 + SHADOW_REDDENING * (tone.shading_response - 1))
    return Layer.from_colour(convert_from_log(log_colour), torso.alpha, torso.box)


def _spread_shadow(depth: FloatArray, jaw: np.ndarray, neck: np.ndarray) -> FloatArray:
    """Return `depth` where `neck` meets `jaw`, fading with the distance from there."""
    distance = compute_inner_distance(~jaw)
    seam_depth = fill_unknown(depth[..., None], neck & (distance <= SEAM_WIDTH))[..., 0]
    return blur_image(seam_depth, SHADOW_SIGMA) * np.exp(-distance / SHADOW_REACH)

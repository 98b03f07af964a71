"""Lightens covered legs to match the arms. Values are in log luminance."""

from dataclasses import replace

import numpy as np

from vision.avatar.skin_pixels import SAMPLE_MARGIN_PIXELS
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, SkinTone, convert_to_log
from vision.avatar.subject import Subject
from vision.avatar.tone_estimation import MIN_LEG_SAMPLE_COUNT
from vision.raster import erode_mask

# Shading makes a synthesised shin darker than its tone, by this much more than a real shin is darker than an arm.
EXCESS_LEG_SHADE = 0.07
MAX_LEG_LIGHTENING = 0.15
# Fewer pixels are hands alone.
MIN_ARM_SAMPLE_COUNT = 4000


def compute_leg_tone(subject: Subject, tone: SkinTone) -> SkinTone:
    """Return `tone` itself if the photo shows the legs."""
    skin = subject.measurement.skin
    if np.any(skin.legs, axis=0).sum() >= MIN_LEG_SAMPLE_COUNT:
        return tone
    arms = erode_mask(np.any(skin.arms, axis=0), SAMPLE_MARGIN_PIXELS)
    arm_colour = tone.log_colour
    if arms.sum() >= MIN_ARM_SAMPLE_COUNT:
        arm_colour = np.median(convert_to_log(subject.person.pixels[arms, :3]), axis=0)
    lightening = np.clip((arm_colour - tone.log_colour) @ LUMINANCE_WEIGHTS + EXCESS_LEG_SHADE, 0, MAX_LEG_LIGHTENING)
    return replace(tone, log_colour=tone.log_colour + lightening * tone.shading_response)

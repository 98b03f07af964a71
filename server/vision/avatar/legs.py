"""Builds the bare leg: a tube that continues past the ankle, into whichever shoe is drawn over it."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.raster import smoothstep

# Positions along the leg.
LEG_END_FADE = (1.14, 1.11)
# Skin this near to the old hem lies in its shadow: in torso lengths, and at most this share of the bare length.
HEM_SHADOW_REACH = 0.1
MAX_HEM_SHADOW_SHARE = 0.25
# Forms that the limb model's mean blurs. Each is a Gaussian: its position and its offset from the inner edge (-1) to
# the outer edge (1), its sigma in both, and its log luminance.
LEG_FORMS = {
    "inner thigh": (0.25, -0.65, 0.12, 0.3, -0.05),
    "crease above the kneecap": (0.445, 0.05, 0.009, 0.36, -0.04),
    "inner hollow of the knee": (0.48, -0.52, 0.024, 0.15, -0.06),
    "outer hollow of the knee": (0.475, 0.56, 0.03, 0.14, -0.05),
    "underside of the kneecap": (0.53, -0.12, 0.012, 0.34, -0.07),
    "shin bone": (0.72, -0.05, 0.11, 0.12, 0.04),
    "inner edge of the calf": (0.7, -0.45, 0.07, 0.14, -0.045),
    "outer groove of the shin": (0.82, 0.45, 0.08, 0.15, -0.035),
    "inner hollow of the ankle": (0.99, -0.45, 0.025, 0.18, -0.05),
}
# Less light reaches the ankles than the face, from which the skin tone is measured. In log luminance.
FLOOR_DARKENING = 0.07


def build_leg(subject: Subject, surface: SkinSurface, tone: SkinTone, side: int) -> SkinPart:
    skin = subject.measurement.skin.legs[side]
    hem_distances = subject.figure.compute_distance_to(subject.label_map == Region.LOWER)
    shadow_reach = min(HEM_SHADOW_REACH, MAX_HEM_SHADOW_SHARE * hem_distances[skin].max(initial=0))
    return paint_leg(subject, skin & (hem_distances > shadow_reach), surface, tone)


def paint_leg(subject: Subject, skin: np.ndarray, surface: SkinSurface, tone: SkinTone) -> SkinPart:
    """`skin` marks the pixels of the photo that the leg keeps."""
    alpha = surface.alpha * (surface.positions > 0) * smoothstep(*LEG_END_FADE, surface.positions)
    shading = compute_mean_shading(surface) + _compute_form_shading(surface)
    return paint_skin(subject, skin, replace(surface, alpha=alpha), shading, tone)


def _compute_form_shading(surface: SkinSurface) -> FloatArray:
    positions, offsets = surface.positions, 2 * surface.texture_points[..., 0] - 1
    shading = -FLOOR_DARKENING * positions
    for position, offset, position_sigma, offset_sigma, strength in LEG_FORMS.values():
        squared_distances = ((positions - position) / position_sigma) ** 2 + ((offsets - offset) / offset_sigma) ** 2
        shading += strength * np.exp(-squared_distances / 2)
    return shading

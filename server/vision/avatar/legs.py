"""Builds the bare leg and the photographed foot."""

from dataclasses import replace

import numpy as np

from vision.avatar.extraction import extract_part
from vision.avatar.measurement import Measurement
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.body.parts import SkinPart
from vision.layer import CANVAS, Layer
from vision.raster import smoothstep

# Positions along the leg.
LEG_END_FADE = (1.07, 1.04)
INSTEP_FADE = (1.0, 1.04)


def build_leg(person: Layer, measurement: Measurement, surface: SkinSurface, tone: SkinTone, side: int) -> SkinPart:
    positions = surface.positions
    inside_foot = np.maximum(person.alpha[surface.box.get_slices(CANVAS)], smoothstep(1.0, 0.96, positions))
    surface = replace(
        surface, alpha=surface.alpha * (positions > 0) * smoothstep(*LEG_END_FADE, positions) * inside_foot
    )
    return paint_skin(
        person,
        measurement.skin.legs[side],
        surface,
        compute_mean_shading(surface),
        tone,
        measurement.shape.torso_length,
    )


def build_foot(person: Layer, measurement: Measurement, side: int) -> Layer:
    return extract_part(person, measurement.feet[side])

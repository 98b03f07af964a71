"""Collects the bare skin of a photo in texture space."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface, build_limb_surface, build_torso_surface
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, convert_to_log
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.shape import SIDES
from vision.layer import CANVAS
from vision.raster import blur_image, compute_inner_distance, erode_mask, smoothstep

TEXTURE_SHAPES = {Surface.TORSO: (128, 128), Surface.ARM: (128, 32), Surface.LEG: (192, 48)}
SPLAT_SIGMA_TEXELS = 0.6
# Skin within this distance of clothes is in their shadow and counts less.
FEATHER_TEXELS = 7.0
MIN_PIXEL_COUNT = 0.02
MIN_COVERAGE = 0.025


@dataclass(frozen=True)
class TextureSample:
    log_luminance: FloatArray
    weights: FloatArray  # 0 where the skin is covered


def collect_samples(subject: Subject) -> dict[Surface, list[TextureSample]]:
    shape, skin = subject.measurement.shape, subject.measurement.skin
    torso = _unwrap_skin(subject, build_torso_surface(shape, subject.measurement.neck), skin.torso)
    samples = {Surface.TORSO: [torso, TextureSample(torso.log_luminance[:, ::-1], torso.weights[:, ::-1])]}
    for surface, limbs, masks in ((Surface.ARM, shape.arms, skin.arms), (Surface.LEG, shape.legs, skin.legs)):
        samples[surface] = [
            _unwrap_skin(subject, build_limb_surface(surface, limbs[side], side, shape.torso_length), masks[side])
            for side in SIDES
        ]
    return {
        surface: [sample for sample in candidates if sample.weights.mean() > MIN_COVERAGE]
        for surface, candidates in samples.items()
    }


def _unwrap_skin(subject: Subject, surface: SkinSurface, skin: np.ndarray) -> TextureSample:
    crop = surface.box.get_slices(CANVAS)
    is_in_texture = ((surface.texture_points >= 0) & (surface.texture_points < 1)).all(axis=2)
    is_sample = erode_mask(skin[crop], 1.5) & (surface.alpha > 0.5) & is_in_texture
    texture_shape = TEXTURE_SHAPES[surface.surface]
    texels = tuple((surface.texture_points[is_sample][:, ::-1] * texture_shape).astype(int).T)
    totals, counts = np.zeros((2, *texture_shape), np.float32)
    np.add.at(totals, texels, convert_to_log(subject.person.colour[crop][is_sample]) @ LUMINANCE_WEIGHTS)
    np.add.at(counts, texels, 1)
    totals, counts = blur_image(totals, SPLAT_SIGMA_TEXELS), blur_image(counts, SPLAT_SIGMA_TEXELS)
    is_seen = counts > MIN_PIXEL_COUNT
    weights = is_seen * smoothstep(2, 2 + FEATHER_TEXELS, compute_inner_distance(compute_inner_distance(~is_seen) <= 2))
    return TextureSample(totals / np.maximum(counts, MIN_PIXEL_COUNT), weights)

"""Paints a bare surface: the photo's skin where it shows, continued by the limb model in the person's tone."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.extraction import compute_purity
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import SkinTone, convert_from_log, convert_to_log
from vision.body.limb_model import Surface
from vision.body.parts import SkinPart
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, compute_inner_distance, erode_mask, fill_unknown, resize_image, smoothstep

# Lengths are in torso lengths.
# Skin next to the old clothes lies in their shadow, so real skin fades in over this distance.
BLEND_WIDTHS = {Surface.TORSO: 0.045, Surface.ARM: 0.08, Surface.LEG: 0.12}
# Distance over which synthesised skin goes from the colour of adjacent real skin to the person's overall tone.
TINT_REACHES = {Surface.TORSO: 0.1, Surface.ARM: 0.35, Surface.LEG: 0.45}
TINT_SIGMA = 0.012
# Standard deviation in log luminance and blur sigma in pixels of each octave of skin texture.
GRAIN_OCTAVES = ((0.011, 0.6), (0.007, 2.0))
TEXTURE_MAP_STEP_PIXELS = 3


def paint_skin(
    person: Layer, skin: np.ndarray, surface: SkinSurface, shading: FloatArray, tone: SkinTone, torso_length: float
) -> SkinPart:
    """`skin` marks the surface's real pixels on the canvas; `shading` is the model's log luminance on its box."""
    source = person.crop_to(surface.box)
    is_real = skin[surface.box.get_slices(CANVAS)]
    purity = compute_purity(is_real, source.alpha > 0.5)
    is_covered = erode_mask(surface.alpha, 2) & (compute_inner_distance(~is_real) > 3)
    cover_distance = compute_inner_distance(~is_covered) - 4
    real_distance = compute_inner_distance(purity < 0.5)
    real_share = smoothstep(0, BLEND_WIDTHS[surface.surface] * torso_length, cover_distance) * smoothstep(
        7, 4, real_distance
    )

    synthetic = tone.compute_log_colour(shading, surface.facing)
    real = convert_to_log(fill_unknown(source.colour, purity))
    synthetic += _compute_tint(real - synthetic, real_share * purity * surface.alpha, surface.surface, torso_length)
    synthetic += _generate_grain(surface.box.shape)[..., None]
    colour = convert_from_log(synthetic + real_share[..., None] * (real - synthetic))

    layer = Layer.from_colour(colour, surface.alpha, surface.box).trim_margins()
    texture_map = np.dstack([surface.texture_points, 1 - real_share])[layer.box.get_slices(surface.box)]
    map_shape = tuple(size // TEXTURE_MAP_STEP_PIXELS + 1 for size in layer.box.shape)
    return SkinPart(surface.surface, layer, resize_image(texture_map, map_shape).astype(np.float16))


def _compute_tint(residual: FloatArray, weights: Mask, surface: Surface, torso_length: float) -> FloatArray:
    """Extend the difference between real and modelled skin into the covered area, where it fades out."""
    tint = blur_image(fill_unknown(residual, weights**2), TINT_SIGMA * torso_length)
    distance = compute_inner_distance(weights < 0.3) / torso_length
    return tint * np.exp(-np.minimum(distance, 10) / TINT_REACHES[surface])[..., None]


def _generate_grain(shape: tuple[int, int]) -> FloatArray:
    generator = np.random.default_rng(0)
    grain = np.zeros(shape, np.float32)
    for deviation, sigma in GRAIN_OCTAVES:
        octave = blur_image(generator.standard_normal(shape, np.float32), sigma)
        grain += deviation * octave / octave.std()
    return grain

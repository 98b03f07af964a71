"""Paints a bare surface: the photo's skin where it shows, continued by the limb model in the person's tone."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.extraction import compute_purity
from vision.avatar.regions import Region
from vision.avatar.skin_lighting import light_skin
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, SkinTone, convert_from_log, convert_to_log
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.parts import SkinPart
from vision.geometry import EPSILON
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, compute_inner_distance, erode_mask, fill_unknown, resize_image, smoothstep

# Lengths are in torso lengths.
# Skin next to the old clothes lies in their shadow, so real skin fades in over half of its extent, within these limits.
BLEND_WIDTH_RANGES = {Surface.TORSO: (0.03, 0.05), Surface.ARM: (0.05, 0.1), Surface.LEG: (0.2, 0.35)}
# Distance over which synthesised skin goes from the colour of adjacent real skin to the person's overall tone.
TINT_REACHES = {Surface.TORSO: 0.12, Surface.ARM: 0.3, Surface.LEG: 0.45}
TINT_SIGMA = 0.012
# Larger differences in log luminance and log chroma are a watch, a tattoo or a cast shadow, and are not continued.
MAX_TINT_LUMINANCE = 0.3
MAX_TINT_CHROMA = 0.07
# An arm or a hand that is darker than the person's tone over this distance lies in shade.
SHADE_SIGMA_PIXELS = 14
# In log luminance: the shade that stays, and the most that is removed.
NATURAL_SHADE = 0.15
MAX_REMOVED_SHADE = 0.5
# The difference in log colour, at equal luminance, that stays: hands are redder than arms.
NATURAL_CAST = 0.08
CAST_SIGMA_PIXELS = 4
# With these numbers of real pixels, the photo shows a hand alone, or a bare forearm too.
BARE_ARM_PIXEL_COUNTS = (2500, 4000)
# In log colour and log luminance: how much a hand alone may differ from the synthesised arm on average.
MAX_HAND_CAST = 0.03
MAX_HAND_LIGHT = 0.04
# Real skin's colour is continued this far, to reach the modelled outline.
REAL_MARGIN_PIXELS = 4
TEXTURE_MAP_STEP_PIXELS = 3


def paint_skin(
    subject: Subject, skin: np.ndarray, surface: SkinSurface, shading: FloatArray, tone: SkinTone
) -> SkinPart:
    """`skin` marks the surface's real pixels on the canvas; `shading` is the model's log luminance on its box."""
    source = subject.person.crop_to(surface.box)
    purity = compute_purity(skin[surface.box.get_slices(CANVAS)], source.alpha > 0.5)
    real_share = _compute_real_share(subject, purity, surface)
    real = convert_to_log(fill_unknown(source.colour, purity))

    synthetic = light_skin(surface, shading, tone, subject.measurement.shape)
    tint_weights = real_share * purity * surface.alpha
    if surface.surface is Surface.ARM and tint_weights.any():
        real += _compute_relighting(real - synthetic, tint_weights, tone)
        real -= _compute_hand_mismatch(real - synthetic, tint_weights, tone)
    synthetic += _compute_tint(real - synthetic, tint_weights, surface.surface, subject.measurement.shape.torso_length)
    synthetic = tone.compress_highlights(synthetic)
    colour = convert_from_log(synthetic + real_share[..., None] * (real - synthetic))

    layer = Layer.from_colour(colour, surface.alpha, surface.box).trim_margins()
    texture_map = np.dstack([surface.texture_points, 1 - real_share])[layer.box.get_slices(surface.box)]
    map_shape = tuple(size // TEXTURE_MAP_STEP_PIXELS + 1 for size in layer.box.shape)
    return SkinPart(surface.surface, layer, resize_image(texture_map, map_shape).astype(np.float16))


def _compute_real_share(subject: Subject, purity: Mask, surface: SkinSurface) -> Mask:
    """Return 1 on real skin and the few pixels around it, falling to 0 towards the old clothes."""
    label_map = subject.label_map[surface.box.get_slices(CANVAS)]
    real_distance = compute_inner_distance(purity < 0.5)
    is_head = (label_map == Region.FACE) | (label_map == Region.HAIR)
    is_clothed = erode_mask(surface.alpha, 2) & (real_distance > REAL_MARGIN_PIXELS) & ~is_head
    if surface.surface is Surface.TORSO:
        # A collar that stands beside the neck shades it too.
        is_clothed |= label_map == Region.UPPER
    cloth_distance = (
        np.minimum(compute_inner_distance(~is_clothed), CANVAS.bottom) - REAL_MARGIN_PIXELS
    ) / subject.measurement.shape.torso_length
    blend_width = np.clip((cloth_distance * purity).max() / 2, *BLEND_WIDTH_RANGES[surface.surface])
    near_real_skin = smoothstep(3 * REAL_MARGIN_PIXELS, REAL_MARGIN_PIXELS, real_distance)
    return smoothstep(0, blend_width, cloth_distance) * near_real_skin


def _compute_relighting(residual: FloatArray, weights: Mask, tone: SkinTone) -> FloatArray:
    """Return the log colour that takes an arm out of shade and coloured light. `residual` is real minus modelled."""
    residual = fill_unknown(residual, weights)
    cast = tone.measure_cast(blur_image(residual, CAST_SIGMA_PIXELS))
    cast *= np.maximum(1 - NATURAL_CAST / (np.linalg.norm(cast, axis=2, keepdims=True) + EPSILON), 0)
    shade = -blur_image(residual @ LUMINANCE_WEIGHTS, SHADE_SIGMA_PIXELS)
    shade = np.clip(shade - NATURAL_SHADE, 0, MAX_REMOVED_SHADE)
    return shade[..., None] * tone.shading_response - cast


def _compute_hand_mismatch(residual: FloatArray, weights: Mask, tone: SkinTone) -> FloatArray:
    """Return the log colour that would make a hand below a long sleeve look like a glove on the synthesised arm."""
    mean = np.tensordot(weights, residual, 2) / weights.sum()
    cast = tone.measure_cast(mean)
    cast *= max(1 - MAX_HAND_CAST / (float(np.linalg.norm(cast)) + EPSILON), 0)
    light = max(float(mean @ LUMINANCE_WEIGHTS) - MAX_HAND_LIGHT, 0)
    return float(np.interp(weights.sum(), BARE_ARM_PIXEL_COUNTS, (1, 0))) * (cast + light * tone.shading_response)


def _compute_tint(residual: FloatArray, weights: Mask, surface: Surface, torso_length: float) -> FloatArray:
    """Extend the difference between real and modelled skin into the covered area, where it fades out."""
    luminance = (residual @ LUMINANCE_WEIGHTS)[..., None]
    chroma = np.clip(residual - luminance, -MAX_TINT_CHROMA, MAX_TINT_CHROMA)
    plausibility = smoothstep(2.5 * MAX_TINT_LUMINANCE, MAX_TINT_LUMINANCE, np.abs(luminance[..., 0]))
    tint = fill_unknown(np.clip(luminance, -MAX_TINT_LUMINANCE, MAX_TINT_LUMINANCE) + chroma, plausibility * weights**2)
    distance = np.minimum(compute_inner_distance(weights < 0.3), CANVAS.bottom) / torso_length
    return blur_image(tint, TINT_SIGMA * torso_length) * np.exp(-distance / TINT_REACHES[surface])[..., None]

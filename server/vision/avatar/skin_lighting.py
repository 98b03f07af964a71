"""Lights the relief of synthesised skin, and adds pores and blotches. Vectors point right, down and to the camera."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_relief import RELIEF_UNIT, draw_relief
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import FLUSH_RESPONSE, SkinTone, convert_from_log, convert_to_log
from vision.body.limb_model import Surface, sample_texture
from vision.body.shape import BodyShape
from vision.geometry import normalize_vectors
from vision.raster import blur_image, smoothstep

# The key light of a frontally lit photo, and how far it moves sideways per unit of the measured side light.
KEY_LIGHT = np.array([-0.22, -0.6, 0.75])
KEY_LIGHT_SWING = np.array([3.0, 0, 0])
DIFFUSE_STRENGTH = 0.45
# Log luminance per unit of height above the surroundings, which are averaged over this many units.
OCCLUSION_STRENGTH = 0.55
OCCLUSION_SIGMA = 0.4
# Fat hides bones and muscles: factor on the relief, by the radius of the upper arm in torso lengths.
ARM_RADII = (0.085, 0.13)
DEFINITIONS = (1.0, 0.6)
# Flush per unit of pigment.
PIGMENT_FLUSH = 0.3
# The share of white that a highlight adds, which shows most on dark skin. The median tone already includes some.
SHEEN_STRENGTH = 0.075
SHEEN_EXPONENT = 14
MEAN_SHEEN_SHARE = 0.25
SHEEN_ELEVATION = -0.2
SHEEN_ROUGHNESS = 0.22
# Positions along an arm, beyond which the hand has its own highlights.
WRIST_SHEEN_FADE = (1.02, 0.9)
# The chest is flat, so that a highlight on it would be one broad patch.
TORSO_SHEEN_SHARE = 0.85
# Each octave is a standard deviation and a blur sigma in pixels.
Octaves = tuple[tuple[float, float], ...]
# Relative to the measured grain.
GRAIN_OCTAVES = ((0.62, 0.55), (0.45, 1.1))
BLOTCH_OCTAVES = ((0.42, 2.2), (0.4, 6.0))
FLUSH_OCTAVES = ((0.009, 9.0), (0.006, 2.0))
UNEVENNESS_OCTAVES = ((0.007, 9.0),)  # in units of height


def light_skin(surface: SkinSurface, shading: FloatArray, tone: SkinTone, shape: BodyShape) -> FloatArray:
    """Return the log colour of `surface`. `shading` is the limb model's log luminance on its box."""
    # The two limbs of a pair have different boxes, and so different marks.
    generator = np.random.default_rng([surface.box.left, surface.box.top])
    grain, blotches, flush, unevenness = (
        _generate_noise(generator, surface.box.shape, octaves)
        for octaves in (GRAIN_OCTAVES, BLOTCH_OCTAVES, FLUSH_OCTAVES, UNEVENNESS_OCTAVES)
    )
    height, pigment = np.moveaxis(sample_texture(draw_relief(surface.surface), surface.texture_points), -1, 0)
    arm_radius = np.mean([arm.compute_radii(0.3) for arm in shape.arms]) / shape.torso_length
    height = blur_image(height * np.interp(arm_radius, ARM_RADII, DEFINITIONS) + unevenness, 0.7)

    unit = RELIEF_UNIT * shape.torso_length
    light = normalize_vectors(KEY_LIGHT + KEY_LIGHT_SWING * tone.side_light)
    tube_normals = np.dstack([surface.facing, np.zeros_like(height), np.sqrt(1 - surface.facing**2)])
    slopes = unit * np.dstack([*np.gradient(height)[::-1], np.zeros_like(height)])
    normals = normalize_vectors(tube_normals - slopes * tube_normals[..., 2:])
    relief = DIFFUSE_STRENGTH * (normals - tube_normals) @ light
    relief += OCCLUSION_STRENGTH * (height - blur_image(height, OCCLUSION_SIGMA * unit))

    # The contrast is measured on the roundness of the arms, and would exaggerate any other form.
    damping = 1 / np.sqrt(max(tone.contrast, 1))
    shading = shading if surface.surface is Surface.ARM else damping * shading
    log_colour = tone.compute_log_colour(shading + damping * relief, surface.facing)
    log_colour += (tone.grain * (grain + blotches) - pigment)[..., None] * tone.shading_response
    log_colour += (flush + PIGMENT_FLUSH * pigment)[..., None] * FLUSH_RESPONSE
    colour = convert_from_log(log_colour)
    return convert_to_log(colour + _compute_sheen(surface, normals, light, grain)[..., None] * (1 - colour))


def _compute_sheen(surface: SkinSurface, normals: FloatArray, light: FloatArray, grain: FloatArray) -> FloatArray:
    halfway = normalize_vectors(np.array([light[0] / 2, SHEEN_ELEVATION, 1]))
    highlight = np.maximum(normals @ halfway, 0) ** SHEEN_EXPONENT * (1 + SHEEN_ROUGHNESS * grain)
    share = TORSO_SHEEN_SHARE if surface.surface is Surface.TORSO else smoothstep(*WRIST_SHEEN_FADE, surface.positions)
    return (SHEEN_STRENGTH * share * (highlight - MEAN_SHEEN_SHARE * normals[..., 2])).astype(np.float32)


def _generate_noise(generator: np.random.Generator, shape: tuple[int, int], octaves: Octaves) -> FloatArray:
    noise = np.zeros(shape, np.float32)
    for deviation, sigma in octaves:
        octave = blur_image(generator.standard_normal(shape, np.float32), sigma)
        noise += deviation * octave / octave.std()
    return noise

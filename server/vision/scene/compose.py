"""Placement of the dressed figure in a scene."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from vision.arrays import Points, RgbaImage, RgbImage
from vision.layer import CANVAS, Box
from vision.presets import Background, Lighting
from vision.raster import blur_image
from vision.scene.relighting import relight_figure
from vision.scene.rigs import LIGHT_RIGS
from vision.scene.shadows import draw_floor_shadows

BACKDROP_DIRECTORY = Path(__file__).parent / "backdrops"
# In 8-bit levels. Grain matches the figure's sensor noise and hides banding; JPEG would not preserve it.
GRAIN_DEVIATION = 1.1
# Background around the figure, from which its outline's normals and light wrap are computed.
FIGURE_MARGIN_PIXELS = 16
# The backdrop's light wraps around the figure's edges.
LIGHT_WRAP_SIGMA_PIXELS = 2.0
LIGHT_WRAP_STRENGTH = 0.25


def get_backdrop_path(background: Background, lighting: Lighting) -> Path:
    return BACKDROP_DIRECTORY / f"{background}_{lighting}.jpg"


@cache
def load_backdrop(background: Background, lighting: Lighting) -> RgbImage:
    with Image.open(get_backdrop_path(background, lighting)) as image:
        backdrop = np.array(image, np.float32)
    grain = GRAIN_DEVIATION * np.random.default_rng(0).standard_normal((*CANVAS.shape, 1), np.float32)
    return np.clip(backdrop + grain, 0, 255).round().astype(np.uint8)


def compose_scene(figure: RgbaImage, sole_points: Points, background: Background, lighting: Lighting) -> RgbImage:
    """Light `figure`, which covers the canvas, and stand it on the backdrop's floor at `sole_points`, (count, 2)."""
    rig = LIGHT_RIGS[lighting]
    alpha = np.divide(figure[..., 3], 255, dtype=np.float32)
    scene = load_backdrop(background, lighting).copy()
    draw_floor_shadows(scene, alpha, sole_points, rig)

    bounds = Box.from_mask(alpha)
    corners = np.array([[bounds.left, bounds.top], [bounds.right, bounds.bottom]], np.float32)
    region = Box.from_points(corners, FIGURE_MARGIN_PIXELS).intersect(CANVAS).get_slices(CANVAS)
    lit = relight_figure(figure[region][..., :3], alpha[region], rig)
    opacity = alpha[region] * (1 - LIGHT_WRAP_STRENGTH * (1 - blur_image(alpha[region], LIGHT_WRAP_SIGMA_PIXELS)))
    scene[region] = cv2.blendLinear(lit, scene[region], opacity, 1 - opacity)
    return scene

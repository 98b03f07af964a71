"""A shoe last: the solid over which an upper is stretched, as the camera sees it. Lengths are in shoe lengths.

A point of the last is (x, y, z): towards the little toe from the middle of the sole, towards the toe from the back of
the heel, and up from the underside of a standard sole.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.garment.lengths import evaluate_curve
from vision.garment.outline import smooth_sequence
from vision.garment.shoe_model import OUTLINE_SIGMA_PIXELS, PIXELS_PER_LENGTH, compute_coordinates
from vision.geometry import normalize_vectors, rotate_vectors
from vision.layer import Box, Layer
from vision.raster import SUBPIXEL_BITS, blur_image, fill_unknown, smooth_outline, smoothstep
from vision.warp.mesh import shade_pixels

# In radians: how far a standing person's toe turns outwards, and how steeply the camera looks down on it.
TURNOUT = 0.3
CAMERA_ELEVATION = 0.33
ANKLE_Y = 0.21
SOLE_THICKNESS = 0.045
HALF_WIDTH = 0.165
# The standard sole's width by y, as a share of its largest.
WIDTH_BY_Y = {0: 0, 0.02: 0.38, 0.07: 0.62, 0.16: 0.75, 0.4: 0.8, 0.62: 1, 0.72: 1, 0.85: 0.84, 0.96: 0.48, 1: 0}
# Over this range of y, the photographed outline gains its share in the sole's.
TOE_RANGE = (0.55, 0.8)
PHOTOGRAPHED_TOE_SHARE = 0.85
# The y of the front of the last, by z: the toe box, the instep and the shin.
FRONT_BY_HEIGHT = {0.05: 1.0, 0.085: 0.975, 0.115: 0.91, 0.135: 0.8, 0.165: 0.66, 0.235: 0.51, 0.31: 0.4, 0.4: 0.34}
# A horizontal section goes from the sole's width to the leg's, by z.
NARROWING_BY_HEIGHT = {0.06: 0.0, 0.12: 0.3, 0.17: 0.8, 0.22: 1.0}
SECTION_SPACING = 0.5 / PIXELS_PER_LENGTH
SECTION_SMOOTHING_COUNT = 5
# Shares of a section's length, closer together at the heel and the toe.
SECTION_POSITIONS = (1 - np.cos(np.linspace(0, np.pi, 40))) / 2
NORMAL_BLUR_PIXELS = 3
LIGHT_DIRECTION = normalize_vectors(np.array([-0.15, 0.55, 0.8]))
# The gain on the photo, which is already shaded, on a surface that is edge-on to the light and one that faces it.
SHADING_RANGE = (0.76, 1.06)
# A broad highlight shows the form of a black shoe.
HIGHLIGHT_STRENGTH = 0.06
HIGHLIGHT_EXPONENT = 14


@dataclass(frozen=True)
class Surface:
    """What each pixel of a box shows of a solid."""

    points: FloatArray  # (height, width, 3), continued beyond `mask`
    mask: Mask

    def shade_layer(self, layer: Layer, gains: FloatArray | float = 1) -> Layer:
        downward, rightward = np.gradient(PIXELS_PER_LENGTH * blur_image(self.points, NORMAL_BLUR_PIXELS), axis=(0, 1))
        incidences = np.maximum(normalize_vectors(np.cross(rightward, downward)) @ LIGHT_DIRECTION, 0)
        pixels = shade_pixels(layer.pixels, gains * np.interp(incidences, [0, 1], SHADING_RANGE))
        pixels += HIGHLIGHT_STRENGTH * incidences[..., None] ** HIGHLIGHT_EXPONENT * (pixels[..., 3:] - pixels)
        return Layer(pixels, layer.box)


@dataclass(frozen=True)
class Last:
    half_widths: FloatArray  # of the sole, at SECTION_POSITIONS
    leg_radius: float
    floor_z: float  # above 0 for a sole that is thinner than SOLE_THICKNESS

    def compute_sides(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return `x` as a share of the sole's half width at `y`."""
        return x / np.maximum(np.interp(y, SECTION_POSITIONS, self.half_widths), 1 / PIXELS_PER_LENGTH)

    def project_points(self, points: FloatArray) -> Points:
        """Return the pixels of `points`, (..., 3), in the frame of the standard leg."""
        offsets, depths = np.moveaxis(rotate_vectors(points[..., :2] - (0, ANKLE_Y), TURNOUT), -1, 0)
        heights = (points[..., 2] - self.floor_z) * np.cos(CAMERA_ELEVATION)
        heights += (self._toe_depth - depths) * np.sin(CAMERA_ELEVATION)
        return PIXELS_PER_LENGTH * np.stack([offsets, -heights], axis=-1)

    def render_surface(self, box: Box, bottom: float, top: float) -> Surface:
        """Render the part between two heights. The camera looks down, so a higher section covers a lower one."""
        heights = np.arange(bottom, top, SECTION_SPACING)
        outlines = self.project_points(self._create_sections(heights)) - box.origin
        z = np.full(box.shape, bottom - 1, np.float32)
        for height, outline in zip(heights, np.round(outlines * 2**SUBPIXEL_BITS).astype(np.int32), strict=True):
            cv2.fillPoly(z, [outline], (height,), cv2.LINE_8, SUBPIXEL_BITS)
        is_solid = z > bottom - SECTION_SPACING
        return Surface(
            blur_image(fill_unknown(self._unproject_pixels(box, z), is_solid), 1),
            smooth_outline(is_solid, OUTLINE_SIGMA_PIXELS),
        )

    @property
    def _toe_depth(self) -> float:
        """The distance towards the camera from the leg's axis to the nearest point of the sole."""
        inner_edge = np.column_stack([-self.half_widths, SECTION_POSITIONS - ANKLE_Y])
        return float(rotate_vectors(inner_edge, TURNOUT)[:, 1].max())

    def _unproject_pixels(self, box: Box, z: FloatArray) -> FloatArray:
        """Return the point at height `z` that each pixel of `box` shows."""
        offsets, heights = compute_coordinates(box)
        depths = self._toe_depth - (heights - (z - self.floor_z) * np.cos(CAMERA_ELEVATION)) / np.sin(CAMERA_ELEVATION)
        plan = rotate_vectors(np.dstack(np.broadcast_arrays(offsets, depths)), -TURNOUT) + np.array([0, ANKLE_Y])
        return np.dstack([plan, z]).astype(np.float32)

    def _create_sections(self, heights: FloatArray) -> FloatArray:
        """Return a closed outline at each of `heights`, (len(heights), point count, 3)."""
        profile = [[evaluate_curve(curve, z) for curve in (FRONT_BY_HEIGHT, NARROWING_BY_HEIGHT)] for z in heights]
        fronts, narrowings = smooth_sequence(np.array(profile), SECTION_SMOOTHING_COUNT).T[..., None]
        leg_half_widths = 2 * self.leg_radius * np.sqrt(SECTION_POSITIONS * (1 - SECTION_POSITIONS))
        x = self.half_widths + narrowings * (leg_half_widths - self.half_widths)
        backs = narrowings * (ANKLE_Y - self.leg_radius)
        outer_edges = np.dstack(np.broadcast_arrays(x, backs + SECTION_POSITIONS * (fronts - backs), heights[:, None]))
        return np.concatenate([outer_edges, outer_edges[:, ::-1] * (-1, 1, 1)], axis=1)


def create_last(widths: FloatArray, leg_radius: float, sole_thickness: float) -> Last:
    """Shape the toe by a photo's relative `widths` at SECTION_POSITIONS.

    The last is symmetric, because a shadow or an oblique camera skews the photographed outline.
    """
    standard = np.array([evaluate_curve(WIDTH_BY_Y, y) for y in SECTION_POSITIONS])
    shares = PHOTOGRAPHED_TOE_SHARE * smoothstep(*TOE_RANGE, SECTION_POSITIONS)
    return Last(HALF_WIDTH * (standard + shares * (widths - standard)), leg_radius, SOLE_THICKNESS - sole_thickness)


def compute_instep_height(y: float) -> float:
    """Return the z of the top of the last at `y`."""
    return evaluate_curve({front: z for z, front in reversed(FRONT_BY_HEIGHT.items())}, y)

"""Projects a view of a shoe from above or from the front on a last, and puts a foot in it.

Lengths are in shoe lengths, points are those of shoe_last, and positions and sides are those of shoe_top_photo.
"""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray
from vision.garment.lengths import evaluate_curve
from vision.garment.shoe_foot import Foot, assemble_shoe, warp_bare_foot
from vision.garment.shoe_last import (
    ANKLE_Y,
    SECTION_POSITIONS,
    SOLE_THICKNESS,
    Last,
    compute_instep_height,
    create_last,
)
from vision.garment.shoe_model import (
    ANKLE_HEIGHT,
    ANKLE_RADIUS,
    COLLAR_RADIUS,
    OUTLINE_SIGMA_PIXELS,
    Shoe,
    compute_coordinates,
    create_frame,
)
from vision.garment.shoe_network import COLLARED_STYLES, SANDAL_STYLES, ShoeStyle
from vision.garment.shoe_photo import ShoePhoto
from vision.garment.shoe_thong import THONG_THROAT_POSITION, draw_thong
from vision.garment.shoe_top_photo import TopPhoto, trace_top_photo
from vision.layer import Box, Layer, composite_layers
from vision.raster import dilate_mask, fill_unknown, smooth_outline, smoothstep

# A camera in front of the shoe sees its throat nearer to the heel than it is.
THROAT_Y_BY_POSITION = {0.2: 0.36, 0.35: 0.4, 0.5: 0.55, 0.8: 0.8}
MAX_CLOSED_THROAT_Y = 0.47
# The height of a boot by its length in front of the throat, in widths.
BOOT_HEIGHT_BY_ASPECT = {1.4: 0.5, 2.2: 0.56, 2.9: 0.62, 3.6: 1.0}
SHAFT_RADIUS = 1.12 * COLLAR_RADIUS
# How far towards the heel the photo shows a point, per unit of its height.
PARALLAX = 0.5
BOOT_PARALLAX = 1.0
# The lean of a photo is that of its throat, or of this height if the throat is lower.
MIN_LEANING_HEIGHT = 0.28
# Beyond this position, the photo shows the sole or its shadow.
UPPER_END_POSITION = 0.975
# The height of the collar beside the ankle, by the height of the throat.
COLLAR_BY_THROAT_HEIGHT = {0.135: 0.14, 0.37: 0.24, 0.48: 0.43, 1.0: 0.96}
HEEL_RISE = 0.03  # above the collar beside the ankle
TONGUE_SAG = 0.95  # at its edges, as a share of its height above the collar
# A collar has a rolled edge, and a seam below it.
COLLAR_DEPTHS = (0.0, 0.014, 0.034, 0.05)
COLLAR_GAINS = (0.9, 1.15, 0.8, 1.0)
STRAP_THICKNESS_PIXELS = 5
FRAME_MARGIN = 0.6  # above the throat, for the ankle
LEG_END_HEIGHT = 0.34  # in the frame, behind the upper
FOOT_WIDTH_SHARE = 0.9
# The points of shoe_foot.TEXTURE_LANDMARKS that follow the ankle.
FOOT_LANDMARKS = np.array(
    [(-0.115, 0.2, 0.08), (-0.06, 0.94, 0.045), (0.145, 0.82, 0.06), (-0.145, 0.7, 0.06), (0.11, 0.5, 0.16)]
)
SOLE_THICKNESS_BY_STYLE = {
    ShoeStyle.CLOSED: 0.064,
    ShoeStyle.OPEN: 0.018,
    ShoeStyle.FLIP_FLOP: 0.035,
    ShoeStyle.BOOT: 0.075,
}
LINING_GAIN = 0.6
# The sole's edge is dark at the floor, and has a groove under the upper.
SOLE_GAIN_SHARES = (0.0, 0.27, 0.75, 1.0)  # of its thickness
SOLE_GAINS = (0.6, 1.0, 1.12, 0.7)
FOOTBED_HEIGHTS = (SOLE_THICKNESS - 0.008, SOLE_THICKNESS - 0.003)


@dataclass(frozen=True)
class _Throat:
    position: float  # in the photo
    y: float
    z: float
    parallax: float = PARALLAX

    @property
    def collar_height(self) -> float:
        return evaluate_curve(COLLAR_BY_THROAT_HEIGHT, self.z)

    def compute_topline(self, x: FloatArray, y: FloatArray) -> FloatArray:
        """Return the height of the upper's edge: lowest beside the ankle, and highest in the tongue's middle."""
        sag = TONGUE_SAG * np.minimum(np.abs(x) / COLLAR_RADIUS, 1) ** 2
        tongue = (self.z - self.collar_height) * (np.interp(y, [ANKLE_Y, self.y], [0, 1]) * (1 - sag))
        return self.collar_height + np.interp(y, [0, ANKLE_Y], [HEEL_RISE, 0]) + tongue

    def compute_positions(self, y: FloatArray, z: FloatArray) -> FloatArray:
        """Return the positions at which the photo shows points of the last."""
        knots = np.array([0, self.y, 1]) - self.parallax * np.array([self.z, self.z, SOLE_THICKNESS])
        return np.interp(y - self.parallax * z, knots, [0, self.position, UPPER_END_POSITION])


def build_shoe_from_above(shoe_photo: ShoePhoto) -> Shoe:
    photo = trace_top_photo(shoe_photo)
    throat = _locate_throat(photo)
    leg_radius = SHAFT_RADIUS if photo.style == ShoeStyle.BOOT else COLLAR_RADIUS
    sole_thickness = SOLE_THICKNESS_BY_STYLE.get(photo.style, SOLE_THICKNESS)
    last = create_last(photo.measure_widths(SECTION_POSITIONS), leg_radius, sole_thickness)
    box = create_frame(throat.z + FRAME_MARGIN)
    foot = _fit_foot(last, box, photo.style)
    upper, behind_foot = _draw_upper(photo, last, throat, box), _draw_sole(photo, last, box)
    if photo.style in SANDAL_STYLES:
        # Straps lie on the foot, which is thinner than the last.
        reach = dilate_mask(np.maximum(foot.mask, behind_foot.alpha), STRAP_THICKNESS_PIXELS)
        upper = upper.apply_mask(smooth_outline(reach, OUTLINE_SIGMA_PIXELS))
    else:
        lining_mask = last.render_surface(box, SOLE_THICKNESS, throat.collar_height).mask
        lining = Layer.from_colour(LINING_GAIN * fill_unknown(upper.colour, upper.alpha), lining_mask, box)
        behind_foot = composite_layers([behind_foot, lining], box)
    return assemble_shoe(composite_layers([behind_foot.apply_mask(1 - foot.mask), upper], box), foot)


def _locate_throat(photo: TopPhoto) -> _Throat:
    position = THONG_THROAT_POSITION if photo.style == ShoeStyle.FLIP_FLOP else photo.throat_position
    if photo.style == ShoeStyle.BOOT:
        height = evaluate_curve(BOOT_HEIGHT_BY_ASPECT, (1 - position) * photo.aspect_ratio)
        return _Throat(position, ANKLE_Y + SHAFT_RADIUS, height, BOOT_PARALLAX)
    y = evaluate_curve(THROAT_Y_BY_POSITION, position)
    if photo.style == ShoeStyle.CLOSED:
        y = min(y, MAX_CLOSED_THROAT_Y)
    return _Throat(position, y, compute_instep_height(y))


def _fit_foot(last: Last, box: Box, style: ShoeStyle) -> Foot:
    foot = warp_bare_foot(box, ANKLE_HEIGHT, last.project_points(FOOT_LANDMARKS))
    if style in SANDAL_STYLES:
        return foot
    inside = replace(last, half_widths=FOOT_WIDTH_SHARE * last.half_widths, leg_radius=ANKLE_RADIUS)
    instep = inside.render_surface(box, 2 * SOLE_THICKNESS, ANKLE_HEIGHT).mask
    offsets, heights = compute_coordinates(box)
    leg = (np.abs(offsets) <= ANKLE_RADIUS) & (heights > LEG_END_HEIGHT)
    return replace(foot, mask=np.maximum(instep, leg))


def _draw_upper(photo: TopPhoto, last: Last, throat: _Throat, box: Box) -> Layer:
    """Return the part of the upper that is in front of the foot."""
    surface = last.render_surface(box, SOLE_THICKNESS, throat.z + 2 * HEEL_RISE)
    x, y, z = np.moveaxis(surface.points, -1, 0)
    positions, sides = throat.compute_positions(y, z), last.compute_sides(x, np.maximum(y, ANKLE_Y))
    sides = photo.shift_sides(sides, z / max(throat.z, MIN_LEANING_HEIGHT))
    depths = throat.compute_topline(x, y) - z
    mask = surface.mask * (depths > 0)
    if photo.style == ShoeStyle.FLIP_FLOP:
        colour, coverage = draw_thong(photo.sample_colours(positions, sides), y, sides)
    else:
        colour, coverage = photo.sample_upper(positions, sides), photo.sample_coverage(positions, sides)
    layer = Layer.from_colour(colour, smooth_outline(mask * coverage, OUTLINE_SIGMA_PIXELS), box)
    has_collar = photo.style in COLLARED_STYLES
    return surface.shade_layer(layer, np.interp(depths, COLLAR_DEPTHS, COLLAR_GAINS) if has_collar else 1)


def _draw_sole(photo: TopPhoto, last: Last, box: Box) -> Layer:
    """Return the sole's edge, and a sandal's footbed."""
    surface = last.render_surface(box, last.floor_z, SOLE_THICKNESS)
    x, y, z = np.moveaxis(surface.points, -1, 0)
    gains = np.interp(z, np.interp(SOLE_GAIN_SHARES, [0, 1], [last.floor_z, SOLE_THICKNESS]), SOLE_GAINS)
    edge = surface.shade_layer(Layer.from_colour(photo.measure_rim_colour(), surface.mask, box), gains)
    if photo.style not in SANDAL_STYLES:
        return edge
    footbed_mask = surface.mask * smoothstep(*FOOTBED_HEIGHTS, z)
    footbed = Layer.from_colour(photo.sample_colours(y, last.compute_sides(x, y)), footbed_mask, box)
    return composite_layers([edge, footbed], box)

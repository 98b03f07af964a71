"""Meshes for fabric that wraps round a torso or a limb."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.geometry import normalize_vectors
from vision.layer import Layer
from vision.warp.mesh import Mesh, warp_layer

# Position of each mesh column across the tube, from -1 to 1. Columns are denser where the surface turns away.
COLUMN_OFFSETS = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 15))
# Bounds of the ratio between a tube's horizontal and vertical scale that its centre compensates for.
MIN_WRAP_RATIO = 0.6
MAX_WRAP_RATIO = 1.22
# On a tube that is wider than its photo, the columns beyond this offset share the stretch equally.
UNSTRETCHED_OFFSET = 0.53
# Horizontal scale at the sides of a tube, per scale at its centre.
EDGE_FORESHORTENING = 0.4
EDGE_DARKENING = 0.3
# Share of a row's sag by which its centre drops; its ends rise by the rest.
SAG_CENTRE = 0.6
CENTRE_GAIN = 1.045
# How far a mesh continues past the traced edges, so that the photo's own outline ends the fabric.
SOURCE_MARGIN_PIXELS = 30
SIDE_MARGINS_PIXELS = (8, 8)
# For skirts and trousers: the distance from the body in torso lengths, and the waistband's sag per radius.
BOTTOM_EASE = 0.008
WAIST_SAG = 0.07


def compute_wrap_offsets(wrap_ratio: float) -> FloatArray:
    """Return the position in the photo of each of COLUMN_OFFSETS.

    The centre keeps the vertical scale, so a round print stays round, and the sides take up the difference.
    """
    slope = np.clip(wrap_ratio, MIN_WRAP_RATIO, MAX_WRAP_RATIO)
    if slope > 1:
        # A curve would concentrate the stretch at the outline, and blur a pattern there.
        knots = np.array([-1, -UNSTRETCHED_OFFSET, UNSTRETCHED_OFFSET, 1])
        return np.interp(COLUMN_OFFSETS, knots, knots * [1, slope, slope, 1])
    return slope * COLUMN_OFFSETS + (1 - slope) * COLUMN_OFFSETS**3 * np.abs(COLUMN_OFFSETS)


def span_edges(edges: Points, offsets: FloatArray) -> Points:
    """Return the grid, (rows, columns, 2), between two `edges`, (2, rows, 2)."""
    shares = (offsets[:, None] + 1) / 2
    return edges[0][:, None] * (1 - shares) + edges[1][:, None] * shares


def compute_cylinder_gains(offsets: FloatArray) -> FloatArray:
    """Return the brightness of a cylinder that is lit from the front."""
    return CENTRE_GAIN - EDGE_DARKENING * (1 - np.sqrt(1 - np.minimum(offsets**2, 1)))


def compute_sag(edges: Points, depths: FloatArray) -> Points:
    """Return the displacement that bends each row into the front of an ellipse, `depths` radii deep."""
    across = (edges[1] - edges[0]) / 2
    downward = np.column_stack([-across[:, 1], across[:, 0]])
    return (depths[:, None] * downward)[:, None] * (SAG_CENTRE - COLUMN_OFFSETS**2)[:, None]


def extend_mesh(mesh: Mesh, scale: float, axis: int, margins: tuple[float, float] | None = None) -> Mesh:
    """Add a row (axis 0) or a column (axis 1) at each end. `margins` are in source pixels."""
    first_margin, last_margin = margins or (SOURCE_MARGIN_PIXELS, SOURCE_MARGIN_PIXELS)

    def extend_grid(grid: Points, grid_scale: float) -> Points:
        lines = np.moveaxis(grid, axis, 0)
        step = len(lines) - 1 if axis else 2
        first = lines[0] + normalize_vectors(lines[0] - lines[step]) * first_margin * grid_scale
        last = lines[-1] + normalize_vectors(lines[-1] - lines[-1 - step]) * last_margin * grid_scale
        return np.moveaxis(np.concatenate([first[None], lines, last[None]]), 0, axis)

    padding = [(1, 1) if index == axis else (0, 0) for index in range(2)]
    return Mesh(extend_grid(mesh.source, 1), extend_grid(mesh.target, scale), np.pad(mesh.gains, padding, "edge"))


def warp_tube(texture: Layer, mesh: Mesh, scale: float) -> Layer:
    mesh = extend_mesh(extend_mesh(mesh, scale, axis=0), scale, axis=1, margins=SIDE_MARGINS_PIXELS)
    return warp_layer(texture, mesh)

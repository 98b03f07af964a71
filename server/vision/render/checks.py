"""The checks that a figure has to pass before it becomes a result."""

import numpy as np

from vision.body.posing import PosedBody
from vision.errors import RenderCheckError
from vision.layer import Box
from vision.raster import fill_polygon
from vision.render.coverage import create_coverage_zone
from vision.render.figure import Figure, Material

MAX_UNCOVERED_SHARE = 0.002
# Mean absolute difference of sRGB values in 0..1.
MAX_FACE_DIFFERENCE = 0.01


def check_figure(figure: Figure, body: PosedBody) -> None:
    """Raise RenderCheckError unless the figure is finite, fully dressed and has the person's own face."""
    if not np.isfinite(figure.layer.pixels.sum()):
        raise RenderCheckError("figure has non-finite pixel values")
    if (share := measure_uncovered_share(figure)) > MAX_UNCOVERED_SHARE:
        raise RenderCheckError(f"uncovered share {share:.3f} exceeds MAX_UNCOVERED_SHARE={MAX_UNCOVERED_SHARE}")
    if (difference := _measure_face_difference(figure, body)) > MAX_FACE_DIFFERENCE:
        raise RenderCheckError(f"face difference {difference:.3f} exceeds MAX_FACE_DIFFERENCE={MAX_FACE_DIFFERENCE}")


def measure_uncovered_share(figure: Figure) -> float:
    """Return the share of the torso and pelvis in which skin or background shows."""
    zone, box = create_coverage_zone(figure.shape)
    overlap = box.intersect(figure.layer.box)
    materials = figure.material_map[overlap.get_slices(figure.layer.box)][zone[overlap.get_slices(box)]]
    covered_count = np.count_nonzero((materials != Material.BACKGROUND) & (materials != Material.BARE_SKIN))
    return 1 - covered_count / max(int(zone.sum()), 1)


def _measure_face_difference(figure: Figure, body: PosedBody) -> float:
    box = Box.from_points(body.shape.face_outline)
    head = body.render_head().crop_to(box)
    is_face = (fill_polygon(body.shape.face_outline - box.origin, box.shape) > 0.5) & (head.alpha > 0.99)
    if not is_face.any():
        return 1
    return float(np.abs(figure.layer.crop_to(box).pixels - head.pixels)[is_face].mean())

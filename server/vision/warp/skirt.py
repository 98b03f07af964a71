"""Warps a skirt round both legs."""

import numpy as np

from vision.body.shape import BodyShape
from vision.garment.hem_arc import measure_hem_depth
from vision.garment.outline import compute_arc_lengths, create_edges, sample_polyline
from vision.garment.parts import Bottom
from vision.layer import Layer
from vision.warp.fit import OUTWARD, drape_edges
from vision.warp.mesh import Mesh
from vision.warp.tube import (
    BOTTOM_EASE,
    COLUMN_OFFSETS,
    WAIST_SAG,
    compute_cylinder_gains,
    compute_sag,
    compute_wrap_offsets,
    span_edges,
    warp_tube,
)

# Rows are denser at the waist, where the outline curves most.
ROW_FRACTIONS = np.linspace(0, 1, 30) ** 1.4
STIFFNESS = 0.9
# Seen from above, the hem is the front of an ellipse with this depth per radius.
HEM_SAG = 0.13


def warp_skirt(bottom: Bottom, shape: BodyShape, waist_y: float, hem_y: float) -> Layer:
    tube = bottom.tubes[0]
    rows = waist_y + ROW_FRACTIONS * (hem_y - waist_y)
    source_edges = np.stack([sample_polyline(edge, ROW_FRACTIONS) for edge in tube.side_edges])
    source_widths = np.linalg.norm(source_edges[1] - source_edges[0], axis=1)
    body_edges = shape.compute_edges(rows) + BOTTOM_EASE * shape.torso_length * OUTWARD
    scales = (body_edges[:, 1] - body_edges[:, 0]) / source_widths
    scale = scales[rows <= shape.hip_centre[1]].mean()
    target_edges = create_edges(drape_edges(rows, body_edges, source_widths * scale, STIFFNESS), rows)
    sag = compute_sag(target_edges, WAIST_SAG + ROW_FRACTIONS * (HEM_SAG - WAIST_SAG))
    gains = np.tile(compute_cylinder_gains(COLUMN_OFFSETS), (len(rows), 1))

    length_scale = (hem_y - waist_y) / compute_arc_lengths(source_edges.mean(axis=0))[-1]
    offsets = compute_wrap_offsets(scale / length_scale)
    source = span_edges(source_edges, offsets)
    hem_depth = max(measure_hem_depth(tube.layer, source_edges[:, -1]), 0)
    source[..., 1] += hem_depth * np.outer(ROW_FRACTIONS, 1 - offsets**2)
    return warp_tube(tube.layer, Mesh(source, span_edges(target_edges, COLUMN_OFFSETS) + sag, gains), scale)

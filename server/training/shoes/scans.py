"""Reads Google Scanned Objects as coloured point clouds, in the axes and units of vision.garment.shoe_last."""

import csv
from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage
from scipy.spatial.transform import Rotation

from training.shoes.point_cloud import POINT_SPACING, PointCloud, thin_points
from vision.arrays import FloatArray
from vision.garment.shoe_network import SANDAL_STYLES, ShoeStyle
from vision.geometry import normalize_vectors

LABELS_PATH = Path(__file__).with_name("scans.csv")
HELD_OUT_PERIOD = 10
SAMPLES_PER_AREA = 5 / POINT_SPACING**2
TEXTURE_SIZE = 512
VOXEL_SIZE = 1 / 70
MIN_FOOTBED_NORMAL_Z = 0.6
FOOTBED_THICKNESS = 0.035


def load_scans(model_directory: Path, is_held_out: bool = False) -> list[PointCloud]:
    """Return the training scans of scans.csv, or the held-out ones. `model_directory` has one directory per scan."""
    with LABELS_PATH.open(encoding="utf-8", newline="") as labels:
        rows = list(csv.DictReader(labels))
    return [
        load_scan(model_directory / row["name"], ShoeStyle(row["style"]), float(row["toe_degrees"]))
        for index, row in enumerate(rows)
        if (index % HELD_OUT_PERIOD == 0) == is_held_out
    ]


def _read_mesh(directory: Path) -> tuple[FloatArray, FloatArray, np.ndarray]:
    """Return the vertices, their texture coordinates and the triangles of model.obj."""
    lines = (directory / "model.obj").read_text(encoding="utf-8").splitlines()

    def parse_rows(prefix: str) -> FloatArray:
        rows = [line.removeprefix(prefix).replace("/", " ") for line in lines if line.startswith(prefix)]
        return np.loadtxt(rows, np.float32)

    faces = parse_rows("f ").astype(int) - 1
    return parse_rows("v "), parse_rows("vt "), faces[:, :: faces.shape[1] // 3]


def load_scan(directory: Path, style: ShoeStyle, toe_degrees: float) -> PointCloud:
    """`toe_degrees` is the rotation about z that points the toe along y. A prop has the style UNUSABLE."""
    vertices, coordinates, faces = _read_mesh(directory)
    vertices = Rotation.from_euler("z", toe_degrees, degrees=True).apply(vertices)
    size = np.ptp(vertices, axis=0)
    vertices = (vertices - vertices.min(axis=0) - (size[0] / 2, 0, 0)) / (
        size.max() if style == ShoeStyle.UNUSABLE else size[1]
    )
    crosses = np.cross(*np.moveaxis(vertices[faces[:, 1:]] - vertices[faces[:, :1]], 1, 0))
    areas = np.linalg.norm(crosses, axis=1) / 2
    generator = np.random.default_rng(0)
    indices = np.repeat(np.arange(len(faces)), generator.poisson(SAMPLES_PER_AREA * areas))
    weights = generator.dirichlet(np.ones(3), len(indices))[..., None]
    points = (weights * vertices[faces[indices]]).sum(axis=1)
    kept = thin_points(points, crosses[indices])
    u, v = (weights[kept] * coordinates[faces[indices[kept]]]).sum(axis=1).T % 1
    texture = np.array(Image.open(directory / "texture.png").convert("RGB").resize((TEXTURE_SIZE, TEXTURE_SIZE)))
    colours = texture[-1 - (v * TEXTURE_SIZE).astype(int), (u * TEXTURE_SIZE).astype(int)] / np.float32(255)
    points, normals = points[kept].astype(np.float32), normalize_vectors(crosses[indices[kept]]).astype(np.float32)
    return PointCloud(points, normals, colours, _find_lining(points, normals, style), style)


def _find_lining(points: FloatArray, normals: FloatArray, style: ShoeStyle) -> np.ndarray:
    """Return the points that face the largest cavity, which has a wall on its left and on its right."""
    if style == ShoeStyle.UNUSABLE:
        return np.zeros(len(points), bool)
    cells = ((points - points.min(axis=0)) / VOXEL_SIZE + 3).astype(int)
    if style in SANDAL_STYLES:
        is_level = normals[:, 2] > MIN_FOOTBED_NORMAL_Z
        rows = np.arange(cells[:, 1].max() + 1)
        heights = ndimage.median_filter(ndimage.median(points[is_level, 2], cells[is_level, 1], rows), 25)
        return is_level & (points[:, 2] < heights[cells[:, 1]] + FOOTBED_THICKNESS)
    is_surface = np.zeros(cells.max(axis=0) + 4, bool)
    is_surface[tuple(cells.T)] = True
    is_left_wall, is_right_wall = np.zeros((2, *is_surface.shape), bool)
    is_left_wall[tuple(cells[normals[:, 0] > 0].T)] = True
    is_right_wall[tuple(cells[normals[:, 0] < 0].T)] = True
    is_enclosed = np.maximum.accumulate(is_left_wall) & np.maximum.accumulate(is_right_wall[::-1])[::-1]
    labels, _ = ndimage.label(ndimage.binary_opening(is_enclosed & ~is_surface))
    is_cavity = labels == np.bincount(labels.ravel())[1:].argmax() + 1
    distances = ndimage.distance_transform_edt(~is_cavity)
    probes = (points - points.min(axis=0)) / VOXEL_SIZE + 2.5
    outer, inner = (ndimage.map_coordinates(distances, (probes + sign * normals).T, order=1) for sign in (1, -1))
    return (outer < 2.5) & (outer < inner)

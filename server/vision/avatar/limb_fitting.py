"""Fits a bare arm or leg to the photo: exactly where it shows skin, and by average proportions under clothes."""

from dataclasses import dataclass

import numpy as np
from scipy.interpolate import PchipInterpolator
from scipy.ndimage import binary_erosion

from vision.arrays import FloatArray, Points
from vision.avatar.profiles import find_central_runs, fit_smooth_curve
from vision.body.shape import LIMB_POSITIONS, Limb
from vision.raster import sample_image

# Lengths are in torso lengths.
SEARCH_RADIUS = 0.34
MAX_CENTRE_ERROR = 0.07
CLOTH_EASE = 0.012
# Measured widths outside these multiples of the expected width belong to something else.
BARE_WIDTH_RANGE = (0.62, 1.7)
MAX_CLOTHED_WIDTH = 1.9
# Girths are relative to the template. The wider the clothes, the more of their width is ease.
CLOTHED_GIRTHS = (0.85, 1.05, 1.5)
IMPLIED_BARE_GIRTHS = (0.85, 0.98, 1.08)
UNSEEN_GIRTH = 0.93
MAX_GIRTH_VARIATION = 0.2
MAX_BOW = 0.025
MIN_SAMPLE_COUNT = 5
# Least-squares weights, relative to that of a bare cross-section.
CLOTHED_WEIGHT = 0.3
SINGLE_EDGE_WEIGHT = 0.04
LANDMARK_WEIGHT = 0.15
TEMPLATE_WEIGHT = 0.04
STIFFNESS = 1.5


@dataclass(frozen=True)
class LimbTemplate:
    """An average limb at LIMB_POSITIONS."""

    radii: FloatArray
    centre_offsets: FloatArray

    @classmethod
    def from_knots(cls, knots: list[tuple[float, float, float]]) -> "LimbTemplate":
        """Each knot is a position, a radius and an offset of the centre away from the body."""
        table = np.array(knots)
        return cls(*PchipInterpolator(table[:, 0], table[:, 1:])(LIMB_POSITIONS).T)

    def scale(self, factor: float | FloatArray, outward_sign: int) -> "LimbTemplate":
        return LimbTemplate(self.radii * factor, self.centre_offsets * factor * outward_sign)


ARM_TEMPLATE = LimbTemplate.from_knots(
    [
        (0.0, 0.092, 0.0),
        (0.11, 0.101, 0.008),
        (0.28, 0.09, 0.006),
        (0.44, 0.082, -0.004),
        (0.58, 0.084, 0.0),
        (0.7, 0.075, 0.004),
        (0.82, 0.059, 0.004),
        (0.93, 0.049, 0.001),
        (1.0, 0.05, -0.003),
    ]
)


@dataclass(frozen=True)
class CrossSections:
    """Left and right edges along the normal at each of LIMB_POSITIONS, (n, 2); NaN where not seen."""

    bare: FloatArray
    clothed: FloatArray


def fit_limb(
    joints: Points,
    template: LimbTemplate,
    skin: np.ndarray,
    silhouette: np.ndarray,
    torso_length: float,
    is_end_fixed: bool = False,
) -> Limb:
    """`template` is in pixels, and `skin` is this limb's own. The first joint stays where it is."""
    limb = Limb(joints, template.radii)
    sections = _measure_sections(limb, skin, silhouette, torso_length)
    centred = _centre_joints(limb, sections, template, torso_length)
    if is_end_fixed and np.isnan(sections.bare).all():
        centred[2] = joints[2]
    limb = Limb(centred, template.radii)
    sections = _measure_sections(limb, skin, silhouette, torso_length)

    max_bow = MAX_BOW * torso_length
    offsets = np.clip(sections.bare.mean(axis=1) - template.centre_offsets, -max_bow, max_bow)
    offsets = fit_smooth_curve(np.nan_to_num(offsets), np.where(np.isnan(offsets), TEMPLATE_WEIGHT, 1), STIFFNESS)
    return Limb(limb.joints, _fit_radii(sections, template, torso_length), template.centre_offsets + offsets)


def _measure_sections(limb: Limb, skin: np.ndarray, silhouette: np.ndarray, torso_length: float) -> CrossSections:
    reach = round(SEARCH_RADIUS * torso_length)
    grid = limb.compute_points(LIMB_POSITIONS[:, None], np.arange(-reach, reach + 1))
    bare, clothed = (
        find_central_runs(sample_image(mask.view(np.uint8), grid) > 0, MAX_CENTRE_ERROR * torso_length)
        for mask in (skin, silhouette)
    )
    width_ratios = np.diff(bare)[:, 0] / (2 * limb.radii)
    # The section next to a slanted hem is only partly bare.
    is_bare = binary_erosion(
        (width_ratios > BARE_WIDTH_RANGE[0]) & (width_ratios < BARE_WIDTH_RANGE[1]), border_value=1
    )
    bare[~is_bare] = np.nan
    max_extents = MAX_CLOTHED_WIDTH * np.maximum(limb.radii, np.median(limb.radii))
    clothed[is_bare[:, None] | (np.abs(clothed) > max_extents[:, None])] = np.nan
    return CrossSections(bare, clothed)


def _centre_joints(limb: Limb, sections: CrossSections, template: LimbTemplate, torso_length: float) -> Points:
    """Move the middle and end joints sideways to the centre of what the photo shows."""
    extents = _fit_radii(sections, template, torso_length) + 2 * CLOTH_EASE * torso_length
    estimates = (
        (sections.bare.mean(axis=1), 1.0),
        (sections.clothed.mean(axis=1), CLOTHED_WEIGHT),
        (sections.clothed[:, 0] + extents, SINGLE_EDGE_WEIGHT),
        (sections.clothed[:, 1] - extents, SINGLE_EDGE_WEIGHT),
    )
    influence = np.column_stack([np.interp(LIMB_POSITIONS, [0, 0.5, 1], unit) for unit in np.eye(3)[1:]])
    normal_matrix, right_side = LANDMARK_WEIGHT * np.eye(2), np.zeros(2)
    for centres, weight in estimates:
        is_seen = ~np.isnan(centres)
        normal_matrix += weight * influence[is_seen].T @ influence[is_seen]
        right_side += weight * influence[is_seen].T @ (centres - template.centre_offsets)[is_seen]
    shifts = np.concatenate([[0], np.linalg.solve(normal_matrix, right_side)])
    return limb.joints + shifts[:, None] * limb.compute_normals([0, 0.5, 1])


def _fit_radii(sections: CrossSections, template: LimbTemplate, torso_length: float) -> FloatArray:
    bare_ratios = np.diff(sections.bare)[:, 0] / 2 / template.radii
    clothed_ratios = (np.diff(sections.clothed)[:, 0] / 2 - CLOTH_EASE * torso_length) / template.radii
    is_bare = ~np.isnan(bare_ratios)
    girth = UNSEEN_GIRTH
    if is_bare.sum() >= MIN_SAMPLE_COUNT:
        girth = float(np.nanmedian(bare_ratios))
    elif np.isfinite(clothed_ratios).sum() >= MIN_SAMPLE_COUNT:
        # Clothes are tightest where they say most about the limb.
        girth = float(np.interp(np.nanpercentile(clothed_ratios, 15), CLOTHED_GIRTHS, IMPLIED_BARE_GIRTHS))
    bare_ratios = np.clip(bare_ratios, girth - MAX_GIRTH_VARIATION, girth + MAX_GIRTH_VARIATION)
    # The top of the limb keeps the template's radius, which fits the shoulder or the hip.
    ratios = np.where(is_bare, bare_ratios, np.interp(LIMB_POSITIONS, [0, 0.3], [1, girth]))
    return template.radii * fit_smooth_curve(ratios, np.where(is_bare, 1, TEMPLATE_WEIGHT), STIFFNESS)

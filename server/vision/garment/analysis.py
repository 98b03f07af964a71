"""Entry point of garment analysis, which runs once per garment."""

from collections.abc import Mapping
from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import RgbaImage
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.attributes import Closure, GarmentAttributes, GarmentLength, LegStyle, parse_overrides
from vision.garment.bodice import analyze_bodice
from vision.garment.bottom import analyze_bottom, find_leg_gap
from vision.garment.cutout import (
    NORMALIZED_SIZE,
    Cutout,
    convert_to_layer,
    create_cutout,
    remove_hanger_hook,
    rotate_layer,
    scale_layer,
)
from vision.garment.lengths import CUFF_POSITIONS, HEM_LEVELS, find_nearest_label
from vision.garment.orientation import find_upright_rotation
from vision.garment.parts import Bodice, Bottom, Shoe
from vision.garment.shoes import analyze_shoes
from vision.garment.waistband import remove_back_waistband
from vision.geometry import interpolate_points
from vision.labels import TRYON_CATEGORIES, Category
from vision.layer import Box, Layer
from vision.raster import smoothstep
from vision.serialization import deserialize_dataclass, serialize_dataclass

ANALYSIS_VERSION = 2
MIN_GARMENT_AREA_PIXELS = 64**2
MAX_ASPECT_RATIO = 6
MIN_SYMMETRY = 0.62
# A coat whose waist is this much narrower than its chest and its hem is belted.
MAX_BELTED_WAIST_SHARE = 0.9
JUMPSUIT_WAIST_DEPTH_PER_CHEST_WIDTH = 1.2
JUMPSUIT_OVERLAP_PIXELS = 14


@dataclass(frozen=True)
class GarmentAnalysis:
    category: Category
    attributes: GarmentAttributes
    bodice: Bodice | None = None
    bottom: Bottom | None = None
    shoe: Shoe | None = None

    def to_bytes(self) -> bytes:
        return serialize_dataclass(self)

    @classmethod
    def from_bytes(cls, data: bytes) -> "GarmentAnalysis":
        return deserialize_dataclass(cls, data)


def analyze_garment(
    cutout: RgbaImage, category: Category, overrides: Mapping[str, str] | None = None
) -> GarmentAnalysis:
    """Detect the parts and attributes of a garment. `overrides` replaces detected attributes (OVERRIDE_CHOICES).

    Raises UnusablePhotoError if `cutout` does not show a whole garment spread out.
    """
    if category not in TRYON_CATEGORIES:
        raise ValueError(f"category {category} is not in TRYON_CATEGORIES")
    category = Category(category)
    known_attributes = parse_overrides(overrides or {})
    _check_size(cutout)
    layer = convert_to_layer(cutout)
    if category == Category.SHOES:
        return GarmentAnalysis(category, GarmentAttributes(), shoe=analyze_shoes(layer))
    upright = _normalize_layer(layer)
    if category == Category.BOTTOM:
        return _analyze_lower_garment(upright, known_attributes)
    return _analyze_upper_garment(upright, category, known_attributes)


def _check_size(cutout: RgbaImage) -> None:
    mask = cutout[..., 3] > 127
    if (area := mask.sum()) < MIN_GARMENT_AREA_PIXELS:
        detail = f"garment area {area} is below MIN_GARMENT_AREA_PIXELS={MIN_GARMENT_AREA_PIXELS}"
        raise UnusablePhotoError(RejectionReason.NO_GARMENT, detail)
    shape = Box.from_mask(mask).shape
    if max(shape) > MAX_ASPECT_RATIO * min(shape):
        detail = f"garment shape {shape} exceeds MAX_ASPECT_RATIO={MAX_ASPECT_RATIO}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def _normalize_layer(layer: Layer) -> Cutout:
    layer = scale_layer(layer, NORMALIZED_SIZE)
    degrees, symmetry = find_upright_rotation(layer.alpha)
    if symmetry < MIN_SYMMETRY:
        detail = f"outline symmetry {symmetry:.2f} is below MIN_SYMMETRY={MIN_SYMMETRY}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
    return create_cutout(remove_hanger_hook(rotate_layer(layer, degrees)))


def _detect_leg_style(cutout: Cutout) -> LegStyle:
    if find_leg_gap(cutout) is None:
        has_legs = cutout.is_classified_as(GarmentType.TROUSERS, GarmentType.SHORTS)
    else:
        # The gap may be a slit.
        has_legs = not cutout.is_classified_as(GarmentType.SKIRT)
    return LegStyle.TROUSERS if has_legs else LegStyle.SKIRT


def _analyze_lower_garment(cutout: Cutout, overrides: GarmentAttributes) -> GarmentAnalysis:
    leg_style = overrides.leg_style or _detect_leg_style(cutout)
    bottom = analyze_bottom(remove_back_waistband(cutout), leg_style, overrides)
    attributes = GarmentAttributes(length=find_nearest_label(HEM_LEVELS, bottom.hem_level), leg_style=leg_style)
    return GarmentAnalysis(Category.BOTTOM, attributes, bottom=bottom)


def _analyze_upper_garment(cutout: Cutout, category: Category, overrides: GarmentAttributes) -> GarmentAnalysis:
    bodice, neckline = analyze_bodice(cutout, category, overrides)
    leg_style = (overrides.leg_style or _detect_leg_style(cutout)) if category == Category.DRESS else None
    bottom = None
    if leg_style == LegStyle.TROUSERS:
        bodice, bottom = _split_jumpsuit(cutout, bodice, overrides)
    attributes = GarmentAttributes(
        neckline=neckline,
        sleeve_length=find_nearest_label(CUFF_POSITIONS, bodice.cuff_position),
        length=find_nearest_label(HEM_LEVELS, (bottom or bodice).hem_level),
        leg_style=leg_style,
        closure=(overrides.closure or _detect_closure(bodice)) if category == Category.OUTERWEAR else None,
    )
    return GarmentAnalysis(category, attributes, bodice, bottom)


def _detect_closure(bodice: Bodice) -> Closure:
    widths = bodice.side_edges[1, :, 0] - bodice.side_edges[0, :, 0]
    waist_width = widths[: len(widths) // 2].min()
    is_belted = waist_width < MAX_BELTED_WAIST_SHARE * min(widths[0], MAX_BELTED_WAIST_SHARE * widths[-1])
    return Closure.CLOSED if is_belted else Closure.OPEN


def _split_jumpsuit(cutout: Cutout, bodice: Bodice, overrides: GarmentAttributes) -> tuple[Bodice, Bottom]:
    """Cut a jumpsuit at the waist into a bodice and trousers that overlap."""
    rows = bodice.side_edges[0, :, 1]
    waist_y = bodice.neck_y + JUMPSUIT_WAIST_DEPTH_PER_CHEST_WIDTH * bodice.chest_width
    waist_y = float(np.clip(waist_y, rows[2], rows[len(rows) // 2]))
    front = bodice.front.crop_to(cutout.box)
    depths = cutout.box.create_grid()[..., 1] - waist_y
    trousers = Cutout(cutout.colour, front.alpha * (depths > -JUMPSUIT_OVERLAP_PIXELS))
    upper_rows = np.linspace(rows[0], waist_y, len(rows))
    upper = replace(
        bodice,
        front=front.apply_mask(smoothstep(JUMPSUIT_OVERLAP_PIXELS, 0, depths)).trim_margins(),
        side_edges=np.stack([interpolate_points(upper_rows, rows, edge) for edge in bodice.side_edges]),
        hem_level=HEM_LEVELS[GarmentLength.CROP],
    )
    return upper, analyze_bottom(trousers, LegStyle.TROUSERS, overrides)

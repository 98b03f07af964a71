"""Entry point of garment analysis, which runs once per garment."""

from collections.abc import Mapping
from dataclasses import dataclass, replace

from vision.arrays import RgbaImage
from vision.garment.attributes import Closure, GarmentAttributes, LegStyle, SleeveLength, parse_overrides
from vision.garment.bare_shoulders import analyze_bare_bodice, has_bare_shoulder
from vision.garment.bodice import analyze_bodice
from vision.garment.bodysuit import remove_gusset
from vision.garment.bottom import analyze_bottom, detect_leg_style
from vision.garment.cutout import (
    DRESS_WEAVE_BLUR_PIXELS,
    NORMALIZED_SIZE,
    WEAVE_BLUR_PIXELS,
    Cutout,
    convert_to_layer,
    create_cutout,
    remove_hanger_hook,
    rotate_layer,
    scale_layer,
)
from vision.garment.fabric import estimate_fold_amplitude
from vision.garment.hem_notches import fill_hem_notches
from vision.garment.jumpsuit import split_jumpsuit
from vision.garment.landmarks import count_quarter_turns, detect_landmarks
from vision.garment.lengths import CUFF_POSITIONS, HEM_LEVELS, find_nearest_label
from vision.garment.mannequin import remove_mannequin
from vision.garment.off_shoulder import analyze_off_shoulder_bodice, is_off_shoulder
from vision.garment.orientation import find_bottom_rotation, refine_rotation
from vision.garment.parts import Bodice, Bottom
from vision.garment.shoe_model import Shoe
from vision.garment.shoes import analyze_shoes
from vision.garment.side_light import even_out_side_light
from vision.garment.validation import check_size, check_symmetry, check_uncropped, check_unfolded
from vision.garment.waistband import remove_back_waistband
from vision.labels import TRYON_CATEGORIES, Category
from vision.layer import Layer
from vision.serialization import deserialize_dataclass, serialize_dataclass

ANALYSIS_VERSION = 13
# A coat whose waist is this much narrower than its chest and its hem is belted.
MAX_BELTED_WAIST_SHARE = 0.9
# The classifier can take a dress for neither a skirt nor trousers, and few dresses are jumpsuits.
MIN_JUMPSUIT_PROBABILITY = 0.3


@dataclass(frozen=True)
class GarmentAnalysis:
    category: Category
    attributes: GarmentAttributes
    bodice: Bodice | None = None
    bottom: Bottom | None = None
    shoe: Shoe | None = None
    fold_amplitude: float = 1.0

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
    check_size(cutout)
    if category == Category.SHOES:
        return GarmentAnalysis(category, GarmentAttributes(), shoe=analyze_shoes(convert_to_layer(cutout)))
    cutout = remove_mannequin(cutout)
    check_uncropped(cutout, category)
    upright = _normalize_layer(convert_to_layer(cutout), category)
    if category == Category.BOTTOM:
        analysis = _analyze_lower_garment(upright, known_attributes)
    else:
        analysis = _analyze_upper_garment(upright, category, known_attributes)
    return replace(analysis, fold_amplitude=estimate_fold_amplitude(upright, category))


def _normalize_layer(layer: Layer, category: Category) -> Cutout:
    layer = scale_layer(layer, NORMALIZED_SIZE)
    if category == Category.BOTTOM:
        degrees, symmetry = find_bottom_rotation(layer.alpha)
    else:
        degrees, symmetry = refine_rotation(layer.alpha, 90 * count_quarter_turns(layer))
    check_symmetry(symmetry)
    weave_blur_pixels = DRESS_WEAVE_BLUR_PIXELS if category == Category.DRESS else WEAVE_BLUR_PIXELS
    return even_out_side_light(create_cutout(remove_hanger_hook(rotate_layer(layer, degrees)), weave_blur_pixels))


def _analyze_lower_garment(cutout: Cutout, overrides: GarmentAttributes) -> GarmentAnalysis:
    leg_style = overrides.leg_style or detect_leg_style(cutout)
    bottom = analyze_bottom(remove_back_waistband(cutout), leg_style, overrides)
    attributes = GarmentAttributes(length=find_nearest_label(HEM_LEVELS, bottom.hem_level), leg_style=leg_style)
    return GarmentAnalysis(Category.BOTTOM, attributes, bottom=bottom)


def _analyze_upper_garment(cutout: Cutout, category: Category, overrides: GarmentAttributes) -> GarmentAnalysis:
    leg_style, bottom = None, None
    if category == Category.DRESS:
        leg_style = overrides.leg_style or detect_leg_style(cutout, MIN_JUMPSUIT_PROBABILITY)
    if leg_style == LegStyle.SKIRT:
        cutout = fill_hem_notches(cutout)
    bodice = _analyze_bodice_by_style(cutout, category, overrides)
    check_unfolded(cutout, bodice)
    if category == Category.TOP:
        bodice = remove_gusset(bodice)
    if leg_style == LegStyle.TROUSERS:
        bodice, bottom = split_jumpsuit(cutout, bodice, overrides)
    attributes = GarmentAttributes(
        neckline=bodice.neckline,
        sleeve_length=find_nearest_label(CUFF_POSITIONS, bodice.cuff_position),
        length=find_nearest_label(HEM_LEVELS, (bottom or bodice).hem_level),
        leg_style=leg_style,
        closure=(overrides.closure or _detect_closure(bodice)) if category == Category.OUTERWEAR else None,
    )
    return GarmentAnalysis(category, attributes, bodice, bottom)


def _analyze_bodice_by_style(cutout: Cutout, category: Category, overrides: GarmentAttributes) -> Bodice:
    landmarks = detect_landmarks(cutout)
    if category != Category.OUTERWEAR and not overrides.neckline:
        if overrides.sleeve_length in (None, SleeveLength.SLEEVELESS) and has_bare_shoulder(cutout, landmarks):
            return analyze_bare_bodice(cutout, landmarks, category, overrides)
        if is_off_shoulder(cutout, landmarks):
            return analyze_off_shoulder_bodice(cutout, landmarks, category, overrides)
    return analyze_bodice(cutout, landmarks, category, overrides)


def _detect_closure(bodice: Bodice) -> Closure:
    widths = bodice.side_edges[1, :, 0] - bodice.side_edges[0, :, 0]
    waist_width = widths[: len(widths) // 2].min()
    is_belted = waist_width < MAX_BELTED_WAIST_SHARE * min(widths[0], MAX_BELTED_WAIST_SHARE * widths[-1])
    return Closure.CLOSED if is_belted else Closure.OPEN

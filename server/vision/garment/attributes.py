"""Attributes that are detected for a garment. The values are also the store feed's values."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Any


class Neckline(StrEnum):
    CREW = auto()
    SCOOP = auto()
    V_NECK = auto()
    COLLAR = auto()
    HIGH_NECK = auto()
    HOOD = auto()


ROUND_NECKLINES = (Neckline.CREW, Neckline.SCOOP)
COLLARLESS_NECKLINES = (*ROUND_NECKLINES, Neckline.V_NECK)


class SleeveLength(StrEnum):
    SLEEVELESS = auto()
    SHORT = auto()
    THREE_QUARTER = auto()
    LONG = auto()


class GarmentLength(StrEnum):
    CROP = auto()
    HIP = auto()
    THIGH = auto()
    KNEE = auto()
    MIDI = auto()
    ANKLE = auto()


class LegStyle(StrEnum):
    SKIRT = auto()
    TROUSERS = auto()


class Closure(StrEnum):
    """How an outer layer is worn over a selected top or dress."""

    OPEN = auto()
    CLOSED = auto()


@dataclass(frozen=True)
class GarmentAttributes:
    """None means "does not apply" in a result, and "detect it" in a set of overrides."""

    neckline: Neckline | None = None
    sleeve_length: SleeveLength | None = None
    length: GarmentLength | None = None
    leg_style: LegStyle | None = None
    closure: Closure | None = None


OVERRIDE_CHOICES: Mapping[str, type[StrEnum]] = {
    "neckline": Neckline,
    "sleeve_length": SleeveLength,
    "length": GarmentLength,
    "leg_style": LegStyle,
    "closure": Closure,
}


def parse_overrides(overrides: Mapping[str, str]) -> GarmentAttributes:
    """Raise ValueError for a name or value that is not in OVERRIDE_CHOICES."""
    if unknown_names := sorted(overrides.keys() - OVERRIDE_CHOICES.keys()):
        raise ValueError(f"overrides {unknown_names} are not in OVERRIDE_CHOICES={sorted(OVERRIDE_CHOICES)}")
    values: dict[str, Any] = {name: OVERRIDE_CHOICES[name](value) for name, value in overrides.items()}
    return GarmentAttributes(**values)

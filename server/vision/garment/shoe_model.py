"""The analysed shoe."""

from dataclasses import dataclass
from enum import StrEnum, auto

from vision.layer import Layer


class ShoeView(StrEnum):
    SIDE = auto()
    THREE_QUARTER = auto()
    FRONT = auto()


@dataclass(frozen=True)
class Shoe:
    """One shoe. In a side or three-quarter view its sole is level and its toe points right; in a front view, down."""

    layer: Layer
    view: ShoeView
    is_from_pair: bool

"""Options of a try-on render. The values are also the API's enum values."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Pose(StrEnum):
    STANDING = auto()
    RELAXED = auto()
    HAND_ON_HIP = auto()
    ARMS_OPEN = auto()


class Background(StrEnum):
    STUDIO = auto()
    GALLERY = auto()
    LOFT = auto()
    TERRACE = auto()
    BEACH = auto()


class Lighting(StrEnum):
    SOFT = auto()
    DAYLIGHT = auto()
    GOLDEN = auto()
    DRAMATIC = auto()


class RenderStage(StrEnum):
    """Stages in execution order."""

    POSING = auto()
    WARPING = auto()
    SHADING = auto()
    LIGHTING = auto()


@dataclass(frozen=True)
class RenderOptions:
    pose: Pose = Pose.STANDING
    background: Background = Background.STUDIO
    lighting: Lighting = Lighting.SOFT
    seed: int = 0

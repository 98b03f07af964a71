"""The parts of an analysed garment. Coordinates are pixels of the normalised cut-out; pairs are (left, right)."""

from dataclasses import dataclass

from vision.arrays import Points
from vision.garment.attributes import Neckline
from vision.geometry import compute_distance
from vision.layer import Layer

# Per hip width. A wider trouser leg hangs free like a skirt.
MAX_NARROW_HEM_SHARE = 0.47


@dataclass(frozen=True)
class Sleeve:
    layer: Layer
    outer_edge: Points  # (n, 2), from the shoulder point to the cuff
    inner_edge: Points  # (n, 2), from the armpit to the cuff
    flare: float  # gain in width from the elbow to a flared cuff, per width at the elbow; 0 for any other cuff


@dataclass(frozen=True)
class Bodice:
    """Whatever hangs from the shoulders: a top, an outer layer, a dress, or a jumpsuit down to its waist."""

    front: Layer  # without the sleeves and the neck opening
    back_collar: Layer  # what the photo shows through the neck opening
    neckline: Neckline
    neck_points: Points  # (2, 2), where the sides of the opening meet the shoulder lines
    neckline_bottom: Points  # (2,)
    shoulder_points: Points  # (2, 2)
    side_edges: Points  # (2, n, 2), on equally spaced rows from the armpits to the hem
    front_edges: Points | None  # (2, n, 2), along which an outer layer opens
    hem_level: float
    hem_sag: float  # how far the middle of the hem is below its ends in the photo, per half width
    hem_tilt: float  # how far the right end of the hem is below its middle in the photo, in pixels
    sleeves: tuple[Sleeve, ...]  # two, or none
    cuff_position: float  # along the arm: 0 at the shoulder, 1 at the wrist
    is_off_shoulder: bool = False  # the front starts below the shoulder lines, and the warp cuts the sleeves to it

    @property
    def armpits(self) -> Points:
        return self.side_edges[:, 0]

    @property
    def chest_width(self) -> float:
        return float(self.armpits[1, 0] - self.armpits[0, 0])

    @property
    def neck_y(self) -> float:
        return float(self.neck_points[:, 1].mean())

    @property
    def hem_y(self) -> float:
        return float(self.side_edges[0, -1, 1])


@dataclass(frozen=True)
class Tube:
    """A skirt or one trouser leg."""

    layer: Layer
    side_edges: Points  # (2, n, 2), from the waist to the hem


@dataclass(frozen=True)
class Bottom:
    """Whatever hangs from the waist."""

    tubes: tuple[Tube, ...]  # one for a skirt, two for trousers
    hip_width: float
    rise: float  # from the waist to the crotch, or to a skirt's hip line
    hem_level: float
    has_bent_legs: bool = False  # in the photo, where they are shorter than on a body

    @property
    def has_narrow_legs(self) -> bool:
        hem_width = compute_distance(*self.tubes[0].side_edges[:, -1])
        return len(self.tubes) == 2 and hem_width < MAX_NARROW_HEM_SHARE * self.hip_width

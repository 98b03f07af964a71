"""The layers of an avatar in the photo's pose. Pairs are ordered (image left, image right)."""

from dataclasses import dataclass, replace

from vision.arrays import FloatArray, Points
from vision.body.limb_model import Surface
from vision.body.shape import BodyShape, Limb
from vision.layer import Layer


@dataclass(frozen=True)
class SkinPart:
    """Bare skin: the photo's pixels where it has them, and the limb model's mean elsewhere."""

    surface: Surface
    layer: Layer
    # (rows, columns, 3) over the layer's box, at reduced resolution: texture u, texture v and the synthesised share.
    texture_map: FloatArray


@dataclass(frozen=True)
class ArmParts:
    bare: SkinPart  # shoulder to fingertips
    hand: Layer  # the end of `bare`
    original: Layer  # sleeve, skin and hand as photographed
    hand_direction: Points  # (2,) unit vector from the wrist
    is_hanging: bool  # nearly straight down, with the hand in view


@dataclass(frozen=True)
class SyntheticArm:
    """A bare arm that hangs on the image's left."""

    limb: Limb
    parts: ArmParts


@dataclass(frozen=True)
class OriginalOutfit:
    # A dress or tunic, which is split into upper and lower at the waist.
    is_one_piece: bool
    upper_hem_y: float
    lower_hem_y: float


@dataclass(frozen=True)
class OriginalClothes:
    neck: Layer
    upper: Layer
    upper_tail: Layer
    lower: Layer


@dataclass(frozen=True)
class Stance:
    """Straight legs that replace crossed or striding ones, and the shape of the body on them."""

    shape: BodyShape
    legs: tuple[SkinPart, ...]
    feet: tuple[Layer, ...]


@dataclass(frozen=True)
class Body:
    shape: BodyShape
    outfit: OriginalOutfit
    head: Layer
    back_hair: Layer
    torso: SkinPart
    arms: tuple[ArmParts, ...]
    synthetic_arm: SyntheticArm | None  # only if neither of `arms` hangs
    legs: tuple[SkinPart, ...]
    feet: tuple[Layer, ...]
    clothes: OriginalClothes
    stance: Stance | None

    def apply_stance(self) -> "Body":
        if self.stance is None:
            return self
        return replace(self, shape=self.stance.shape, legs=self.stance.legs, feet=self.stance.feet)

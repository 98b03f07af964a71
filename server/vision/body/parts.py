"""The layers of an avatar in the standing pose. Pairs are ordered (image left, image right)."""

from dataclasses import dataclass, replace

from vision.arrays import FloatArray, Points
from vision.body.limb_model import Surface
from vision.body.shape import BodyShape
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
    """An arm that hangs at the side: the photographed one, or a substitute for it."""

    bare: SkinPart  # shoulder to fingertips
    hand: Layer  # the end of `bare`
    original: Layer  # in the photographed sleeve
    hand_direction: Points  # (2,) unit vector from the wrist


@dataclass(frozen=True)
class PhotographedArm:
    """Sleeve, skin and hand in the photo's pose."""

    layer: Layer
    # The hanging arm or its hand is cut off by the trousers or the skirt, as in a pocket, or is merged with them.
    depends_on_lower: bool


@dataclass(frozen=True)
class OriginalOutfit:
    # A dress, which is split into upper and lower at the waist.
    is_one_piece: bool
    upper_hem_y: float


@dataclass(frozen=True)
class UnmovedClothes:
    """The photo's own pixels, with nothing repainted behind the arms."""

    whole: Layer  # without the bare legs and the feet
    legs: Layer
    top: Layer  # with the skin that it leaves bare, and without the arms
    tail: Layer  # continues `top` where the old bottom was
    arms: Layer  # with a modelled hand in place of one that is in a pocket or holds a removed bag
    top_hem_y: float


@dataclass(frozen=True)
class OriginalClothes:
    neck: Layer
    upper: Layer
    inner_top: Layer  # the shirt under an open jacket; empty if `upper` is one garment
    upper_tail: Layer
    lower: Layer
    legs: Layer  # the skin below `lower`
    # (3,) sRGB of the plain trousers that stand in for `lower` under a new top; None if `lower` is usable.
    substitute_colour: FloatArray | None
    unmoved: UnmovedClothes | None  # None if the photo needs a base garment


@dataclass(frozen=True)
class Stance:
    """The legs and feet under a new bottom or dress, and the shape of the body on them."""

    shape: BodyShape
    legs: tuple[SkinPart, ...]  # empty if they are the photographed ones
    feet: tuple[Layer, ...]


@dataclass(frozen=True)
class Body:
    shape: BodyShape
    outfit: OriginalOutfit
    head: Layer
    back_hair: Layer
    torso: SkinPart
    arms: tuple[ArmParts, ...]
    photographed_arms: tuple[PhotographedArm, ...]
    legs: tuple[SkinPart, ...]
    feet: tuple[Layer, ...]
    clothes: OriginalClothes
    stance: Stance

    def apply_stance(self) -> "Body":
        shape = replace(self.stance.shape, arms=self.shape.arms)
        return replace(self, shape=shape, legs=self.stance.legs or self.legs, feet=self.stance.feet)

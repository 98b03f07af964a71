"""An avatar in a pose. Each layer is computed when it is asked for, and must not be modified."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from vision.body.arm_motion import ArmMotion
from vision.body.layer_warp import warp_layer
from vision.body.limb_model import sample_texture, sample_variation
from vision.body.parts import Body, OriginalOutfit, SkinPart
from vision.body.pose_presets import POSE_PRESETS, PosedArm
from vision.body.shape import SIDES, BodyShape
from vision.body.sway import Sway, plan_sway
from vision.layer import Layer
from vision.presets import Pose
from vision.raster import resize_image


@dataclass(frozen=True)
class PosedBody:
    body: Body
    shape: BodyShape
    seed: int
    sway: Sway | None = None
    arm_motions: tuple[ArmMotion, ...] = ()

    @property
    def outfit(self) -> OriginalOutfit:
        return self.body.outfit

    def render_head(self) -> Layer:
        """Face, beard, hair and headwear. No pose moves them."""
        return self.body.head

    def render_back_hair(self) -> Layer:
        return self.body.back_hair

    def render_torso(self) -> Layer:
        """Bare skin from the jaw to below the waist."""
        return self._apply_sway(self._vary_skin(self.body.torso))

    def render_leg(self, side: int) -> Layer:
        return self._apply_sway(self._vary_skin(self.body.legs[side]))

    def render_foot(self, side: int) -> Layer:
        """The photographed shoe or bare foot."""
        return self.body.feet[side]

    def render_arm(self, side: int) -> Layer:
        """The bare arm with its hand."""
        return self._move_arm(self._vary_skin(self.body.arms[side].bare), side)

    def render_hand(self, side: int) -> Layer:
        return self._move_arm(self.body.arms[side].hand, side)

    def render_original_arm(self, side: int) -> Layer:
        """The arm in the photographed sleeve, with the hand."""
        return self._move_arm(self.body.arms[side].original, side)

    def render_kept_arm(self, side: int, replaces_lower: bool) -> Layer:
        """The arm when no new garment covers it. Standing keeps the photo's pose, which may differ from `shape`."""
        arm = self.body.photographed_arms[side]
        if self.arm_motions or (replaces_lower and arm.depends_on_lower):
            return self.render_original_arm(side)
        return arm.layer

    def render_original_neck(self) -> Layer:
        """The skin that the photographed top leaves bare."""
        return self._apply_sway(self.body.clothes.neck)

    def render_original_upper(self) -> Layer:
        """The photographed top without its sleeves."""
        return self._apply_sway(self.body.clothes.upper)

    def render_original_inner_top(self) -> Layer:
        """The photographed top without its sleeves, and without the open jacket over it."""
        clothes = self.body.clothes
        return self._apply_sway(clothes.upper if clothes.inner_top.is_empty else clothes.inner_top)

    def render_original_upper_tail(self) -> Layer:
        """The photographed top from its waist to the hips, for a new bottom with a lower waistband."""
        return self._apply_sway(self.body.clothes.upper_tail)

    def render_original_lower(self) -> Layer:
        """The photographed trousers or skirt, continued up to the waist."""
        return self._apply_sway(self.body.clothes.lower)

    def render_original_legs(self) -> Layer:
        """The skin that the photographed trousers or skirt leave bare."""
        return self._apply_sway(self.body.clothes.legs)

    def _move_arm(self, layer: Layer, side: int) -> Layer:
        return self.arm_motions[side].move_layer(layer, self.shape.torso_length) if self.arm_motions else layer

    def _apply_sway(self, layer: Layer) -> Layer:
        if self.sway is None:
            return layer
        margin = round(2 * abs(self.sway.hip_shift) * self.shape.torso_length)
        return warp_layer(layer, layer.box.expand(margin), self.sway.restore_points)

    def _vary_skin(self, part: SkinPart) -> Layer:
        """Add the seed's sample of the limb model to the synthesised skin."""
        texture_map = part.texture_map.astype(np.float32)
        shading = sample_texture(sample_variation(part.surface, self.seed), texture_map[..., :2]) * texture_map[..., 2]
        gain = resize_image(np.exp(shading), part.layer.box.shape)
        *channels, alpha = cv2.split(part.layer.pixels)
        shaded = [np.minimum(channel * gain, alpha) for channel in channels]
        return Layer(np.asarray(cv2.merge([*shaded, alpha])), part.layer.box)


def pose_body(body: Body, pose: Pose, seed: int) -> PosedBody:
    if pose == Pose.STANDING:
        return PosedBody(body, body.shape, seed)
    preset = POSE_PRESETS[pose]
    sway = plan_sway(body.shape, preset.hip_shift)
    swayed = sway.move_shape() if sway else body.shape
    motions = tuple(
        ArmMotion(PosedArm(limb, parts.hand_direction), placement.place_arm(limb, swayed, side), side)
        for side, limb, parts, placement in zip(SIDES, body.shape.arms, body.arms, preset.arms, strict=True)
    )
    return PosedBody(body, replace(swayed, arms=tuple(motion.target.limb for motion in motions)), seed, sway, motions)

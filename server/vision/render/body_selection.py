"""Chooses which of an avatar's stored layers an outfit is rendered on."""

from dataclasses import replace

from vision.body.parts import Body, PhotographedArm
from vision.layer import Layer
from vision.presets import Pose
from vision.render.kept_hems import fit_kept_hems
from vision.render.outfit import Outfit


def select_body(body: Body, outfit: Outfit, pose: Pose) -> Body:
    """A new bottom gets the adjusted stance, and a kept one is fitted to new shoes."""
    body = _select_unmoved_layers(body.apply_stance() if outfit.replaces_lower else body, outfit, pose)
    return fit_kept_hems(body) if outfit.shoe and not outfit.replaces_lower else body


def _select_unmoved_layers(body: Body, outfit: Outfit, pose: Pose) -> Body:
    """An upper body that nothing changes stays as it was photographed."""
    unmoved, empty = body.clothes.unmoved, Layer.create_empty()
    if unmoved is None or outfit.top or outfit.outer or pose != Pose.STANDING:
        return body
    clothes = replace(body.clothes, neck=empty)
    if outfit.replaces_lower:
        clothes, arms = replace(clothes, upper=unmoved.top, upper_tail=unmoved.tail), (unmoved.arms, empty)
        body = replace(body, outfit=replace(body.outfit, upper_hem_y=unmoved.top_hem_y))
    else:
        clothes, arms = replace(clothes, upper=empty, lower=unmoved.whole, legs=unmoved.legs), (empty, empty)
    photographed_arms = tuple(PhotographedArm(layer, depends_on_lower=False) for layer in arms)
    return replace(body, clothes=clothes, photographed_arms=photographed_arms)

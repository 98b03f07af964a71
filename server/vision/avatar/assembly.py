"""Builds every layer of the body from the parsed and measured photo."""

from dataclasses import replace

from vision.avatar.arm_checks import shows_arm_tone
from vision.avatar.arm_substitution import select_arm_source
from vision.avatar.arms import build_arm_parts, extract_photographed_arm
from vision.avatar.bags import complete_legs
from vision.avatar.bare_regions import is_chest_bare, is_pelvis_bare
from vision.avatar.base_clothes import add_base_bottom, add_base_top
from vision.avatar.cloth_outline import find_row_range
from vision.avatar.clothes import build_original_clothes
from vision.avatar.foot_layers import build_photographed_foot
from vision.avatar.hand_repair import repair_hands
from vision.avatar.head import build_head
from vision.avatar.leg_tone import compute_leg_tone
from vision.avatar.legs import build_leg
from vision.avatar.neck_labels import repair_neck_labels
from vision.avatar.skin_samples import select_cheeks
from vision.avatar.skin_surfaces import build_limb_surface, build_torso_surface
from vision.avatar.stance import build_stance
from vision.avatar.subject import Subject
from vision.avatar.tone_estimation import measure_skin_tone
from vision.avatar.torso import build_torso
from vision.body.limb_model import Surface
from vision.body.parts import Body, OriginalOutfit
from vision.body.shape import SIDES
from vision.layer import CANVAS


def assemble_body(subject: Subject) -> Body:
    subject = repair_neck_labels(subject)
    person, measurement = subject.person, subject.measurement
    shape, skin = measurement.shape, measurement.skin
    torso = build_torso_surface(shape, measurement.neck)
    arms = [build_limb_surface(Surface.ARM, shape.arms[side], side, shape.torso_length) for side in SIDES]
    legs = [build_limb_surface(Surface.LEG, shape.legs[side], side, shape.torso_length) for side in SIDES]
    skin_masks = [skin.torso, *skin.arms, *skin.legs]
    arm_sources = [select_arm_source(subject, side) for side in SIDES]
    matches_arms = any(source.has_hand or shows_arm_tone(subject, side) for side, source in enumerate(arm_sources))
    tone = measure_skin_tone(person, select_cheeks(subject.figure), [torso, *arms, *legs], skin_masks, matches_arms)
    head = build_head(subject)
    bare_torso = build_torso(subject, torso, tone, head.front)
    clothes = repair_hands(build_original_clothes(subject, bare_torso.layer), subject, tone)
    arm_parts = tuple(build_arm_parts(arm_sources[side], tone, side, bare_torso.layer, clothes.upper) for side in SIDES)
    standing = replace(shape, arms=tuple(arm_sources[side].subject.measurement.shape.arms[side] for side in SIDES))
    outfit = OriginalOutfit(
        is_one_piece=subject.is_one_piece,
        upper_hem_y=find_row_range(clothes.upper.crop_to(CANVAS).alpha > 0.5, shape.waist_y)[1],
    )
    leg_tone = compute_leg_tone(subject, tone)
    bare_legs = tuple(build_leg(subject, legs[side], leg_tone, side) for side in SIDES)
    clothes = replace(clothes, legs=complete_legs(clothes.legs, (leg.layer for leg in bare_legs), subject))
    body = Body(
        shape=standing,
        outfit=outfit,
        head=head.front,
        back_hair=head.back_hair,
        torso=bare_torso,
        arms=arm_parts,
        photographed_arms=tuple(
            extract_photographed_arm(subject, side, arm_sources[side], arm_parts[side], clothes.upper) for side in SIDES
        ),
        legs=bare_legs,
        feet=tuple(build_photographed_foot(subject, side) for side in SIDES),
        clothes=clothes,
        stance=build_stance(subject, leg_tone, bare_legs),
    )
    if is_chest_bare(subject):
        body = add_base_top(body)
    return add_base_bottom(body) if is_pelvis_bare(subject) else body

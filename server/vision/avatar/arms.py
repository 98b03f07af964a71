"""Builds the layers of one arm: bare, as photographed, and the hand alone."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.arm_checks import is_arm_hanging, is_arm_intact, is_elbow_behind_torso, is_hand_intact
from vision.avatar.arm_marks import remove_arm_marks
from vision.avatar.arm_substitution import ArmSource
from vision.avatar.cloth_outline import ARM_SHADOW_REACH, OVERLAP, select_rows
from vision.avatar.clothes import select_raised_shoulders
from vision.avatar.extraction import extract_part
from vision.avatar.hand_visibility import is_forearm_hidden
from vision.avatar.hands import WRIST_FADE, attach_model_hand, attach_photographed_hand
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import FLUSH_RESPONSE, SkinTone
from vision.avatar.sleeves import SLEEVE_START, trace_straightened_sleeve
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.parts import ArmParts, PhotographedArm
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import blur_image, close_mask, compute_inner_distance, dilate_mask, erode_mask, smoothstep

# Positions along the arm.
HAND_LAYER_FADE = (0.78, 0.84)
SHOULDER_FADE = (SLEEVE_START, 0.05)
CAP_START = 0.07
CAP_LENGTH = 0.13
HEM_CLEARANCE = 0.025
ARMPIT_FADE = (0.05, 0.13)
# Offsets from the arm's centre, in radii, over which its inner edge fades in above the armpit.
INNER_EDGE_FADE = (-1.0, 0.0)
# Distances from the centre of the arm's rounded top, in its radii.
CAP_FADE = (1.08, 1.0)
HAND_ROUNDNESS = 0.4
TORSO_EDGE_FADE_PIXELS = 7.0
SLEEVE_OVERLAP_PIXELS = 12.0
CUFF_GAP_PIXELS = 8.0
CUFF_SHADOW_PIXELS = 10.0
CUFF_SHADOW_DEPTH = 0.35
SKIN_FADE_PIXELS = (3.0, 14.0)
RIM_SIGMA_PIXELS = 1.6
# In log luminance.
RIM_DEPTH = 0.2
# In torso lengths.
HAND_RADIUS = 0.08
BONE_REACH = 0.07


def build_arm_parts(source: ArmSource, tone: SkinTone, side: int, bare_torso: Layer, clothed_torso: Layer) -> ArmParts:
    subject, shape = source.subject, source.subject.measurement.shape
    arm, sleeve = shape.arms[side], subject.measurement.sleeves[side]
    surface = build_limb_surface(Surface.ARM, arm, side, shape.torso_length)
    if source.has_hand:
        joined = attach_photographed_hand(subject, surface, side)
    else:
        joined = attach_model_hand(subject, surface, side, tone.contrast)
    # The torso's outline rounds the shoulder, so the arm ends inside it.
    cap_heights = np.minimum(surface.positions - CAP_START, 0) / CAP_LENGTH
    alpha = joined.alpha * smoothstep(*CAP_FADE, np.hypot(cap_heights, surface.facing))
    # A hand is wider and flatter than the tube of the arm.
    facing = surface.facing * np.interp(surface.positions, WRIST_FADE, (1, HAND_ROUNDNESS))
    skin = remove_arm_marks(subject.person, joined.skin, surface, side)
    bare = paint_skin(subject, skin, replace(surface, alpha=alpha, facing=facing), joined.shading, tone)
    bare = replace(bare, layer=_finish_skin(bare.layer, joined.flush[bare.layer.box.get_slices(surface.box)], tone))
    positions = surface.positions[bare.layer.box.get_slices(surface.box)]
    if source.has_hand:
        cloth = extract_part(subject.person, sleeve)
    else:
        tube = trace_straightened_sleeve(sleeve, arm, side)
        cloth, sleeve = extract_part(subject.person, sleeve & tube, tube), tube
    original = composite_layers(
        [build_original_skin(subject.person, sleeve, joined.skin, bare.layer, positions), cloth]
    )
    return ArmParts(
        bare=replace(bare, layer=blend_into_torso(bare.layer, bare_torso, arm, side)),
        hand=bare.layer.apply_mask(smoothstep(*HAND_LAYER_FADE, positions)).trim_margins(),
        original=blend_into_torso(original, clothed_torso, arm, side),
        hand_direction=joined.direction,
    )


def extract_photographed_arm(
    subject: Subject, side: int, source: ArmSource, parts: ArmParts, clothed_torso: Layer
) -> PhotographedArm:
    """`parts` were built from `source`."""
    figure, measurement, shape = subject.figure, subject.measurement, subject.measurement.shape
    arm = measurement.skin.arms[side] | measurement.sleeves[side]
    # A watch or a cuff may belong to neither mask.
    bones = figure.select_stroke(figure.landmarks.get_arm(side), BONE_REACH) | figure.select_hand(side, BONE_REACH / 2)
    arm |= bones & np.isin(subject.label_map, (Region.SKIN, Region.UPPER))
    shadow_on_top = dilate_mask(arm, ARM_SHADOW_REACH + OVERLAP) & (subject.label_map == Region.UPPER)
    shadow_on_top &= select_rows(bottom=shape.waist_y)
    is_behind_torso = is_elbow_behind_torso(shape, side)
    if source.has_hand and is_arm_intact(subject, side) and not is_behind_torso:
        return PhotographedArm(
            composite_layers([extract_part(subject.person, shadow_on_top), parts.original]), depends_on_lower=False
        )
    is_on_side = OUTWARD_SIGNS[side] * (np.arange(CANVAS.right) - shape.chin[0]) > 0
    shoulder = dilate_mask(select_raised_shoulders(subject), 2 * OVERLAP) & (subject.label_map == Region.UPPER)
    layer = extract_part(subject.person, arm | shadow_on_top)
    shoulder_layer = extract_part(subject.person, shoulder & is_on_side)
    hand = figure.select_stroke(figure.landmarks.get_hand_axis(side), HAND_RADIUS)
    is_cut_off = (subject.label_map[hand] == Region.LOWER).any() and not is_hand_intact(subject, side)
    has_landmarks = figure.landmarks.hands[side] is not None
    is_forearm_cut_off = is_forearm_hidden(subject, side, subject.label_map == Region.LOWER) and not has_landmarks
    # Straightening a bent sleeve does more harm than a cut-off hand.
    return PhotographedArm(
        composite_layers([shoulder_layer, blend_into_torso(layer, clothed_torso, shape.arms[side], side)]),
        is_forearm_cut_off or bool((is_cut_off or is_behind_torso) and is_arm_hanging(shape, side)),
    )


def _finish_skin(layer: Layer, flush: FloatArray, tone: SkinTone) -> Layer:
    """Add the redness of knuckles and fingertips, and the dark rim that the cut-out removes with the backdrop."""
    rim = 2 * RIM_DEPTH * (1 - blur_image(layer.alpha, RIM_SIGMA_PIXELS))
    gain = np.exp(flush[..., None] * FLUSH_RESPONSE - rim[..., None] * tone.shading_response)
    return Layer.from_colour(np.minimum(layer.colour * gain, 1), layer.alpha, layer.box)


def build_original_skin(
    person: Layer, sleeve: np.ndarray, skin: np.ndarray, bare: Layer, positions: FloatArray
) -> Layer:
    """The photographed skin keeps the sleeve's shadow; the bare arm under it gives the outline and fills any gaps."""
    crop = bare.box.get_slices(CANVAS)
    sleeve_end = np.percentile(np.append(positions[sleeve[crop] & (bare.alpha > 0.5)], SLEEVE_START), 98)
    is_bare = dilate_mask(skin[crop], 2) | (positions > sleeve_end + HEM_CLEARANCE)
    arm = close_mask(sleeve[crop] | is_bare & (bare.alpha > 0.5), CUFF_GAP_PIXELS)
    below_sleeve = bare.apply_mask(is_bare | dilate_mask(is_bare, SLEEVE_OVERLAP_PIXELS) & arm)
    shadow = CUFF_SHADOW_DEPTH * smoothstep(CUFF_SHADOW_PIXELS, 0, compute_inner_distance(~sleeve[crop]))
    below_sleeve = Layer.from_colour(below_sleeve.colour * (1 - shadow[..., None]), below_sleeve.alpha, bare.box)
    # The photographed skin fades out where the torso hid part of the arm.
    is_synthesized = erode_mask(bare.alpha, 3) & is_bare & ~dilate_mask(skin[crop] | sleeve[crop], 3)
    opacity = erode_mask(bare.alpha, 1) * smoothstep(*SKIN_FADE_PIXELS, compute_inner_distance(~is_synthesized))
    photographed_skin = extract_part(person, skin).crop_to(bare.box).apply_mask(opacity)
    return composite_layers([below_sleeve, photographed_skin])


def blend_into_torso(layer: Layer, torso: Layer, arm: Limb, side: int) -> Layer:
    """Fade the top of the arm, and its inner edge above the armpit, wherever `torso` lies behind it."""
    positions, offsets = arm.locate_points(layer.box.create_grid())
    outward = OUTWARD_SIGNS[side] * offsets / arm.compute_radii(positions)
    opacity = np.maximum(smoothstep(*INNER_EDGE_FADE, outward), smoothstep(*ARMPIT_FADE, positions))
    opacity *= smoothstep(*SHOULDER_FADE, positions)
    backing = smoothstep(0, TORSO_EDGE_FADE_PIXELS, compute_inner_distance(torso.crop_to(layer.box).alpha))
    return layer.apply_mask(1 - backing * (1 - opacity))

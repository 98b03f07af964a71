from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.avatar.analysis import analyze_avatar
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.feet import find_feet
from vision.avatar.figure import Figure
from vision.avatar.foot_joining import join_foot_to_leg
from vision.avatar.foot_layers import FootCutout, cut_out_foot
from vision.avatar.foot_model import FootKind, render_model_foot
from vision.avatar.foot_substitution import is_matching_pair
from vision.avatar.landmarks import Joint, Landmarks
from vision.avatar.leg_fitting import fit_legs
from vision.avatar.legs import move_leg
from vision.avatar.regions import Region
from vision.avatar.straight_legs import adjust_standing_legs, is_standing, straighten_legs
from vision.body.posing import pose_body
from vision.garment.cutout import compute_mean_colour
from vision.layer import CANVAS, Box, Layer
from vision.presets import RenderOptions
from vision.raster import dilate_mask, fill_polygon
from vision.render.figure import Material
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.tests.sample_subjects import load_subject

OPTIONS = RenderOptions()
DENIM = (40, 70, 140)
RED = (170, 30, 30)
SKIN = (200, 150, 120)
# Of the leg on the image's left, which is mirrored for the other one.
JOINT_POINTS = {
    Joint.SHOULDER: (300, 220),
    Joint.HIP: (330, 480),
    Joint.KNEE: (330, 700),
    Joint.ANKLE: (330, 900),
    Joint.HEEL: (335, 930),
    Joint.TOE: (310, 960),
}
TROUSER_LEG = ([(305, 480), (355, 480), (355, 900), (305, 900)], Region.LOWER, DENIM)
SHOE = ([(310, 900), (350, 900), (352, 945), (330, 970), (285, 970), (285, 945)], Region.SHOES, RED)
TOUCHING_SHOE = ([(315, 900), (365, 900), (384, 930), (384, 970), (300, 970), (300, 945)], Region.SHOES, RED)
FACE_OUTLINE = np.array([(350, 80), (418, 80), (418, 170), (350, 170)])


def find_left_foot(*parts):
    """Each part is the outline, region and colour of a polygon."""
    photo, label_map = np.full((*CANVAS.shape, 3), 235, np.uint8), np.zeros(CANVAS.shape, np.uint8)
    for outline, region, colour in [(FACE_OUTLINE, Region.FACE, SKIN), *parts]:
        mask = fill_polygon(np.array(outline), CANVAS.shape) > 0.5
        photo[mask | mask[:, ::-1]], label_map[mask | mask[:, ::-1]] = colour, region
    points = np.zeros((33, 2))
    for joint, (column, row) in JOINT_POINTS.items():
        points[list(joint.value)] = [(column, row), (CANVAS.right - 1 - column, row)]
    figure = Figure(convert_to_lab(photo), label_map > 0, Landmarks(points, np.ones(33), FACE_OUTLINE, (None, None)))
    return find_feet(figure, label_map)[0]


def move_left_ankle(shape, offset):
    leg = replace(shape.legs[0], joints=shape.legs[0].joints + np.outer([0, 0.5, 1], offset))
    return replace(shape, legs=(leg, shape.legs[1]))


def render_materials(avatar, *garments):
    figure = render_figure(avatar, [load_garment(*garment) for garment in garments], OPTIONS)
    return expand_material_map(figure), figure.shape


def test_whole_shoe_is_intact():
    assert find_left_foot(TROUSER_LEG, SHOE).opening[0, 1] == pytest.approx(900, abs=3)


def test_shoe_that_a_hem_half_covers_is_not_intact():
    hem = ([(280, 800), (360, 800), (360, 935), (280, 935)], Region.LOWER, DENIM)

    assert find_left_foot(TROUSER_LEG, SHOE, hem).opening is None


def test_shoes_that_touch_are_intact():
    assert find_left_foot(TROUSER_LEG, TOUCHING_SHOE).opening is not None


def test_shaded_floor_between_two_shoes_is_not_part_of_them():
    floor = ([(368, 925), (384, 925), (384, 965), (368, 965)], Region.SHOES, (180, 180, 180))
    shoe = ([(325, 900), (365, 900), (370, 945), (370, 970), (305, 970), (305, 945)], Region.SHOES, RED)

    assert Box.from_mask(find_left_foot(TROUSER_LEG, floor, shoe).mask).right == pytest.approx(371, abs=2)


def test_cuff_that_is_labelled_as_shoe_is_removed():
    cuff = ([(305, 875), (355, 875), (355, 900), (305, 900)], Region.SHOES, DENIM)

    assert Box.from_mask(find_left_foot(TROUSER_LEG, cuff, SHOE).mask).top == pytest.approx(900, abs=3)


def test_narrow_skin_above_the_shoe_is_a_bare_ankle():
    cropped_leg = ([(305, 480), (355, 480), (355, 870), (305, 870)], Region.LOWER, DENIM)
    ankle = ([(315, 870), (345, 870), (345, 900), (315, 900)], Region.SKIN, SKIN)

    assert find_left_foot(cropped_leg, ankle, SHOE).has_bare_ankle


def test_instep_between_the_sides_of_a_flat_shoe_is_a_bare_ankle():
    instep = ([(316, 900), (343, 900), (335, 935), (308, 935)], Region.SKIN, SKIN)

    assert find_left_foot(TROUSER_LEG, SHOE, instep).has_bare_ankle


def test_tan_shoe_is_not_a_bare_ankle():
    assert not find_left_foot(TROUSER_LEG, (SHOE[0], Region.SKIN, (160, 100, 50))).has_bare_ankle


def test_thick_ankle_in_the_colour_of_the_face_is_bare():
    assert find_left_foot(TROUSER_LEG, (SHOE[0], Region.SKIN, SKIN)).has_bare_ankle


def test_grey_boot_that_is_labelled_as_skin_is_not_a_bare_ankle():
    shaft = ([(315, 800), (345, 800), (345, 900), (315, 900)], Region.SKIN, (140, 138, 136))

    assert not find_left_foot(shaft, SHOE).has_bare_ankle


def test_standing_person_keeps_the_photographed_legs():
    body = load_avatar("figure_1").body

    assert body.apply_stance().legs is body.legs


@pytest.mark.parametrize("offset", [(140, 0), (0, -80), (-150, 0)], ids=["crossed", "striding", "straddling"])
def test_other_poses_are_not_standing(offset):
    assert not is_standing(move_left_ankle(load_avatar("figure_1").body.shape, offset))


def test_straightened_legs_stand_under_the_hips():
    shape = straighten_legs(move_left_ankle(load_avatar("figure_1").body.shape, (140, 0)))

    assert is_standing(shape)
    assert shape.legs[0].joints[2, 0] == pytest.approx(shape.legs[0].joints[0, 0], abs=6)


def test_bowed_knee_moves_to_the_line_from_hip_to_ankle():
    shape = load_avatar("figure_1").body.shape
    bowed = replace(shape.legs[0], joints=shape.legs[0].joints + np.outer([0, 1, 0], (-30, 0)))

    hip, knee, ankle = adjust_standing_legs(replace(shape, legs=(bowed, shape.legs[1]))).legs[0].joints

    assert knee[0] == pytest.approx((hip[0] + ankle[0]) / 2, abs=3)


def test_ankles_that_touch_are_parted():
    shape = load_avatar("figure_1").body.shape
    ankle_gap = shape.legs[1].joints[2, 0] - shape.legs[0].joints[2, 0]

    left, right = adjust_standing_legs(move_left_ankle(shape, (ankle_gap - 40, 0))).legs

    assert (right.joints[2, 0] - left.joints[2, 0]) / shape.torso_length == pytest.approx(0.29, abs=0.01)


def test_leg_that_slants_outwards_is_brought_under_its_hip():
    shape = adjust_standing_legs(move_left_ankle(load_avatar("figure_1").body.shape, (-70, 0)))

    ankle_x = np.mean([leg.joints[2, 0] for leg in shape.legs])
    assert (shape.hip_centre[0] - ankle_x) / shape.torso_length == pytest.approx(0.035, abs=0.005)


def test_foot_that_stands_further_back_comes_to_the_floor_line():
    shape = load_avatar("figure_1").body.shape
    rear_foot = replace(shape.feet[0], outline=shape.feet[0].outline - (0, 40))

    feet = adjust_standing_legs(replace(shape, feet=(rear_foot, shape.feet[1]))).feet

    assert np.ptp([foot.outline[:, 1].max() for foot in feet]) / shape.torso_length == pytest.approx(0.04, abs=0.005)


def test_foot_that_is_seen_from_the_side_does_not_match_the_other():
    shape = load_avatar("figure_1").body.shape
    turned_foot = replace(shape.feet[0], outline=shape.feet[0].outline * (2.5, 1))

    assert is_matching_pair(shape)
    assert not is_matching_pair(replace(shape, feet=(turned_foot, shape.feet[1])))


def test_clothed_legs_get_the_same_girth():
    subject = load_subject("figure_1")
    shape, no_skin = subject.measurement.shape, np.zeros(CANVAS.shape, bool)
    silhouette = subject.figure.silhouette.copy()
    silhouette[:, : CANVAS.right // 2] = dilate_mask(silhouette, 8)[:, : CANVAS.right // 2]
    feet = tuple(replace(region, opening=None) for region in subject.measurement.feet)
    hip_edges = shape.compute_edges(shape.hip_centre[1])

    left, right = fit_legs(replace(subject.figure, silhouette=silhouette), (no_skin, no_skin), feet, hip_edges, 260)

    assert left.radii == pytest.approx(right.radii)


def test_leg_reaches_a_shoe_far_below_the_ankle_landmark():
    subject = load_subject("figure_1")
    shape, no_skin = subject.measurement.shape, np.zeros(CANVAS.shape, bool)
    feet = tuple(replace(region, ankle=region.ankle - (0, 80)) for region in subject.measurement.feet)

    leg, _ = fit_legs(subject.figure, (no_skin, no_skin), feet, shape.compute_edges(shape.hip_centre[1]), 260)

    assert feet[0].opening[0, 1] - leg.joints[2, 1] < 0.13 * shape.torso_length


def test_shoe_is_completed_where_a_hem_cuts_into_its_side():
    subject = load_subject("figure_1")
    region = replace(subject.measurement.feet[0], has_bare_ankle=False)
    row = round(region.opening[0, 1]) + 30
    column = np.flatnonzero(region.mask[row])[0]
    hem = fill_polygon(np.array([(-5, -8), (12, -8), (12, 8), (-5, 8)]) + np.array([column, row]), CANVAS.shape) > 0.5
    measurement = replace(subject.measurement, feet=(replace(region, mask=region.mask & ~hem),))

    foot = cut_out_foot(
        replace(subject, measurement=measurement, label_map=np.where(hem, Region.LOWER, subject.label_map)), 0
    )

    assert foot.layer.crop_to(CANVAS).alpha[row, column + 5] > 0.9


def test_bare_foot_takes_the_colour_of_its_leg():
    leg = load_subject("figure_1").measurement.shape.legs[0]
    layer = render_model_foot(FootKind.BARE, np.array([0.6, 0.5, 0.5]), scale=1)
    foot = FootCutout(layer, turnout=-1, has_bare_ankle=True).move_under_leg(leg, sole_y=970)
    leg_layer = Layer.from_colour(np.array([0.7, 0.5, 0.4]), np.ones(CANVAS.shape), CANVAS)

    red, _, blue = compute_mean_colour(join_foot_to_leg(foot, leg, leg_layer))

    assert red / blue == pytest.approx(1.65, abs=0.15)


def test_photographed_leg_follows_its_moved_knee():
    body = load_avatar("figure_1").body
    leg = body.shape.legs[0]
    moved = replace(leg, joints=leg.joints + np.outer([0, 1, 0], (20, 0)))

    layer = move_leg(body.legs[0], leg, moved).layer

    row = round(leg.joints[1, 1])
    before, after = (np.flatnonzero(each.crop_to(CANVAS).alpha[row] > 0.5) for each in (body.legs[0].layer, layer))
    assert after.mean() - before.mean() == pytest.approx(19, abs=2)


def test_feet_under_a_floor_length_skirt_get_white_trainers():
    photo = load_avatar("figure_1").framed_photo.copy()
    photo[fill_polygon(np.array([(310, 560), (458, 560), (540, 985), (228, 985)]), CANVAS.shape) > 0.5] = RED

    feet = analyze_avatar(photo).body.stance.feet

    colours = np.vstack([foot.colour[foot.alpha > 0.9] for foot in feet])
    assert len(colours) > 4000
    assert np.ptp(colours, axis=1).max() < 0.1


def test_missing_shoe_is_replaced_by_the_other_one_mirrored():
    avatar = load_avatar("figure_1")
    photo, shoe = avatar.framed_photo.copy(), avatar.body.feet[0].box
    photo[shoe.top + 35 : shoe.bottom + 10, shoe.left - 10 : shoe.right + 5] = photo[shoe.bottom, shoe.left - 40]

    left_foot, right_foot = analyze_avatar(photo).body.stance.feet

    assert left_foot.pixels.sum(axis=(0, 1)) == pytest.approx(right_foot.pixels.sum(axis=(0, 1)), rel=0.1)
    assert compute_mean_colour(left_foot) == pytest.approx(compute_mean_colour(avatar.body.feet[0]), abs=0.09)


def test_kept_shoe_is_drawn_over_the_skin_of_the_kept_leg():
    avatar = load_avatar("figure_1")
    foot = avatar.body.feet[0]
    legs = Layer.from_colour(np.array([0, 1, 0]), foot.alpha, foot.box)
    body = replace(avatar.body, clothes=replace(avatar.body.clothes, legs=legs))

    figure = render_figure(replace(avatar, body=body), [load_garment("tshirt_white", "top")], OPTIONS)

    assert compute_mean_colour(figure.layer.crop_to(foot.box)) == pytest.approx(compute_mean_colour(foot), abs=0.1)


def test_leg_is_darker_just_below_a_hem():
    avatar = load_avatar("figure_1")

    figure = render_figure(avatar, [load_garment("skirt_mini", "bottom")], OPTIONS)

    column = round(figure.shape.legs[0].joints[1, 0])
    row = np.flatnonzero(expand_material_map(figure)[:, column] == Material.BOTTOM)[-1] + 12
    unshaded = pose_body(avatar.body, OPTIONS.pose, OPTIONS.seed).render_leg(0)
    actual, unshaded_red = (layer.crop_to(CANVAS).pixels[row, column, 0] for layer in (figure.layer, unshaded))
    assert actual / unshaded_red == pytest.approx(0.91, abs=0.04)


@pytest.mark.parametrize("shoes", [[], [("trainers_white", "shoes")], [("heels_red", "shoes")]])
def test_bare_leg_meets_the_shoe(shoes):
    materials, shape = render_materials(load_avatar("figure_1"), ("skirt_mini", "bottom"), *shoes)

    column, row = shape.legs[0].joints[2].astype(int)
    assert Material.BACKGROUND not in materials[row - 40 : row + 25, column - 6 : column + 6]


def test_trouser_leg_hides_the_shaft_of_a_boot():
    materials, shape = render_materials(load_avatar("figure_1"), ("leggings_purple", "bottom"), ("boots_tan", "shoes"))

    assert Material.SHOE not in materials[: int(min(leg.joints[2, 1] for leg in shape.legs)) - 10]

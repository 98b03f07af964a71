from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.avatar.analysis import analyze_avatar
from vision.avatar.foot_joining import join_foot_to_leg
from vision.avatar.foot_layers import FootCutout, cut_out_foot
from vision.avatar.foot_model import FootKind, render_model_foot
from vision.avatar.landmarks import Joint
from vision.avatar.leg_fitting import fit_legs
from vision.avatar.regions import Region
from vision.body.posing import pose_body
from vision.garment.cutout import compute_mean_colour
from vision.layer import CANVAS, Layer
from vision.presets import RenderOptions
from vision.raster import dilate_mask, fill_polygon
from vision.render.figure import Material
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.tests.sample_subjects import load_subject

OPTIONS = RenderOptions()
RED = (170, 30, 30)


def render_materials(avatar, *garments):
    figure = render_figure(avatar, [load_garment(*garment) for garment in garments], OPTIONS)
    return expand_material_map(figure), figure.shape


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


def test_leg_that_is_torn_above_the_shoe_continues_below_the_tear():
    body = load_avatar("figure_1").body
    column, row = body.shape.legs[0].joints[2].astype(int)
    mask = np.ones(CANVAS.shape, np.float32)
    mask[row - 100] = np.arange(CANVAS.right) == column
    torn_leg = replace(
        body.legs[0], layer=body.legs[0].layer.apply_mask(mask[body.legs[0].layer.box.get_slices(CANVAS)])
    )
    body = replace(body, stance=replace(body.stance, legs=(torn_leg, body.legs[1])))

    materials, _ = render_materials(replace(load_avatar("figure_1"), body=body), ("skirt_mini", "bottom"))

    assert materials[row - 50, column] == Material.BARE_SKIN


def test_trouser_leg_hides_the_shaft_of_a_boot():
    materials, shape = render_materials(load_avatar("figure_1"), ("leggings_purple", "bottom"), ("boots_tan", "shoes"))

    assert Material.SHOE not in materials[: int(min(leg.joints[2, 1] for leg in shape.legs)) - 10]


def test_clothed_leg_that_crosses_the_other_keeps_its_bent_knee():
    subject = load_subject("figure_1")
    shape, no_skin = subject.measurement.shape, np.zeros(CANVAS.shape, bool)
    points = subject.figure.landmarks.points.copy()
    knee_index, (ankle_index, other_ankle_index) = Joint.KNEE.value[0], Joint.ANKLE.value
    points[knee_index, 0] -= 30
    points[ankle_index, 0] = points[other_ankle_index, 0] + 80
    figure = replace(subject.figure, landmarks=replace(subject.figure.landmarks, points=points))
    feet = (replace(subject.measurement.feet[0], ankle=points[ankle_index], cuff=None), subject.measurement.feet[1])

    leg, _ = fit_legs(figure, (no_skin, no_skin), feet, shape.compute_edges(shape.hip_centre[1]), 260)

    hip, knee, ankle = leg.joints
    assert (hip[0] + ankle[0]) / 2 - knee[0] > 0.1 * shape.torso_length


def test_skin_above_a_kept_hem_shows_with_new_shoes():
    avatar = load_avatar("figure_1")
    leg = avatar.body.shape.legs[0]
    column, row = leg.joints[1].astype(int)
    trousers, tear = np.zeros((2, *CANVAS.shape), np.float32)
    tear[row - 20 : row + 20, column - 20 : column + 20] = 1
    trousers[round(leg.joints[0, 1]) : round(leg.joints[2, 1])] = 1
    colour = np.full((*CANVAS.shape, 3), 0.5, np.float32)
    lower, legs = (Layer.from_colour(colour, alpha, CANVAS) for alpha in (trousers - tear, tear))
    body = replace(avatar.body, clothes=replace(avatar.body.clothes, lower=lower, legs=legs, unmoved=None))

    materials, _ = render_materials(replace(avatar, body=body), ("trainers_white", "shoes"))

    assert materials[row, column] == Material.BARE_SKIN

from dataclasses import replace

import numpy as np
import pytest

from vision.folds.panels import Panel
from vision.layer import CANVAS, Box, Layer
from vision.render.base_folds import add_torso_folds
from vision.render.figure import Material
from vision.render.fold_layout import GRID_STEP, FabricGrid, Placement, list_placements
from vision.render.fold_relief import bend_fabric, draw_folds
from vision.render.outfit import create_outfit
from vision.tests.sample_analyses import load_avatar, load_garment

POINTS = CANVAS.create_grid()[::GRID_STEP, ::GRID_STEP]


@pytest.fixture
def shape():
    return load_avatar("figure_1").body.shape


@pytest.fixture
def outfit():
    return create_outfit([load_garment("jumper_green", "top"), load_garment("jeans_blue", "bottom")])


def create_grid(material, mask):
    return FabricGrid(POINTS, np.where(mask, material, Material.BACKGROUND).astype(np.uint8))


def draw_tubes(limbs, end_position, radius=20):
    centres = np.vstack([limb.compute_centres(np.linspace(0, end_position, 40)) for limb in limbs])
    return np.linalg.norm(POINTS[:, :, None] - centres, axis=3).min(axis=2) < radius


def draw_trunk(shape, hem_y):
    x, y = POINTS[..., 0], POINTS[..., 1]
    return (np.abs(x - shape.hip_centre[0]) < 70) & (y > shape.shoulder_centre[1]) & (y < hem_y)


def get_coordinates(placement, point):
    column, row = np.round(point / GRID_STEP - placement.box.origin).astype(int)
    return placement.coordinates[row, column]


def draw_leg_folds(material_map, amplitude=1.0):
    box = Box(0, 0, 10, 30)
    coordinates = box.create_grid() / np.array([10, 30], np.float32)
    placement = Placement(Panel.LEG, 0, Material.BOTTOM, box, coordinates, np.ones(box.shape, np.float32))
    return draw_folds([placement], {Material.BOTTOM: amplitude}, material_map, seed=0)[0]


@pytest.mark.parametrize("end_position", [0.6, 1])
def test_elbow_is_in_the_middle_of_the_panel_whatever_the_sleeve_length(shape, outfit, end_position):
    left, _ = list_placements(shape, outfit, create_grid(Material.SLEEVE, draw_tubes(shape.arms, end_position)))

    assert get_coordinates(left, shape.arms[0].compute_centres(0.5)) == pytest.approx((0.5, 0.5), abs=0.08)


def test_sleeve_panels_are_mirrored(shape, outfit):
    left, right = list_placements(shape, outfit, create_grid(Material.SLEEVE, draw_tubes(shape.arms, 1)))

    assert get_coordinates(left, shape.arms[0].compute_points(0.7, 15))[0] > 0.75
    assert get_coordinates(right, shape.arms[1].compute_points(0.7, -15))[0] > 0.75


def test_hip_length_top_has_only_a_torso_panel(shape, outfit):
    grid = create_grid(Material.TOP, draw_trunk(shape, shape.hip_centre[1]))

    assert [placement.panel for placement in list_placements(shape, outfit, grid)] == [Panel.TORSO]


def test_knee_length_dress_has_a_torso_and_a_skirt_panel(shape, outfit):
    grid = create_grid(Material.TOP, draw_trunk(shape, shape.legs[0].joints[1, 1]))

    assert {placement.panel for placement in list_placements(shape, outfit, grid)} == {Panel.TORSO, Panel.SKIRT}


def test_narrow_trousers_have_a_panel_for_each_leg(shape, outfit):
    grid = create_grid(Material.BOTTOM, draw_tubes(shape.legs, 1))

    assert [placement.panel for placement in list_placements(shape, outfit, grid)] == [Panel.LEG, Panel.LEG]


def test_wide_trousers_have_no_knee_creases(shape, outfit):
    wide_outfit = replace(outfit, bottom=replace(outfit.bottom, hip_width=outfit.bottom.hip_width / 3))

    placements = list_placements(shape, wide_outfit, create_grid(Material.BOTTOM, draw_tubes(shape.legs, 1)))

    leg = next(placement for placement in placements if placement.panel == Panel.LEG)
    assert not leg.weights[leg.coordinates[..., 1] > 0.4].any()


def test_leg_folds_are_faint_across_the_fly(shape, outfit):
    leg = list_placements(shape, outfit, create_grid(Material.BOTTOM, draw_tubes(shape.legs, 1)))[0]

    assert leg.weights[leg.coordinates[..., 1] < 0.08].max() < 0.3


def test_folds_stay_on_their_material():
    material_map = np.full((90, 30), Material.BOTTOM, np.uint8)
    material_map[40:] = Material.OUTER

    folds = draw_leg_folds(material_map)

    assert folds[:40].any()
    assert not folds[40:].any()


def test_plain_top_gets_folds(shape):
    box = Box.from_points(np.vstack([shape.shoulder_tips, shape.hip_centre]))
    top = Layer.from_colour(np.full(3, 0.3), np.ones(box.shape), box)

    folded = add_torso_folds(top, shape).crop_to(box)

    assert folded.colour.std() > 0.02
    assert folded.alpha.min() == 1


def test_zero_amplitude_gives_no_folds():
    assert not draw_leg_folds(np.full((90, 30), Material.BOTTOM, np.uint8), amplitude=0).any()


@pytest.mark.parametrize(("material", "expected_shift"), [(Material.TOP, 2), (Material.BODY, 0)])
def test_deep_fold_shifts_a_stripe_on_fabric_only(material, expected_shift):
    pixels = np.zeros((60, 60, 4), np.float32)
    pixels[30] = 1

    bent = bend_fabric(pixels, np.full((60, 60), -0.5, np.float32), np.full((20, 20), material, np.uint8))

    assert bent[:, 30, 0].argmax() == 30 + expected_shift


def test_fine_print_keeps_its_contrast_when_a_fold_moves_it_by_half_a_pixel():
    pixels = np.ones((60, 60, 4), np.float32)
    pixels[..., :3] = 0.5 + 0.3 * np.sin(np.arange(60) * np.pi / 2)[:, None, None]

    bent = bend_fabric(pixels, np.full((60, 60), -0.046, np.float32), np.full((20, 20), Material.TOP, np.uint8))

    assert bent[20:40, 30, 0].std() > 0.9 * pixels[20:40, 30, 0].std()

from dataclasses import replace

import cv2
import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.body.posing import pose_body
from vision.garment.analysis import analyze_garment
from vision.garment.outline import find_column_extents
from vision.presets import Pose, RenderOptions
from vision.render.figure import Material
from vision.render.fitting import fit_outfit
from vision.render.outfit import create_outfit
from vision.render.pipeline import render_figure
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar, load_garment


@pytest.fixture
def avatar():
    return load_avatar("figure_2")


def fit_garments(avatar, *garments):
    return fit_outfit(create_outfit(garments), pose_body(avatar.body, Pose.STANDING, seed=0))


def change_hem_level(garment, hem_level):
    return replace(garment, bodice=replace(garment.bodice, hem_level=hem_level))


def test_straight_hem_curves_round_the_body(avatar):
    front = fit_garments(avatar, analyze_garment(drawings.draw_t_shirt(), "top")).top.front

    hem_rows = find_column_extents(front.alpha > 0.5)[:, 1]
    assert hem_rows[len(hem_rows) // 2] - hem_rows[len(hem_rows) // 5] >= 4


def test_plunging_neckline_is_raised_and_shows_no_base_garment(avatar):
    opening = np.array([(285, 60), (415, 60), (350, 300)])
    top = analyze_garment(cv2.fillPoly(drawings.draw_t_shirt(), [opening], drawings.CREASE_GREY), "top")

    figure = render_figure(avatar, [top], RenderOptions())

    assert top.attributes.neckline == "v_neck"
    assert Material.BASE_GARMENT not in figure.material_map


def test_straps_rest_on_the_shoulders_inside_the_armpits(avatar):
    image = drawings.draw_symmetric_polygon([(350, 215), (254, 130), (250, 185), (268, 300), (235, 680)])

    torso = fit_garments(avatar, analyze_garment(image, "dress")).top.torso

    assert np.ptp(torso.neck_points[:, 0]) < 0.75 * np.ptp(avatar.body.shape.armpits[:, 0])


def test_high_neck_covers_the_sternal_notch(avatar):
    figure = render_figure(avatar, [load_garment("rollneck_cream", "top")], RenderOptions())

    column, row = figure.shape.sternal_notch.astype(int)
    assert expand_material_map(figure)[row - 8, column] == Material.TOP


@pytest.mark.parametrize(("jacket_level", "is_top_covered"), [(0.98, True), (0.8, False)])
def test_jacket_is_lengthened_only_to_hide_a_sliver_of_the_top(avatar, jacket_level, is_top_covered):
    top = change_hem_level(load_garment("tshirt_white", "top"), 1.0)
    jacket = change_hem_level(load_garment("jacket_red", "outerwear"), jacket_level)

    outfit = fit_garments(avatar, top, jacket)

    assert (outfit.outer.torso.hem_y > outfit.top.torso.hem_y) == is_top_covered


def test_sleeveless_garment_with_wide_shoulders_leaves_the_arms_bare(avatar):
    vest = analyze_garment(drawings.draw_t_shirt(), "top", {"sleeve_length": "sleeveless"})

    figure = render_figure(avatar, [vest], RenderOptions())

    columns, rows = np.array([arm.compute_centres(0.12) for arm in figure.shape.arms], int).T
    assert Material.TOP not in expand_material_map(figure)[rows, columns]

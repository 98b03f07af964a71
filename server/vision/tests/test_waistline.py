from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.body.posing import PosedBody
from vision.layer import CANVAS
from vision.presets import RenderOptions
from vision.render.figure import Material
from vision.render.pipeline import render_figure
from vision.render.waistline import fit_waistband_y
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.warp.bottom import warp_bottom

ROWS, COLUMNS = np.indices(CANVAS.shape)


@pytest.fixture
def avatar():
    return load_avatar("figure_1")


@pytest.fixture
def jeans():
    return load_garment("jeans_black", "bottom")


def cut_top(avatar, removed):
    body = avatar.body
    top = body.clothes.upper.crop_to(CANVAS).apply_mask(~removed).trim_margins()
    outfit = replace(body.outfit, upper_hem_y=min(body.outfit.upper_hem_y, top.box.bottom))
    unmoved = replace(body.clothes.unmoved, top=top, top_hem_y=outfit.upper_hem_y)
    clothes = replace(body.clothes, upper=top, unmoved=unmoved)
    return replace(avatar, body=replace(body, outfit=outfit, clothes=clothes))


def test_waistband_rises_to_meet_a_short_kept_top(avatar, jeans):
    shape = avatar.body.shape
    hem_y = shape.waist_y + 8
    body = cut_top(avatar, hem_y < ROWS).body

    assert fit_waistband_y(jeans.bottom, PosedBody(body, shape, seed=0), None) == pytest.approx(hem_y - 7, abs=2)


def test_fronts_of_a_short_open_jacket_hang_over_a_new_bottom(avatar, jeans):
    shape = avatar.body.shape
    waist_y, centre_x = round(shape.waist_y), round(shape.hip_centre[0])
    is_opening = (np.abs(COLUMNS - centre_x) < 25) & (waist_y < ROWS)
    jacketed = cut_top(avatar, is_opening | (waist_y + 28 < ROWS))

    materials = expand_material_map(render_figure(jacketed, [jeans], RenderOptions()))

    assert materials[waist_y + 20, [centre_x, centre_x + 45]].tolist() == [Material.BOTTOM, Material.KEPT_FABRIC]


def test_new_bottom_does_not_show_beside_a_narrow_kept_top(avatar, jeans):
    shape = avatar.body.shape
    row = round(avatar.body.outfit.upper_hem_y) - 30
    left_x = round(shape.compute_edges(row)[0])
    narrow = cut_top(avatar, (left_x + 9 > COLUMNS) & (np.abs(ROWS - row) < 6))

    materials = expand_material_map(render_figure(narrow, [jeans], RenderOptions()))

    assert Material.BOTTOM not in materials[row]


def test_slanted_hem_of_a_kept_top_does_not_cut_into_a_new_bottom(avatar, jeans):
    shape = avatar.body.shape
    hem_y = round(avatar.body.outfit.upper_hem_y)
    left_x = round(shape.compute_edges(hem_y)[0])
    hitched = cut_top(avatar, (left_x + 30 > COLUMNS) & (hem_y - 30 < ROWS))

    materials = expand_material_map(render_figure(hitched, [jeans], RenderOptions()))

    assert materials[hem_y - 10, left_x + 20] == Material.BOTTOM


def test_slit_above_the_crotch_of_new_trousers_is_closed(avatar, jeans):
    shape, (left, right) = avatar.body.shape, jeans.bottom.tubes
    points = left.layer.box.create_grid() - left.side_edges[1, 0] - (0, 0.93 * jeans.bottom.rise)
    torn = replace(left, layer=left.layer.apply_mask((np.abs(points) > (12, 5)).any(axis=2)))
    column, row = shape.crotch.astype(int)

    trousers = warp_bottom(replace(jeans.bottom, tubes=(torn, right)), shape, shape.waist_y).layer.crop_to(CANVAS)

    assert trousers.alpha[row - 20 : row - 2, column - 15 : column + 15].min() > 0.99


def test_gap_above_the_hem_of_a_kept_top_shows_the_new_bottom(avatar, jeans):
    row, column = round(avatar.body.outfit.upper_hem_y) - 30, round(avatar.body.shape.hip_centre[0]) + 40
    parted = cut_top(avatar, (np.abs(COLUMNS - column) < 8) & (np.abs(ROWS - row) < 6))

    materials = expand_material_map(render_figure(parted, [jeans], RenderOptions()))

    assert materials[row, column] == Material.BOTTOM

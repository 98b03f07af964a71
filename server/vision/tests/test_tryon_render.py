from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map, measure_colour_error
from vision.body.posing import pose_body
from vision.errors import RenderCheckError
from vision.garment.analysis import GarmentAnalysis
from vision.layer import Layer
from vision.presets import Pose, RenderOptions
from vision.render.checks import check_figure
from vision.render.figure import Material
from vision.render.outfit import create_outfit
from vision.render.pipeline import place_in_scene, render_figure, render_tryon
from vision.tests.sample_analyses import load_avatar, load_garment


@pytest.fixture
def avatar():
    return load_avatar("figure_1")


@pytest.fixture
def jumper():
    return load_garment("jumper_green", "top")


@pytest.fixture
def jeans():
    return load_garment("jeans_blue", "bottom")


@pytest.fixture
def jacket():
    return load_garment("jacket_red", "outerwear")


def get_material(figure, point):
    return expand_material_map(figure)[round(point[1]), round(point[0])]


def get_stomach_point(shape):
    return shape.compute_edges(shape.waist_y).mean(), shape.waist_y


@pytest.mark.parametrize("pose", Pose)
def test_all_four_garments_show(avatar, jumper, jeans, jacket, pose):
    garments = [jumper, jeans, jacket, load_garment("trainers_white", "shoes")]

    counts = np.bincount(render_figure(avatar, garments, RenderOptions(pose=pose)).material_map.ravel())

    assert counts[[Material.TOP, Material.BOTTOM, Material.OUTER, Material.SHOE]].min() > 2000


def test_result_is_768_by_1024(avatar, jumper):
    assert render_tryon(avatar, [jumper], RenderOptions()).shape == (1024, 768, 3)


def test_stages_are_reported_in_order(avatar, jumper):
    stages = []

    render_tryon(avatar, [jumper], RenderOptions(), stages.append)

    assert stages == ["posing", "warping", "shading", "lighting"]


def test_same_seed_gives_the_same_image(avatar, jumper):
    first, second = (render_tryon(avatar, [jumper], RenderOptions(seed=7)) for _ in range(2))

    assert np.array_equal(first, second)


def test_another_seed_gives_another_drape(avatar, jumper):
    first, second = (render_tryon(avatar, [jumper], RenderOptions(seed=seed)).astype(int) for seed in (1, 2))

    assert (np.abs(first - second).max(axis=2) > 3).sum() > 5000


def test_garment_keeps_its_colour(avatar, jumper):
    figure = render_figure(avatar, [jumper], RenderOptions())

    assert measure_colour_error(jumper, place_in_scene(figure, RenderOptions()), expand_material_map(figure)) <= 4


def test_jacket_is_open_over_a_selected_top(avatar, jumper, jacket):
    figure = render_figure(avatar, [jumper, jacket], RenderOptions())

    assert get_material(figure, get_stomach_point(figure.shape)) == Material.TOP


def test_jacket_alone_is_closed(avatar, jacket):
    figure = render_figure(avatar, [jacket], RenderOptions())

    assert get_material(figure, get_stomach_point(figure.shape)) == Material.OUTER


def test_trousers_alone_keep_the_photographed_top(avatar, jeans):
    figure = render_figure(avatar, [jeans], RenderOptions())

    assert get_material(figure, figure.shape.armpits.mean(axis=0)) == Material.KEPT_FABRIC


def test_base_garment_covers_the_stomach_below_a_very_short_top(avatar, jumper, jeans):
    short_top = GarmentAnalysis(jumper.category, jumper.attributes, replace(jumper.bodice, hem_level=0.4))

    figure = render_figure(avatar, [short_top, jeans], RenderOptions())

    assert (
        get_material(figure, (figure.shape.shoulder_centre + figure.shape.hip_centre) / 2 - (0, 10))
        == Material.BASE_GARMENT
    )


def test_later_top_replaces_an_earlier_dress(jumper):
    outfit = create_outfit([load_garment("dress_floral", "dress"), jumper])

    assert outfit.top is jumper.bodice


@pytest.mark.parametrize("garment_count", [0, 5])
def test_garment_count_outside_the_limit_is_refused(avatar, jumper, garment_count):
    with pytest.raises(ValueError, match="MAX_GARMENT_COUNT"):
        render_tryon(avatar, [jumper] * garment_count, RenderOptions())


def test_uncovered_torso_fails_the_render(avatar, jumper, jeans, monkeypatch):
    monkeypatch.setattr("vision.render.layering.render_base_garment", lambda shape, clothes: Layer.create_empty())
    short_top = GarmentAnalysis(jumper.category, jumper.attributes, replace(jumper.bodice, hem_level=0.4))

    with pytest.raises(RenderCheckError, match="uncovered"):
        render_tryon(avatar, [short_top, jeans], RenderOptions())


@pytest.mark.parametrize(("gain", "expected_message"), [(0.9, "face difference"), (np.nan, "non-finite")])
def test_altered_pixels_fail_the_check(avatar, jumper, gain, expected_message):
    figure = render_figure(avatar, [jumper], RenderOptions())
    figure.layer.pixels[..., :3] *= gain

    with pytest.raises(RenderCheckError, match=expected_message):
        check_figure(figure, pose_body(avatar.body, Pose.STANDING, seed=0))

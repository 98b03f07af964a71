import numpy as np
import pytest
from skimage.color import deltaE_ciede2000, rgb2lab

from vision.presets import Background, Lighting
from vision.scene.compose import compose_scene, load_backdrop
from vision.scene.srgb import LINEAR_BY_SRGB, encode_srgb

SOLE_POINTS = np.array([[330.0, 975.0], [440.0, 945.0]])
TORSO_CENTRE = (350, 385)


def compose_figure(colour=(150, 150, 150), background=Background.STUDIO, lighting=Lighting.SOFT):
    """Compose a rectangular torso on two legs, the right one further from the camera."""
    figure = np.zeros((1024, 768, 4), np.uint8)
    figure[100:600, 290:480] = figure[600:975, 300:360] = figure[600:945, 410:470] = (*colour, 255)
    return compose_scene(figure, SOLE_POINTS, background, lighting)


@pytest.mark.parametrize("lighting", Lighting)
@pytest.mark.parametrize("background", Background)
def test_every_preset_has_canvas_sized_backdrop(background, lighting):
    assert load_backdrop(background, lighting).shape == (1024, 768, 3)


@pytest.mark.parametrize("colour", [(250, 250, 250), (200, 30, 40), (92, 60, 44), (20, 30, 70)])
def test_soft_light_preserves_colour(colour):
    actual = compose_figure(colour, Background.BEACH)[TORSO_CENTRE]

    assert deltaE_ciede2000(rgb2lab(actual), rgb2lab(np.uint8(colour))) < 1


def test_golden_light_warms_figure():
    red, green, blue = compose_figure(lighting=Lighting.GOLDEN)[TORSO_CENTRE]

    assert red > green > blue


def test_dramatic_light_comes_from_left():
    scene = compose_figure(lighting=Lighting.DRAMATIC)

    assert scene[350, 310].mean() > scene[350, 460].mean() + 40


def test_daylight_keeps_detail_in_pale_fabric():
    fold = compose_figure((235, 235, 235), lighting=Lighting.DAYLIGHT)[TORSO_CENTRE]
    highlight = compose_figure((250, 250, 250), lighting=Lighting.DAYLIGHT)[TORSO_CENTRE]

    assert highlight.mean() - fold.mean() > 10


@pytest.mark.parametrize(("x", "y"), SOLE_POINTS.astype(int).tolist())
def test_floor_is_dark_under_each_sole(x, y):
    floor = load_backdrop(Background.STUDIO, Lighting.SOFT)

    assert compose_figure()[y, x].mean() < 0.7 * floor[y, x].mean()


def test_cast_shadow_falls_away_from_light():
    scene = compose_figure(lighting=Lighting.DAYLIGHT)

    assert scene[860:900, 520:620].mean() < scene[860:900, 148:248].mean() - 15


def test_composition_does_not_modify_cached_backdrop():
    expected = load_backdrop(Background.STUDIO, Lighting.SOFT).copy()

    compose_figure()

    assert np.array_equal(load_backdrop(Background.STUDIO, Lighting.SOFT), expected)


def test_srgb_round_trip_is_lossless():
    assert np.array_equal(encode_srgb(LINEAR_BY_SRGB), np.arange(256))

"""What a try-on must not alter: the face, the body, the print and the garment's length."""

from functools import cache

import cv2
import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map, measure_face_ssim, measure_width_change
from dev.sample_files import load_sample_array
from vision.avatar.analysis import analyze_avatar
from vision.avatar.regions import Region
from vision.detection.ocr import read_text_lines
from vision.garment.analysis import analyze_garment
from vision.layer import CANVAS, Box
from vision.presets import RenderOptions
from vision.raster import erode_mask
from vision.render.checks import measure_uncovered_share
from vision.render.figure import FABRICS, Material
from vision.render.pipeline import render_figure, render_tryon
from vision.tests.sample_analyses import load_avatar, load_cutout, load_garment

OPTIONS = RenderOptions()
BLUE_LIGHT = (0.72, 0.85, 1.0)


@cache
def create_avatar_wearing(name, category):
    return analyze_avatar(render_tryon(load_avatar("figure_1"), [load_garment(name, category)], OPTIONS))


@cache
def create_red_top():
    return analyze_garment((load_cutout("tshirt_white") * (1, 0, 0, 1)).astype(np.uint8), "top")


def measure_mean_difference(avatar, result, region):
    return np.abs(result.astype(int) - avatar.framed_photo)[erode_mask(region, 3)].mean()


def get_colour(result, point):
    return result[round(point[1]), round(point[0])].astype(int)


def find_green_pixels(image):
    return image[..., 1].astype(int) - image[..., 0] > 15


@pytest.fixture(scope="module")
def printed_result():
    image = load_cutout("tshirt_white").copy()
    box = Box.from_mask(image[..., 3] > 127)
    height, centre_x = box.shape[0], (box.left + box.right) // 2
    cv2.circle(image, (centre_x, box.top + int(0.36 * height)), int(0.1 * height), (0, 170, 0, 255), cv2.FILLED)
    for text, share in (("SURF", 0.6), ("CLUB", 0.72)):
        font = (cv2.FONT_HERSHEY_DUPLEX, height / 300)
        (text_width, _), _ = cv2.getTextSize(text, *font, 7)
        cv2.putText(image, text, (centre_x - text_width // 2, box.top + int(share * height)), *font, (0, 0, 0, 255), 7)
    return render_tryon(load_avatar("figure_2"), [analyze_garment(image, "top")], OPTIONS)[220:540, 270:500]


@pytest.mark.parametrize(
    ("name", "light"), [("figure_1", None), ("figure_3", None), ("figure_3", BLUE_LIGHT)], ids=["light", "dark", "blue"]
)
def test_red_top_leaves_face_and_skin_tone_unchanged(name, light):
    avatar = (
        analyze_avatar((load_sample_array(f"people/{name}.svg") * light).astype(np.uint8))
        if light
        else load_avatar(name)
    )

    result = render_tryon(avatar, [create_red_top()], OPTIONS)

    is_forearm = (avatar.label_map == Region.SKIN) & (CANVAS.create_grid()[..., 1] > avatar.body.shape.waist_y)
    assert measure_face_ssim(avatar, result) >= 0.98
    assert measure_mean_difference(avatar, result, is_forearm | (avatar.label_map == Region.FACE)) < 5


def test_printed_text_is_legible_and_not_mirrored(printed_result):
    assert read_text_lines(printed_result) == ["SURF", "CLUB"]


def test_round_logo_stays_round(printed_result):
    height, width = Box.from_mask(printed_result[..., 1].astype(int) - printed_result[..., 2] > 80).shape

    assert width / height == pytest.approx(1, abs=0.08)


def test_face_printed_on_a_shirt_is_not_a_second_person():
    avatar = load_avatar("figure_2")
    photo, shape = avatar.framed_photo.copy(), avatar.body.shape
    face = cv2.resize(photo[Box.from_points(shape.face_outline, margin=14).get_slices(CANVAS)], (130, 160))
    left, top = (shape.shoulder_centre + np.array([-65, 30])).astype(int)
    photo[top : top + 160, left : left + 130] = face

    assert analyze_avatar(photo).body.shape.chin[1] == pytest.approx(shape.chin[1], abs=10)


def test_maxi_skirt_covers_the_shins_that_a_mini_skirt_left_bare():
    figure = render_figure(
        create_avatar_wearing("skirt_mini", "bottom"), [load_garment("skirt_maxi", "bottom")], OPTIONS
    )

    column, row = figure.shape.legs[0].compute_centres(0.85).astype(int)
    assert expand_material_map(figure)[row, column] == Material.BOTTOM


def test_mini_skirt_leaves_nothing_of_a_maxi_skirt_below_the_knees():
    figure = render_figure(
        create_avatar_wearing("skirt_maxi", "bottom"), [load_garment("skirt_mini", "bottom")], OPTIONS
    )

    knees = np.array([leg.joints[1] for leg in figure.shape.legs]).astype(int)
    materials = expand_material_map(figure)[knees[0, 1]]
    assert list(materials[knees[:, 0]]) == [Material.BARE_SKIN, Material.BARE_SKIN]
    assert not np.isin(materials, FABRICS).any()


def test_long_green_sleeves_cover_the_arms_that_a_t_shirt_left_bare():
    avatar = load_avatar("figure_1")

    result = render_tryon(avatar, [load_garment("jumper_green", "top")], OPTIONS)

    arm_points = [point for arm in avatar.body.shape.arms for point in arm.compute_centres([0.2, 0.5, 0.85])]
    assert find_green_pixels(np.array([get_colour(result, point) for point in arm_points])).all()


def test_long_green_sleeves_leave_nothing_of_a_t_shirt():
    avatar = load_avatar("figure_1")

    result = render_tryon(avatar, [load_garment("jumper_green", "top")], OPTIONS)

    was_top = avatar.label_map == Region.UPPER
    distances = np.linalg.norm(result[was_top] - np.median(avatar.framed_photo[was_top], axis=0), axis=1)
    assert (distances < 20).mean() < 0.002


def test_t_shirt_leaves_nothing_of_long_green_sleeves():
    avatar = create_avatar_wearing("jumper_green", "top")

    result = render_tryon(avatar, [load_garment("tshirt_white", "top"), load_garment("skirt_mini", "bottom")], OPTIONS)

    assert find_green_pixels(result)[avatar.label_map == Region.UPPER].mean() < 0.002


def test_plus_size_body_keeps_its_width():
    avatar = load_avatar("figure_3")

    figure = render_figure(avatar, [load_garment("tshirt_white", "top"), load_garment("jeans_blue", "bottom")], OPTIONS)

    assert measure_width_change(avatar, expand_material_map(figure)) <= 0.03


def test_trousers_alone_on_a_bare_chest_add_the_base_garment():
    dressed = load_avatar("figure_2")
    photo = dressed.framed_photo.copy()
    photo[dressed.label_map == Region.UPPER] = np.median(photo[dressed.label_map == Region.SKIN], axis=0)
    avatar = analyze_avatar(photo)

    result = render_tryon(avatar, [load_garment("jeans_blue", "bottom")], OPTIONS)

    shape = avatar.body.shape
    assert get_colour(result, (shape.shoulder_centre + shape.hip_centre) / 2).max() < 70


def test_top_alone_on_a_dress_keeps_its_skirt():
    figure = render_figure(
        create_avatar_wearing("dress_floral", "dress"), [load_garment("tshirt_white", "top")], OPTIONS
    )

    column, row = figure.shape.legs[0].compute_centres(0.3).astype(int)
    assert measure_uncovered_share(figure) == 0
    assert expand_material_map(figure)[row, column] == Material.KEPT_FABRIC


@pytest.mark.parametrize("name", ["figure_4", "figure_2", "figure_1"], ids=["headscarf", "beard", "long hair"])
def test_hair_and_headwear_stay_intact(name):
    avatar = load_avatar(name)

    result = render_tryon(
        avatar, [load_garment("shirt_oxford", "top"), load_garment("jacket_red", "outerwear")], OPTIONS
    )

    assert measure_mean_difference(avatar, result, avatar.label_map == Region.HAIR) < 4

import cv2
import numpy as np
import pytest

from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.analysis import analyze_garment
from vision.garment.attributes import GarmentAttributes, LegStyle
from vision.garment.bottom import analyze_bottom, detect_leg_style
from vision.garment.cutout import Cutout, convert_to_layer, create_cutout
from vision.garment.outline import find_column_extents
from vision.layer import Box, Layer
from vision.raster import sample_image
from vision.tests.sample_analyses import load_avatar
from vision.warp.ankle import measure_leg_on_rows
from vision.warp.bottom import warp_bottom
from vision.warp.trouser_hem import break_over_shoe

BLUE = (40, 70, 140, 255)
RED = (220, 20, 20, 255)
SHORTS_OUTLINE = [(220, 100), (480, 100), (510, 440), (370, 440), (350, 320), (330, 440), (190, 440)]
TROUSERS_OUTLINE = [(220, 100), (480, 100), (520, 850), (400, 850), (350, 300), (300, 850), (180, 850)]


def draw_polygon(points):
    return cv2.fillPoly(np.zeros((900, 700, 4), np.uint8), [np.array(points)], BLUE)


def count_red_pixels(image):
    tubes = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.tubes
    return sum((tube.layer.pixels[..., 0] > 0.5).sum() for tube in tubes)


def test_clip_hanger_is_removed():
    image = cv2.rectangle(draw_polygon(TROUSERS_OUTLINE), (215, 55), (485, 80), RED, cv2.FILLED)
    for column in (250, 450):
        cv2.line(image, (column, 80), (column, 92), RED, 14)

    assert count_red_pixels(image) == 0


def test_tag_on_a_side_seam_is_removed():
    image = cv2.line(draw_polygon(TROUSERS_OUTLINE), (500, 500), (515, 505), BLUE, 12)
    cv2.line(image, (520, 507), (560, 520), RED, 12)

    assert count_red_pixels(image) == 0


def test_trousers_folded_lengthwise_are_refused():
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(draw_polygon([(260, 50), (440, 50), (410, 850), (290, 850)]), "bottom")

    assert error.value.reason == RejectionReason.GARMENT_NOT_FLAT


def test_hem_arches_over_the_instep():
    box = Box(80, 0, 131, 200)
    leg = Layer.from_colour(np.full(3, 0.5), np.ones(box.shape), box).crop_to(box.expand(10))

    break_over_shoe(leg, np.array([(80, 200), (130, 200)]), side=1, torso_length=260)

    lengths = leg.crop_to(box).alpha.sum(axis=0)
    assert lengths[3] - lengths[31] == pytest.approx(8, abs=2)


def test_shadow_along_an_inseam_is_trimmed():
    image = cv2.line(draw_polygon(TROUSERS_OUTLINE), (335, 450), (304, 800), RED, 7)

    assert count_red_pixels(image) == 0


STRAIGHT_TROUSERS_OUTLINE = [(200, 50), (500, 50), (500, 850), (370, 850), (350, 280), (330, 850), (200, 850)]


def test_tightly_cropped_straight_trousers_are_accepted():
    image = draw_polygon(STRAIGHT_TROUSERS_OUTLINE)[50:851, 200:501]

    assert analyze_garment(image, "bottom").attributes.length == "ankle"


def test_tightly_cropped_straight_skirt_is_accepted():
    image = draw_polygon([(220, 100), (480, 100), (500, 250), (500, 600), (200, 600), (200, 250)])[100:601, 200:501]

    assert analyze_garment(image, "bottom", {"leg_style": "skirt"}).attributes.length == "midi"


def test_tightly_cropped_shorts_are_accepted():
    image = draw_polygon(STRAIGHT_TROUSERS_OUTLINE)[50:380, 200:501]

    assert analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.hem_level < 2


@pytest.mark.parametrize("frame", [np.s_[:560], np.s_[:, 270:]], ids=["knees", "side"])
def test_trousers_that_the_frame_cuts_are_refused(frame):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(draw_polygon(STRAIGHT_TROUSERS_OUTLINE)[frame], "bottom")

    assert error.value.reason == RejectionReason.GARMENT_CROPPED


@pytest.mark.parametrize(("dress_probability", "expected"), [(0.55, "trousers"), (0.95, "skirt")])
def test_broken_gap_means_legs_unless_the_garment_is_certainly_a_dress(monkeypatch, dress_probability, expected):
    probabilities = dict.fromkeys(GarmentType, 0) | {GarmentType.DRESS: dress_probability}
    monkeypatch.setattr(Cutout, "type_probabilities", probabilities)
    image = draw_polygon([(200, 50), (500, 50), (500, 850), (200, 850)])
    for top in (350, 480, 610):
        image[top : top + 50, 345:355] = 0

    assert detect_leg_style(create_cutout(convert_to_layer(image))) == expected


def test_wide_legs_leave_a_gap_above_the_hem():
    image = draw_polygon([(220, 100), (480, 100), (640, 850), (360, 850), (350, 300), (340, 850), (60, 850)])
    bottom = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom
    shape = load_avatar("figure_1").body.shape

    trousers = warp_bottom(bottom, shape, shape.waist_y).layer

    columns = np.flatnonzero(trousers.alpha[-80] > 0.5)
    assert np.diff(columns).max() > 8


def test_legs_that_are_only_thin_strips_are_rejected():
    alpha = np.zeros((300, 300), np.float32)
    alpha[20:280, 20:36] = alpha[20:280, 264:280] = 1
    cutout = Cutout(np.full((300, 300, 3), 0.5, np.float32), alpha)

    with pytest.raises(UnusablePhotoError) as error:
        analyze_bottom(cutout, LegStyle.TROUSERS, GarmentAttributes())

    assert error.value.reason == RejectionReason.GARMENT_NOT_FLAT


def test_trousers_with_bent_knees_are_full_length():
    left_side = [(240, 100), (205, 320), (140, 440), (260, 590), (320, 550), (255, 440), (350, 330)]
    image = draw_polygon(left_side + [(700 - x, y) for x, y in reversed(left_side)])

    assert analyze_garment(image, "bottom", {"leg_style": "trousers"}).attributes.length == "ankle"


def test_long_shorts_with_straight_legs_are_not_bent():
    image = draw_polygon([(220, 100), (480, 100), (530, 480), (390, 490), (350, 320), (310, 490), (170, 480)])

    assert not analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.has_bent_legs


def test_black_shadow_at_the_crotch_becomes_a_crease():
    image = cv2.line(draw_polygon(TROUSERS_OUTLINE), (350, 270), (350, 300), (0, 0, 0, 255), 5)

    tubes = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.tubes

    assert min(tube.layer.colour[tube.layer.alpha > 0.9, 2].min() for tube in tubes) > 0.3


def test_slanted_hem_of_very_short_shorts_is_not_taken_for_a_side():
    image = draw_polygon([(180, 100), (520, 100), (570, 270), (365, 370), (350, 350), (335, 370), (130, 270)])

    leg = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.tubes[0]

    waist_width, hem_width = np.linalg.norm(leg.side_edges[1] - leg.side_edges[0], axis=1)[[0, -1]]
    assert hem_width > waist_width


def test_wide_shorts_part_at_the_hem():
    image = draw_polygon([(220, 100), (480, 100), (600, 400), (370, 440), (350, 330), (330, 440), (100, 400)])
    bottom = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom
    shape = load_avatar("figure_1").body.shape

    shorts = warp_bottom(bottom, shape, shape.waist_y).layer.trim_margins()

    columns = np.flatnonzero(shorts.alpha[-20] > 0.5)
    assert np.diff(columns).max() > 6


def test_trousers_that_flare_from_the_waist_keep_their_wide_legs():
    left_side = [(300, 60), (215, 230), (190, 850), (340, 850), (350, 300)]
    image = draw_polygon(left_side + [(700 - x, y) for x, y in reversed(left_side)])
    bottom = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom
    shape = load_avatar("figure_1").body.shape

    trousers = warp_bottom(bottom, shape, shape.waist_y).layer.trim_margins()

    assert trousers.alpha[-60].sum() > 1.3 * np.ptp(shape.compute_edges(shape.hip_centre[1]))


def measure_worn_hem_rows(image, leg_style):
    """Return the last row of each column in the middle of the left half of the garment."""
    bottom = analyze_garment(image, "bottom", {"leg_style": leg_style}).bottom
    shape = load_avatar("figure_1").body.shape
    mask = warp_bottom(bottom, shape, shape.waist_y).layer.trim_margins().alpha > 0.5
    return find_column_extents(mask)[mask.shape[1] // 8 : 3 * mask.shape[1] // 8, 1]


def test_notch_in_the_hem_of_shorts_is_filled():
    image = draw_polygon(SHORTS_OUTLINE)
    image[415:, 245:275] = 0

    assert np.ptp(measure_worn_hem_rows(image, "trousers")) < 6


def test_scrap_below_the_hem_of_a_skirt_is_trimmed():
    image = draw_polygon([(240, 100), (460, 100), (520, 500), (180, 500)])
    image[500:535, 240:290] = BLUE

    assert np.ptp(measure_worn_hem_rows(image, "skirt")) < 12


def test_long_slim_jeans_follow_the_thighs():
    left_side = [(250, 40), (240, 180), (235, 860), (305, 860), (350, 270)]
    image = draw_polygon(left_side + [(700 - x, y) for x, y in reversed(left_side)])
    bottom = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom
    shape = load_avatar("figure_1").body.shape

    jeans = warp_bottom(bottom, shape, shape.waist_y).layer

    knee_y = shape.legs[0].joints[1, 1]
    leg_width = sum(2 * measure_leg_on_rows(leg, np.array([knee_y]))[1][0] for leg in shape.legs)
    assert jeans.alpha[round(knee_y) - jeans.box.top].sum() < 1.25 * leg_width


def test_back_that_shows_below_the_front_hem_of_shorts_is_hidden():
    image = draw_polygon(SHORTS_OUTLINE)
    cv2.ellipse(image, (260, 440), (68, 18), 0, 180, 360, RED, cv2.FILLED)
    cv2.ellipse(image, (260, 440), (68, 18), 0, 180, 360, (5, 5, 20, 255), 3)
    image[441:] = 0

    assert count_red_pixels(image) < 20


def test_cuff_of_shorts_is_kept():
    image = draw_polygon(SHORTS_OUTLINE)
    image[420:, :, :3] = RED[:3]
    image[417:420, :, :3] = (5, 5, 20)

    assert count_red_pixels(image) > 8000


def test_cuff_that_the_cutout_tapers_on_one_leg_is_kept():
    image = draw_polygon(SHORTS_OUTLINE)
    image[420:, :, :3] = RED[:3]
    image[417:420, :, :3] = (5, 5, 20)
    cv2.fillPoly(image, [np.array([(360, 424), (520, 441), (360, 441)])], (0, 0, 0, 0))

    right_leg = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.tubes[1]

    assert (right_leg.layer.pixels[..., 0] > 0.5).sum() > 2000


def test_inseam_is_smooth_where_the_legs_alternately_touch_and_part():
    image = draw_polygon([(220, 100), (480, 100), (500, 850), (200, 850)])
    image[400:520, 346:355] = image[700:, 346:355] = 0
    left_leg = analyze_garment(image, "bottom", {"leg_style": "trousers"}).bottom.tubes[0]
    inseam = left_leg.side_edges[1, 24:-3]

    assert (
        sample_image(left_leg.layer.alpha, (inseam + np.array([2.5, 0]) - left_leg.layer.box.origin)[None]).max() < 0.2
    )


def test_leg_with_a_piece_of_background_beside_it_is_replaced_by_the_other():
    image = draw_polygon(TROUSERS_OUTLINE)
    image[720:851, 515:585] = RED

    assert count_red_pixels(image) == 0


def test_trousers_with_one_leg_at_a_steep_angle_are_refused():
    right_leg = [(330, 100), (350, 500), (560, 820), (480, 860), (250, 540), (210, 300)]
    image = draw_polygon([(90, 100), *right_leg, (160, 860), (60, 860)])

    with pytest.raises(UnusablePhotoError, match="MIN_SYMMETRY"):
        analyze_garment(image, "bottom")

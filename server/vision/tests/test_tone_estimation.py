import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.skin_relief import draw_relief
from vision.avatar.skin_samples import select_cheeks
from vision.avatar.skin_surfaces import build_limb_surface, build_torso_surface
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, convert_to_log
from vision.avatar.tone_correction import correct_chroma, estimate_shade
from vision.avatar.tone_estimation import measure_skin_tone
from vision.body.limb_model import Surface, sample_texture
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_subject, paint_subject

FAIR_LIT, FAIR_SHADED = (190, 155, 135), (125, 98, 82)
DARK_HIGHLIGHT, DARK = (175, 130, 105), (110, 70, 52)
# Two fifths of the columns.
LIGHT_COLUMNS = np.arange(CANVAS.right) % 10 < 4


def compute_luminance(colour):
    return convert_to_log(np.array(colour) / 255) @ LUMINANCE_WEIGHTS


def paint_face(colour, light_colour):
    subject = load_subject("figure_1")
    face = subject.figure.face
    return paint_subject(paint_subject(subject, face, colour), face & LIGHT_COLUMNS, light_colour)


def measure_face_tone(subject):
    return measure_skin_tone(subject.person, subject.figure.face, [], [])


def test_fair_face_that_is_mostly_in_shade_gives_the_tone_of_its_lit_part():
    tone = measure_face_tone(paint_face(FAIR_SHADED, FAIR_LIT))

    assert tone.log_colour @ LUMINANCE_WEIGHTS == pytest.approx(compute_luminance(FAIR_LIT), abs=0.1)


def test_dark_face_with_broad_highlights_keeps_its_tone():
    tone = measure_face_tone(paint_face(DARK, DARK_HIGHLIGHT))

    assert tone.log_colour @ LUMINANCE_WEIGHTS == pytest.approx(compute_luminance(DARK), abs=0.1)


def test_large_sunglasses_are_not_sampled_as_cheeks():
    subject = paint_face(FAIR_LIT, FAIR_LIT)
    lenses = subject.figure.face & select_rows(bottom=subject.figure.landmarks.nose[1])

    assert not select_cheeks(paint_subject(subject, lenses, (45, 25, 20)).figure)[lenses].any()


def test_lit_chest_lightens_the_tone_of_a_face_in_shade():
    subject = paint_face(FAIR_SHADED, FAIR_SHADED)
    chest = subject.figure.select_spine(0.2) & subject.figure.select_levels(0, 0.3)
    surface = build_torso_surface(subject.measurement.shape, subject.measurement.neck)

    tone = measure_skin_tone(paint_subject(subject, chest, FAIR_LIT).person, subject.figure.face, [surface], [chest])

    assert tone.log_colour @ LUMINANCE_WEIGHTS == pytest.approx(compute_luminance(FAIR_LIT), abs=0.1)


def test_shaded_arm_that_is_replaced_does_not_darken_the_tone():
    subject = paint_face(FAIR_LIT, FAIR_LIT)
    shape, arm = subject.measurement.shape, subject.measurement.skin.arms[0]
    surface = build_limb_surface(Surface.ARM, shape.arms[0], 0, shape.torso_length)
    person = paint_subject(subject, arm, FAIR_SHADED).person

    tone = measure_skin_tone(person, subject.figure.face, [surface], [arm], matches_arms=False)

    assert tone.log_colour @ LUMINANCE_WEIGHTS == pytest.approx(compute_luminance(FAIR_LIT), abs=0.08)


def test_tone_of_a_monochrome_photo_is_grey():
    tone = measure_face_tone(paint_face((100, 100, 100), (170, 170, 170)))

    assert np.ptp(tone.log_colour) < 0.01


def test_face_in_flat_light_gives_less_contrast():
    flat, modelled = (measure_face_tone(paint_face(colour, FAIR_LIT)) for colour in (FAIR_LIT, FAIR_SHADED))

    assert flat.contrast < 0.8 * modelled.contrast


@pytest.mark.parametrize(("luminance", "expected"), [(-0.3, 0.57), (-0.9, 0.8)], ids=["light", "dark"])
def test_saturation_is_limited_by_the_lightness_of_the_skin(luminance, expected):
    chroma = np.array([0.44, 0, -0.36])

    actual = correct_chroma(chroma - chroma @ LUMINANCE_WEIGHTS + luminance)

    assert np.ptp(actual) == pytest.approx(expected, abs=0.01)


def test_tone_of_a_face_in_blue_shade_gains_saturation():
    actual = correct_chroma(convert_to_log(np.array([140, 120, 118]) / 255))

    assert np.ptp(actual) > 0.27  # 0.16 in the photo


@pytest.mark.parametrize(("colour", "expected"), [((140, 120, 112), True), (DARK, False)], ids=["pale", "pigmented"])
def test_dark_skin_is_in_shade_only_if_it_is_pale(colour, expected):
    assert (estimate_shade(convert_to_log(np.array(colour) / 255)) > 0) == expected


def test_chest_is_paler_than_the_shoulders():
    pigment = draw_relief(Surface.TORSO)[..., 1]

    assert (
        sample_texture(pigment, np.array([[(0.65, 0.64)]])) < sample_texture(pigment, np.array([[(0.85, 0.35)]])) - 0.05
    )


def test_lit_arm_lightens_the_tone_of_a_face_in_shade():
    subject = paint_face(FAIR_SHADED, FAIR_SHADED)
    shape = subject.measurement.shape
    surface = build_limb_surface(Surface.ARM, shape.arms[0], 0, shape.torso_length)
    arm = subject.figure.select_stroke(shape.arms[0].joints, 0.1)

    tone = measure_skin_tone(paint_subject(subject, arm, FAIR_LIT).person, subject.figure.face, [surface], [arm])

    assert tone.log_colour @ LUMINANCE_WEIGHTS - compute_luminance(FAIR_SHADED) == pytest.approx(0.26, abs=0.01)

from dataclasses import replace

import numpy as np

from training.limbs.train_hands import unwrap_hand
from vision.avatar.hands import attach_model_hand
from vision.avatar.skin_surfaces import build_limb_surface
from vision.body.limb_model import Surface
from vision.tests.sample_subjects import load_subject, paint_subject


def measure_hand_area(neck_radius):
    subject = load_subject("figure_2")
    measurement, shape = subject.measurement, subject.measurement.shape
    subject = replace(subject, measurement=replace(measurement, neck=replace(measurement.neck, radius=neck_radius)))
    surface = build_limb_surface(Surface.ARM, shape.arms[0], 0, shape.torso_length)
    return attach_model_hand(subject, surface, 0, contrast=1).alpha[surface.positions > 1.05].sum()


def test_thick_neck_selects_the_broader_hand():
    assert measure_hand_area(neck_radius=34) > 1.05 * measure_hand_area(neck_radius=26)


def test_unwrapped_hand_does_not_keep_the_tone_of_its_photo():
    subject = load_subject("figure_2")
    dark = paint_subject(subject, subject.figure.silhouette, (70, 45, 35))

    shading, alpha, _ = np.moveaxis(unwrap_hand(dark, 0), -1, 0)

    assert np.median(np.abs(shading[alpha > 0.5])) < 0.02

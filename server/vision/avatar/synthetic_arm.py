"""Builds a hanging arm for the pose presets, when both photographed arms are bent or hidden."""

from dataclasses import replace

import numpy as np

from vision.avatar.arms import build_arm_parts
from vision.avatar.limb_fitting import ARM_TEMPLATE
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_tone import SkinTone
from vision.avatar.subject import Subject
from vision.body.limb_model import Surface
from vision.body.parts import SyntheticArm
from vision.body.pose_presets import HangingArm
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.layer import CANVAS, Layer

SIDE = 0
REST_POSE = HangingArm(0.15, 0.1, 0.1)


def build_synthetic_arm(subject: Subject, tone: SkinTone, bare_torso: Layer) -> SyntheticArm:
    measurement, shape = subject.measurement, subject.measurement.shape
    photographed = shape.arms[SIDE]
    template = ARM_TEMPLATE.scale(float(np.median(photographed.radii / ARM_TEMPLATE.radii)), OUTWARD_SIGNS[SIDE])
    limb = REST_POSE.place_arm(Limb(photographed.joints, template.radii, template.centre_offsets), shape, SIDE).limb

    # With no skin and no sleeve, every pixel of the arm is synthesised.
    no_pixels = (np.zeros(CANVAS.shape, bool),)
    skin = replace(measurement.skin, arms=no_pixels)
    measurement = replace(measurement, shape=replace(shape, arms=(limb,)), skin=skin, sleeves=no_pixels)
    surface = build_limb_surface(Surface.ARM, limb, SIDE, shape.torso_length)
    parts = build_arm_parts(replace(subject, measurement=measurement), surface, tone, SIDE, bare_torso, bare_torso)
    return SyntheticArm(limb, parts)

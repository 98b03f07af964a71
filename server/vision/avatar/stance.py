"""Builds straight legs for a person who crosses them or strides."""

from vision.avatar.skin_tone import SkinTone
from vision.avatar.subject import Subject
from vision.body.parts import Stance


def build_stance(subject: Subject, tone: SkinTone) -> Stance | None:
    return None

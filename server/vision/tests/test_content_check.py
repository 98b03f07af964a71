import numpy as np
import pytest

from dev.sample_files import load_sample_array
from vision import content_check
from vision.errors import RejectionReason, UnusablePhotoError


def test_dressed_person_has_low_explicit_score():
    score = content_check.compute_explicit_score(load_sample_array("people/figure_1.svg"))

    assert score < 0.2


def test_high_explicit_score_is_rejected(monkeypatch):
    monkeypatch.setattr(content_check, "compute_explicit_score", lambda image: 0.81)

    with pytest.raises(UnusablePhotoError) as error:
        content_check.check_content(np.zeros((8, 8, 3), np.uint8))

    assert error.value.reason == RejectionReason.FLAGGED_CONTENT

import numpy as np
import pytest

from vision.detection.colour_evidence import select_background_samples
from vision.detection.edge_snapping import snap_to_edges
from vision.detection.straps import attach_straps

GARMENT_REGION = np.s_[40:110, 20:80]
INNER_REGION = np.s_[70:80, 45:55]


def create_garment_mask():
    mask = np.zeros((140, 100), bool)
    mask[GARMENT_REGION] = True
    return mask


def create_red_garment_on_grey():
    return np.where(create_garment_mask()[..., None], (180, 30, 30), 220).astype(np.uint8)


def create_logits(certainty):
    return np.where(create_garment_mask(), certainty, -certainty).astype(np.float32)


def create_line_mask(region):
    mask = np.zeros((140, 100), bool)
    mask[region] = True
    return mask


def test_hole_without_edge_is_closed():
    logits = create_logits(certainty=1)
    logits[INNER_REGION] = -1

    mask = snap_to_edges(create_red_garment_on_grey(), logits)

    assert mask[INNER_REGION].all()


def test_hole_that_shows_background_remains():
    image, logits = create_red_garment_on_grey(), create_logits(certainty=1)
    image[INNER_REGION] = 220
    logits[INNER_REGION] = -1

    mask = snap_to_edges(image, logits)

    assert not mask[INNER_REGION].any()


def test_missed_fabric_is_not_a_background_sample():
    logits = create_logits(certainty=5)
    logits[INNER_REGION] = -5

    samples = select_background_samples(create_red_garment_on_grey(), logits)

    assert not samples[INNER_REGION].any()


def test_shadow_in_gap_is_a_background_sample():
    image, logits = create_red_garment_on_grey(), create_logits(certainty=5)
    image[INNER_REGION] = 90
    logits[INNER_REGION] = -5

    samples = select_background_samples(image, logits)

    assert samples[INNER_REGION].all()


def test_strap_from_shoulder_is_attached():
    garment, strap = create_garment_mask(), create_line_mask(np.s_[5:40, 26:28])

    assert attach_straps(garment, resembles_garment=garment | strap)[strap].all()


@pytest.mark.parametrize(
    "region",
    [
        pytest.param(np.s_[5:40, 49:51], id="hanger hook"),
        pytest.param(np.s_[40:60, 17:20], id="contact shadow"),
        pytest.param(np.s_[110:138, 26:28], id="line below hem"),
        pytest.param(np.s_[5:40, 20:40], id="wide object"),
    ],
)
def test_other_object_of_garment_colour_is_not_attached(region):
    garment = create_garment_mask()

    mask = attach_straps(garment, resembles_garment=garment | create_line_mask(region))

    assert np.array_equal(mask, garment)


def test_line_is_not_attached_when_background_has_garment_colour():
    garment, floorboard_edges = create_garment_mask(), create_line_mask(np.s_[:, 6::20])

    mask = attach_straps(garment, resembles_garment=garment | floorboard_edges)

    assert np.array_equal(mask, garment)

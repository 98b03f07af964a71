import numpy as np

from vision.garment.cutout import MARGIN_PIXELS, create_cutout
from vision.garment.fringe import mirror_fabric_into_fringe
from vision.layer import Box, Layer
from vision.warp.tube import COLUMN_OFFSETS, MAX_WRAP_RATIO, compute_wrap_offsets


def test_stripes_keep_their_contrast_up_to_the_outline():
    colour = np.tile(np.repeat([0.2, 0.8], 6), 10)[:, None, None] * np.ones((120, 120, 3))
    cutout = create_cutout(Layer.from_colour(colour, np.ones((120, 120)), Box(0, 0, 120, 120)))

    stripes = mirror_fabric_into_fringe(cutout).colour[40:100, :, 0]

    assert stripes[:, MARGIN_PIXELS].std() > 0.9 * stripes[:, 60].std()


def test_wide_body_stretches_no_column_by_more_than_half():
    stretches = np.diff(COLUMN_OFFSETS) / np.diff(compute_wrap_offsets(MAX_WRAP_RATIO))

    assert stretches.max() < 1.5

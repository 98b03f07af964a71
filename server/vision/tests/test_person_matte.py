import numpy as np

from vision.avatar.matte import draw_smooth_contours

ROWS, COLUMNS = np.ogrid[:200, :100]


def test_nearly_vertical_edge_has_no_pixel_steps():
    widths = draw_smooth_contours(COLUMNS < 40 + ROWS / 14).sum(axis=1)[40:160]

    assert np.abs(widths - widths.mean() - (np.arange(120) - 59.5) / 14).max() < 0.2


def test_finger_keeps_its_length():
    finger = (np.abs(COLUMNS - 50) < 5) & (ROWS < 150)

    assert draw_smooth_contours(finger)[148, 50] > 0.9


def test_hole_stays_transparent():
    assert draw_smooth_contours(np.hypot(COLUMNS - 50, ROWS - 100) > 6)[100, 50] == 0

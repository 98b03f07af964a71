import numpy as np

from vision.layer import Box, Layer
from vision.warp.mesh import Mesh, warp_layer

RED, BLUE = (1, 0, 0, 1), (0, 0, 1, 1)
SQUARE = np.array([[(0, 0), (39, 0)], [(0, 39), (39, 39)]], float)


def create_texture():
    """Red above blue."""
    return Layer(np.repeat(np.array([[RED] * 40, [BLUE] * 40], np.float32), 20, axis=0), Box(0, 0, 40, 40))


def get_pixel(layer, column, row):
    return tuple(layer.pixels[row - layer.box.top, column - layer.box.left].round(2))


def test_texture_follows_the_target_vertices():
    layer = warp_layer(create_texture(), Mesh(SQUARE, 100 + 2 * SQUARE, np.ones((2, 2))))

    assert (get_pixel(layer, 140, 130), get_pixel(layer, 140, 150)) == (RED, BLUE)


def test_pixels_outside_the_mesh_are_transparent():
    sheared = SQUARE + np.array([[(0, 0)], [(40, 0)]])

    layer = warp_layer(create_texture(), Mesh(SQUARE, sheared, np.ones((2, 2))))

    assert get_pixel(layer, 5, 35) == (0, 0, 0, 0)


def test_nearer_part_of_a_folded_mesh_is_in_front():
    source = np.array([[(0, row), (39, row)] for row in (0, 20, 39)], float)
    target = np.array([[(0, row), (39, row)] for row in (0, 20, 0)], float)

    layer = warp_layer(create_texture(), Mesh(source, target, np.ones((3, 2))), depths=-source[..., 1])

    assert get_pixel(layer, 20, 10) == RED

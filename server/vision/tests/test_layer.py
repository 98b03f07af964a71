import numpy as np
import pytest

from vision.layer import Box, Layer, composite_layers


def create_layer(colour, alpha, box):
    return Layer.from_colour(np.array(colour, np.float32), np.full(box.shape, alpha, np.float32), box)


def test_half_transparent_layer_mixes_with_the_one_behind():
    box = Box(0, 0, 2, 2)

    result = composite_layers([create_layer((1, 0, 0), 1, box), create_layer((0, 0, 1), 0.5, box)])

    assert result.pixels[0, 0] == pytest.approx([0.5, 0, 0.5, 1])


def test_composite_covers_the_boxes_of_its_visible_layers():
    layers = [create_layer((1, 1, 1), 1, box) for box in (Box(10, 10, 12, 12), Box(20, 5, 22, 8))]

    assert composite_layers([*layers, Layer.create_empty()]).box == Box(10, 5, 22, 12)


def test_crop_outside_a_layer_is_empty():
    assert create_layer((1, 1, 1), 1, Box(0, 0, 4, 4)).crop_to(Box(10, 10, 14, 14)).is_empty


def test_trimming_removes_transparent_margins():
    layer = create_layer((1, 1, 1), 1, Box(3, 4, 6, 8)).crop_to(Box(-5, -5, 20, 20))

    assert layer.trim_margins().box == Box(3, 4, 6, 8)

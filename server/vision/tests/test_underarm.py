import numpy as np

from vision.garment.attributes import Neckline
from vision.garment.landmarks import Landmarks
from vision.garment.underarm import find_underarm_line
from vision.tests.garment_drawings import convert_to_cutout, draw_symmetric_polygon

# The frill of each cuff has a wave at (110, 500), and the sleeve meets the body at (200, 545).
FRILLED_OUTLINE = [(290, 60), (170, 110), (130, 420), (60, 500), (90, 520), (110, 500), (130, 535), (200, 545)]
HEM_CORNER = (205, 590)
LANDMARKS = Landmarks(
    neck=np.array([(290, 60), (350, 100), (410, 60)]),
    armpits=np.array([(200, 260), (500, 260)]),
    cuffs=np.array([[(60, 500), (195, 543)], [(640, 500), (505, 543)]]),
    confidence=1,
    neckline=Neckline.CREW,
    has_sleeves=True,
)


def draw_dark_blouse():
    image = draw_symmetric_polygon([*FRILLED_OUTLINE, HEM_CORNER])
    image[..., :3] //= 3
    return image


def test_wave_in_a_frill_does_not_end_the_underarm_line():
    line = find_underarm_line(convert_to_cutout(draw_dark_blouse()), LANDMARKS)

    np.testing.assert_allclose(line[-1], (200, 545), atol=10)

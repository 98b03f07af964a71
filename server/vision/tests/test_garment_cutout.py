from vision.garment.analysis import analyze_garment
from vision.tests.garment_drawings import draw_t_shirt


def measure_detail(image, category):
    colour = analyze_garment(image, category).bodice.front.colour
    return colour[200:300, 100:200].std()


def test_dress_keeps_more_fine_detail_than_a_top():
    image = draw_t_shirt()
    image[:, ::3, :3] //= 2

    assert measure_detail(image, "dress") > 1.3 * measure_detail(image, "top")

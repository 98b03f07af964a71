from dataclasses import replace

import pytest

from vision.body.posing import pose_body
from vision.garment.attributes import Neckline
from vision.presets import Pose
from vision.render.fitting import fit_outfit
from vision.render.outfit import create_outfit
from vision.render.upper_body import create_hood_piece
from vision.tests.sample_analyses import load_avatar, load_garment


@pytest.mark.parametrize(("neckline", "is_hood_outside"), [(Neckline.COLLAR, True), (Neckline.HIGH_NECK, False)])
def test_hood_lies_on_a_flat_collar_only(neckline, is_hood_outside):
    garments = [load_garment("hoodie_grey", "top"), load_garment("jacket_denim", "outerwear")]
    outfit = fit_outfit(create_outfit(garments), pose_body(load_avatar("figure_2").body, Pose.STANDING, seed=0))
    outfit = replace(
        outfit, top=replace(outfit.top, neckline=Neckline.HOOD), outer=replace(outfit.outer, neckline=neckline)
    )

    assert create_hood_piece(outfit).layer.is_empty != is_hood_outside

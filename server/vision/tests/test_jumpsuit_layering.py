from dataclasses import replace

import numpy as np

from vision.body.posing import pose_body
from vision.layer import CANVAS
from vision.presets import Pose
from vision.render.fitting import fit_outfit
from vision.render.outfit import create_outfit
from vision.render.upper_body import create_top_piece
from vision.tests.sample_analyses import load_avatar, load_garment


def test_jumpsuit_casts_less_shadow_on_its_trousers_than_a_separate_top():
    body = pose_body(load_avatar("figure_2").body, Pose.STANDING, seed=0)
    separates = create_outfit([load_garment("hoodie_grey", "top"), load_garment("jeans_black", "bottom")])
    jumpsuit = replace(separates, is_top_one_piece=True)

    top_piece, jumpsuit_piece = (create_top_piece(body, fit_outfit(outfit, body)) for outfit in (separates, jumpsuit))

    assert jumpsuit_piece.shadow_strength < top_piece.shadow_strength / 2


def test_bodice_of_a_jumpsuit_does_not_overhang_its_trousers():
    body = pose_body(load_avatar("figure_2").body, Pose.STANDING, seed=0)
    separates = create_outfit([load_garment("hoodie_grey", "top"), load_garment("jeans_black", "bottom")])
    outfit = fit_outfit(replace(separates, is_top_one_piece=True), body)

    bodice = create_top_piece(body, outfit).layer

    row = round(outfit.bottom.waist_y) + 10
    is_bodice, is_trousers = (layer.crop_to(CANVAS).alpha[row] > 0.5 for layer in (bodice, outfit.bottom.layer))
    assert 0 < np.count_nonzero(is_bodice) <= np.count_nonzero(is_trousers)

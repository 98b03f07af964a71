import numpy as np
import pytest

from vision.avatar.regions import Region
from vision.body.posing import pose_body
from vision.body.shape import SIDES, Limb
from vision.layer import CANVAS, composite_layers
from vision.presets import Pose
from vision.raster import erode_mask, keep_largest_component, sample_image
from vision.tests.sample_analyses import load_avatar


@pytest.fixture(scope="module")
def avatar():
    return load_avatar("figure_1")


def render_original_clothes(posed):
    layers = [posed.render_back_hair(), *map(posed.render_foot, SIDES), posed.render_original_neck()]
    layers += [posed.render_original_lower(), posed.render_original_upper(), posed.render_original_legs()]
    layers += [posed.render_kept_arm(side, replaces_lower=False) for side in SIDES]
    return composite_layers([*layers, posed.render_head()], CANVAS)


def test_standing_in_the_original_clothes_reproduces_the_photo(avatar):
    person = erode_mask(avatar.label_map != Region.BACKGROUND, 3)

    figure = render_original_clothes(pose_body(avatar.body, Pose.STANDING, seed=0))

    assert np.abs(figure.pixels[person, :3] * 255 - avatar.framed_photo[person]).mean() < 1.5


@pytest.mark.parametrize("pose", Pose)
def test_no_pose_detaches_a_limb(avatar, pose):
    figure = render_original_clothes(pose_body(avatar.body, pose, seed=0))

    assert keep_largest_component(figure.alpha).sum() > 0.998 * (figure.alpha >= 0.5).sum()


@pytest.mark.parametrize("pose", Pose)
def test_arm_layer_follows_the_posed_skeleton(avatar, pose):
    posed = pose_body(avatar.body, pose, seed=0)
    centre_line = posed.shape.arms[1].compute_centres(np.linspace(0.25, 1, 10))

    alpha = posed.render_arm(1).crop_to(CANVAS).alpha

    assert sample_image(alpha, centre_line[None]).min() > 0.99


def test_hand_on_hip_puts_the_wrist_at_the_side_of_the_body(avatar):
    shape = pose_body(avatar.body, Pose.HAND_ON_HIP, seed=0).shape
    wrist = shape.arms[1].joints[2]

    assert 0 < wrist[0] - shape.compute_edges(wrist[1])[1] < 25


def test_arms_open_moves_the_wrists_apart(avatar):
    shape = pose_body(avatar.body, Pose.ARMS_OPEN, seed=0).shape

    assert shape.arms[1].joints[2, 0] > avatar.body.shape.arms[1].joints[2, 0] + 20


def test_relaxed_shifts_the_hips_over_planted_feet(avatar):
    shape = pose_body(avatar.body, Pose.RELAXED, seed=0).shape

    assert shape.hip_centre[0] < avatar.body.shape.hip_centre[0] - 10
    assert shape.legs[0].joints[2] == pytest.approx(avatar.body.shape.legs[0].joints[2])


def test_same_seed_gives_the_same_leg(avatar):
    first, second = (pose_body(avatar.body, Pose.STANDING, seed=7).render_leg(0) for _ in range(2))

    assert np.array_equal(first.pixels, second.pixels)


def test_another_seed_shades_the_leg_differently(avatar):
    first, second = (pose_body(avatar.body, Pose.STANDING, seed).render_leg(0) for seed in (1, 2))

    assert np.abs(first.pixels - second.pixels).max() > 2 / 255


def test_seed_does_not_change_photographed_skin(avatar):
    forearm = avatar.body.shape.arms[0].compute_centres(np.linspace(0.6, 1, 10))[None]

    first, second = (pose_body(avatar.body, Pose.STANDING, seed).render_arm(0).crop_to(CANVAS) for seed in (1, 2))

    assert np.allclose(sample_image(first.pixels, forearm), sample_image(second.pixels, forearm))


def test_locating_a_point_on_a_bent_limb_recovers_its_position_and_offset():
    limb = Limb(np.array([(0.0, 0.0), (60.0, 120.0), (10.0, 230.0)]), np.full(33, 20.0))

    positions, offsets = limb.locate_points(limb.compute_points([0.2, 0.8], [12, -7]))

    assert positions == pytest.approx([0.2, 0.8], abs=0.001)
    assert offsets == pytest.approx([12, -7], abs=0.01)

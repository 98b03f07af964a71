"""Entry point of a try-on render, which runs once per job."""

from collections.abc import Callable, Sequence

import cv2
import numpy as np

from vision.arrays import RgbaImage, RgbImage
from vision.avatar.analysis import AvatarAnalysis
from vision.body.posing import pose_body
from vision.garment.analysis import GarmentAnalysis
from vision.layer import CANVAS, Layer
from vision.presets import RenderOptions, RenderStage
from vision.render.base_trousers import add_base_trousers
from vision.render.body_selection import select_body
from vision.render.checks import check_figure
from vision.render.figure import Figure, composite_pieces
from vision.render.fitting import fit_outfit
from vision.render.layering import list_pieces
from vision.render.outfit import create_outfit
from vision.render.shading import estimate_exposure_gain, shade_fabric
from vision.scene.compose import compose_scene
from vision.warp.shoe import raise_soles_to_shoe


def render_tryon(
    avatar: AvatarAnalysis,
    garments: Sequence[GarmentAnalysis],
    options: RenderOptions,
    report_stage: Callable[[RenderStage], None] = lambda stage: None,
) -> RgbImage:
    """Return the avatar wearing `garments`, 768x1024. `report_stage` is called as each stage starts.

    Raises RenderCheckError if the result is not fully dressed, alters the face or is not finite.
    """
    figure = render_figure(avatar, garments, options, report_stage)
    report_stage(RenderStage.LIGHTING)
    return place_in_scene(figure, options)


def render_figure(
    avatar: AvatarAnalysis,
    garments: Sequence[GarmentAnalysis],
    options: RenderOptions,
    report_stage: Callable[[RenderStage], None] = lambda stage: None,
) -> Figure:
    """Return the dressed and checked person, without background or scene light."""
    outfit = create_outfit(add_base_trousers(garments, avatar.body.clothes))
    report_stage(RenderStage.POSING)
    body = pose_body(select_body(avatar.body, outfit, options.pose), options.pose, options.seed)
    if outfit.shoe:
        body = raise_soles_to_shoe(body, outfit.shoe)

    report_stage(RenderStage.WARPING)
    pieces = list_pieces(body, fit_outfit(outfit, body))

    report_stage(RenderStage.SHADING)
    figure = composite_pieces(pieces, body.shape)
    shade_fabric(figure, body, estimate_exposure_gain(avatar.framed_photo), outfit)
    check_figure(figure, body)
    return figure


def place_in_scene(figure: Figure, options: RenderOptions) -> RgbImage:
    sole_points = np.array([foot.outline[foot.outline[:, 1].argmax()] for foot in figure.shape.feet])
    return compose_scene(_convert_to_image(figure.layer), sole_points, options.background, options.lighting)


def _convert_to_image(layer: Layer) -> RgbaImage:
    image = np.zeros((*CANVAS.shape, 4), np.uint8)
    image[layer.box.get_slices(CANVAS)] = cv2.cvtColor(
        cv2.convertScaleAbs(layer.pixels, alpha=255), cv2.COLOR_mRGBA2RGBA
    )
    return image

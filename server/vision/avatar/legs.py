"""Builds the bare leg: a tube that continues past the ankle, into whichever shoe is drawn over it."""

from dataclasses import replace

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.body.shape import Limb
from vision.layer import Layer
from vision.raster import resize_image, sample_image, smoothstep
from vision.warp.ankle import measure_leg_on_rows

# Positions along the leg.
LEG_END_FADE = (1.14, 1.11)
# Skin this near to the old hem or shoe lies in its shadow: in torso lengths, at most a share of the bare length.
HEM_SHADOW_REACH = 0.1
MAX_HEM_SHADOW_SHARE = 0.25
# Less light reaches the ankles than the face, from which the skin tone is measured. In log luminance.
FLOOR_DARKENING = 0.07


def build_leg(subject: Subject, surface: SkinSurface, tone: SkinTone, side: int) -> SkinPart:
    skin = subject.measurement.skin.legs[side]
    hem_distances = subject.figure.compute_distance_to(np.isin(subject.label_map, (Region.LOWER, Region.SHOES)))
    shadow_reach = min(HEM_SHADOW_REACH, MAX_HEM_SHADOW_SHARE * hem_distances[skin].max(initial=0))
    return paint_leg(subject, skin & (hem_distances > shadow_reach), surface, tone)


def paint_leg(subject: Subject, skin: np.ndarray, surface: SkinSurface, tone: SkinTone) -> SkinPart:
    """`skin` marks the pixels of the photo that the leg keeps."""
    alpha = surface.alpha * (surface.positions > 0) * smoothstep(*LEG_END_FADE, surface.positions)
    shading = compute_mean_shading(surface) - FLOOR_DARKENING * surface.positions
    return paint_skin(subject, skin, replace(surface, alpha=alpha), shading, tone)


def move_leg(part: SkinPart, source: Limb, target: Limb) -> SkinPart:
    """Move each row of `part` from the centre line and the width of `source` to those of `target`."""
    box = part.layer.box.expand(int(np.abs(target.joints - source.joints).max()) + 1)
    points = box.create_grid()
    rows = points[:, :1, 1].copy()
    points[..., 1] += np.interp(rows, target.joints[:, 1], (source.joints - target.joints)[:, 1])
    source_rows = points[:, :1, 1]
    scales = measure_leg_on_rows(source, source_rows)[1] / measure_leg_on_rows(target, rows)[1]
    points[..., 0] = _find_centres(source, source_rows) + scales * (points[..., 0] - _find_centres(target, rows))
    points -= part.layer.box.origin
    texture_map = resize_image(part.texture_map.astype(np.float32), part.layer.box.shape)
    texture_map = resize_image(sample_image(texture_map, points, cv2.BORDER_REPLICATE), part.texture_map.shape)
    return SkinPart(part.surface, Layer(sample_image(part.layer.pixels, points), box), texture_map.astype(np.float16))


def _find_centres(leg: Limb, rows: FloatArray) -> FloatArray:
    """Return the x of the centre line on `rows`. It keeps its slant below the ankle, as the painted leg does."""
    columns, leg_rows = leg.compute_centres(np.linspace(0, LEG_END_FADE[0], 40)).T
    return np.asarray(np.interp(rows, np.maximum.accumulate(leg_rows), columns))

"""Places the person on the try-on canvas and estimates landmarks and a coarse mask there."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Mask, Points, RgbImage
from vision.avatar.landmarks import Joint, Landmarks, average_landmarks, is_same_person
from vision.avatar.networks import PersonEstimate, estimate_person, segment_portrait
from vision.layer import CANVAS, CANVAS_HEIGHT, CANVAS_WIDTH, Box
from vision.raster import dilate_mask, fill_unknown, keep_largest_component

HEAD_TOP_Y = 50
SOLE_Y = 975
MAX_FIGURE_WIDTH = 730
# Stronger shrinking averages pixels, to avoid aliasing.
MIN_INTERPOLATED_SCALE = 0.7
# Lengths are in torso lengths.
PORTRAIT_CROP_MARGIN = 0.25
MAX_PORTRAIT_OVERHANG = 0.12
# Top and bottom of each crop given to the portrait model, as shares of the figure's height.
PORTRAIT_CROP_RANGES = ((0.0, 1.0), (0.0, 0.62), (0.0, 0.35))


@dataclass(frozen=True)
class FramedPerson:
    photo: RgbImage
    landmarks: Landmarks
    coarse_mask: Mask


def frame_person(image: RgbImage, subject: PersonEstimate) -> FramedPerson:
    scale, offset = compute_placement(subject)
    image_box = Box.from_points(offset + scale * np.array([(0, 0), image.shape[1::-1]])).intersect(CANVAS)
    is_photographed = np.zeros(CANVAS.shape, bool)
    is_photographed[image_box.get_slices(CANVAS)] = True
    placed = _place_on_canvas(image, scale, offset).astype(np.float32)
    photo = np.round(fill_unknown(placed, is_photographed)).astype(np.uint8)

    placed_subject = PersonEstimate(
        subject.landmarks.transform(scale, offset), _place_on_canvas(subject.mask, scale, offset)
    )
    refined = _refine_estimate(photo, placed_subject)
    return FramedPerson(
        photo, refined.landmarks, _add_portrait_masks(photo, refined.mask, refined.landmarks) * is_photographed
    )


def _refine_estimate(photo: RgbImage, subject: PersonEstimate) -> PersonEstimate:
    """Average `subject` with estimates from the framed photo and its mirror image."""
    estimates = [subject]
    if direct := estimate_person(photo):
        estimates.append(direct)
    if mirrored := estimate_person(photo[:, ::-1]):
        estimates.append(PersonEstimate(mirrored.landmarks.mirror(CANVAS_WIDTH), mirrored.mask[:, ::-1]))
    estimates = [estimate for estimate in estimates if is_same_person(estimate.landmarks, subject.landmarks)]
    mask = np.clip(np.mean([estimate.mask for estimate in estimates], axis=0), 0, 1)
    return PersonEstimate(average_landmarks([estimate.landmarks for estimate in estimates]), mask)


def compute_placement(subject: PersonEstimate) -> tuple[float, Points]:
    """Return the scale and whole-pixel offset from image to canvas."""
    landmarks = subject.landmarks
    bounds = Box.from_mask(keep_largest_component(subject.mask))
    bounds = bounds.union(Box.from_points(np.vstack([landmarks.face_outline, landmarks.get_pair(Joint.TOE)])))
    scale = min((SOLE_Y - HEAD_TOP_Y) / bounds.shape[0], MAX_FIGURE_WIDTH / bounds.shape[1])
    half_width = MAX_FIGURE_WIDTH / 2 / scale
    centre_x = np.clip(landmarks.torso_corners[:, 0].mean(), bounds.right - half_width, bounds.left + half_width)
    return scale, np.round([CANVAS_WIDTH / 2 - scale * centre_x, SOLE_Y - scale * bounds.bottom])


def _place_on_canvas(image: np.ndarray, scale: float, offset: Points) -> np.ndarray:
    if scale < MIN_INTERPOLATED_SCALE:
        image, scale = cv2.resize(image, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA), 1
    transform = np.column_stack([scale * np.eye(2), offset])
    size = (CANVAS_WIDTH, CANVAS_HEIGHT)
    return cv2.warpAffine(image, transform, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)


def _add_portrait_masks(photo: RgbImage, pose_mask: Mask, landmarks: Landmarks) -> Mask:
    """Average `pose_mask` with the portrait model's masks of several crops, each also mirrored."""
    margin = round(PORTRAIT_CROP_MARGIN * landmarks.torso_length)
    figure = Box.from_mask(pose_mask > 0.5).expand(margin).intersect(CANVAS)
    total, weight = pose_mask.copy(), np.ones_like(pose_mask)
    for crop_range in PORTRAIT_CROP_RANGES:
        top, bottom = (figure.top + round(share * figure.shape[0]) for share in crop_range)
        crop = Box(figure.left, top, figure.right, bottom).get_slices(CANVAS)
        total[crop] += (segment_portrait(photo[crop]) + segment_portrait(photo[crop][:, ::-1])[:, ::-1]) / 4
        weight[crop] += 0.5
    # The portrait model also segments passers-by.
    return total / weight * dilate_mask(pose_mask, MAX_PORTRAIT_OVERHANG * landmarks.torso_length)

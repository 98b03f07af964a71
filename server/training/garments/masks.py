"""Generate the segmenter's training masks: python -m training.garments.masks --help"""

import argparse
from pathlib import Path

import numpy as np
from PIL import Image

from training.garments.examples import TRAINING_IMAGE_SIDE, get_mask_path
from training.garments.grabcut import is_reliable_mask, run_grabcut
from training.garments.photos import LabelledPhoto, list_home_photos, list_products, load_image
from vision.arrays import Mask, RgbImage
from vision.detection.matting import estimate_mask
from vision.detection.network import run_segmenter
from vision.raster import resize_image

MIN_MIRROR_OVERLAP = 0.94


def generate_grabcut_mask(photo: LabelledPhoto, image: RgbImage) -> Mask | None:
    """Home photos are many, so they run at half size. Products keep their holes, such as a bag's handle."""
    is_home_photo = photo.contributor is not None
    working_side = TRAINING_IMAGE_SIDE // 2 if is_home_photo else TRAINING_IMAGE_SIDE
    mask = run_grabcut(image, working_side, fill_holes=is_home_photo)
    return mask if is_reliable_mask(image, mask) else None


def generate_network_mask(image: RgbImage) -> Mask | None:
    """Return the network's refined mask if its predictions for the photo and for the mirror image agree."""
    logits = np.stack([run_segmenter(image).mask_logits, np.fliplr(run_segmenter(np.fliplr(image)).mask_logits)])
    if (logits > 0).all(axis=0).sum() <= MIN_MIRROR_OVERLAP * (logits > 0).any(axis=0).sum():
        return None
    return resize_image(estimate_mask(image, logits.mean(axis=0)), image.shape)


def main() -> None:
    parser = argparse.ArgumentParser(description="Write a mask for each training photo that has none yet.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("mask_directory", type=Path)
    parser.add_argument("--from-network", action="store_true", help="use the installed weights instead of GrabCut")
    arguments = parser.parse_args()

    arguments.mask_directory.mkdir(parents=True, exist_ok=True)
    for photo in list_products(arguments.photo_directory) + list_home_photos(arguments.photo_directory):
        mask_path = get_mask_path(arguments.mask_directory, photo)
        if photo.is_held_out or mask_path.exists():
            continue
        image = load_image(photo.path, TRAINING_IMAGE_SIDE)
        if image.shape[2] == 4:
            continue
        mask = generate_network_mask(image) if arguments.from_network else generate_grabcut_mask(photo, image)
        if mask is not None:
            Image.fromarray((255 * mask).astype(np.uint8)).save(mask_path)


if __name__ == "__main__":
    main()

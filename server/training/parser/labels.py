"""Labelled people. A label is a bit set of the classes that a pixel may have, so doubt can be recorded."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image

from dev.sample_data.manifests import load_sample_image
from dev.sample_files import SAMPLES_DIRECTORY
from vision.arrays import FloatArray, RgbImage
from vision.avatar.framing import FramedPerson, frame_person
from vision.avatar.networks import estimate_person
from vision.avatar.parser_network import ParserClass, draw_guides
from vision.raster import resize_image

# One PNG of the canvas per photo, with the photo's name.
LABEL_DIRECTORY = Path(__file__).parent / "labels"
HELD_OUT_NAMES = ("look_2029", "look_2039", "person_0374", "person_0528", "person_0935", "person_2108")
STORED_SHAPE = (640, 480)
STORED_GUIDE_SHAPE = (128, 96)


@dataclass(frozen=True)
class LabelledPerson:
    """Every array covers the canvas, at reduced resolution."""

    photo: RgbImage
    labels: np.ndarray
    guides: FloatArray

    @classmethod
    def from_canvas(cls, framed: FramedPerson, labels: np.ndarray) -> "LabelledPerson":
        reduced_labels = np.array(Image.fromarray(labels).resize(STORED_SHAPE[::-1], Image.Resampling.NEAREST))
        return cls(resize_image(framed.photo, STORED_SHAPE), reduced_labels, draw_guides(framed, STORED_GUIDE_SHAPE))


def encode_classes(*classes: ParserClass) -> int:
    return sum(1 << each for each in classes)


BACKGROUND_LABEL, HAIR_LABEL, SKIN_LABEL, UPPER_LABEL, LOWER_LABEL, SKIRT_LABEL, SHOE_LABEL, BAG_LABEL = map(
    encode_classes, ParserClass
)


def list_labelled_photos(photo_directory: Path, is_held_out: bool = False) -> list[Path]:
    directories = (photo_directory / "people", photo_directory / "looks", SAMPLES_DIRECTORY / "people")
    names = {path.stem for path in LABEL_DIRECTORY.iterdir() if (path.stem in HELD_OUT_NAMES) == is_held_out}
    return sorted(path for directory in directories for path in directory.iterdir() if path.stem in names)


def load_labels(photo_path: Path) -> np.ndarray:
    return np.array(Image.open(LABEL_DIRECTORY / f"{photo_path.stem}.png"))


def frame_photo(photo_path: Path) -> FramedPerson:
    """Validation is skipped, because a person without feet still has hair, skin and a top."""
    image = np.array(load_sample_image(photo_path).convert("RGB"))
    estimate = estimate_person(image)
    if estimate is None:
        raise ValueError(f"the pose detector found no person in {photo_path}")
    return frame_person(image, estimate)

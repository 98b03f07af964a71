"""Usage: python -m training.limbs.train PEOPLE_DIRECTORY"""

import argparse
import csv
from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np
from PIL import Image

from training.limbs.decomposition import fit_surface_model
from training.limbs.hands import average_hands, collect_hands
from training.limbs.priors import draw_prior
from training.limbs.textures import TextureSample, collect_samples
from vision.avatar.framing import frame_person
from vision.avatar.subject import Subject, describe_subject
from vision.avatar.validation import find_subject
from vision.body.limb_model import WEIGHTS_PATH, LimbModel, Surface
from vision.serialization import serialize_dataclass

# Every fourth row of the manifest is kept for evaluation.
HOLDOUT_PERIOD = 4


def load_subjects(people_directory: Path) -> Iterator[Subject]:
    with (people_directory / "manifest.csv").open() as manifest:
        file_names = [row["file"] for row in csv.DictReader(manifest)]
    for row_number, file_name in enumerate(file_names, 1):
        if row_number % HOLDOUT_PERIOD:
            image = np.asarray(Image.open(people_directory / file_name).convert("RGB"))
            yield describe_subject(frame_person(image, find_subject(image)))


def train_limb_model(subjects: Iterable[Subject]) -> LimbModel:
    samples: dict[Surface, list[TextureSample]] = {surface: [] for surface in Surface}
    hands = []
    for subject in subjects:
        hands += collect_hands(subject)
        for surface, subject_samples in collect_samples(subject).items():
            samples[surface] += subject_samples
    models = []
    for surface in Surface:
        fit = fit_surface_model(samples[surface], draw_prior(surface))
        print(f"{surface.name}: {fit.sample_count} samples, {fit.explained_variance:.0%} of the variance explained")
        models.append(fit.model)
    print(f"HAND: {len(hands)} samples")
    return LimbModel(tuple(models), average_hands(hands))


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the limb model.")
    parser.add_argument("people_directory", type=Path, help="full-body photos, listed in manifest.csv")
    model = train_limb_model(load_subjects(parser.parse_args().people_directory))
    WEIGHTS_PATH.write_bytes(serialize_dataclass(model))


if __name__ == "__main__":
    main()

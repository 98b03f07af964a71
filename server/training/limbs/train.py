"""Usage: python -m training.limbs.train PEOPLE_DIRECTORY"""

import argparse
import csv
from collections.abc import Iterable
from pathlib import Path

import numpy as np
from PIL import Image

from training.limbs.decomposition import fit_surface_model, measure_error
from training.limbs.priors import draw_prior
from training.limbs.textures import TextureSample, collect_samples
from vision.avatar.framing import frame_person
from vision.avatar.subject import Subject, describe_subject
from vision.avatar.validation import find_subject
from vision.body.limb_model import WEIGHTS_PATH, LimbModel, Surface
from vision.serialization import serialize_dataclass

# Every fourth row of the manifest is kept for evaluation.
HOLDOUT_PERIOD = 4

Examples = dict[Surface, list[TextureSample]]


def split_photos(people_directory: Path) -> tuple[list[Path], list[Path]]:
    """Return the training photos and the held-out photos."""
    with (people_directory / "manifest.csv").open() as manifest:
        paths = [people_directory / row["file"] for row in csv.DictReader(manifest)]
    held_out = paths[HOLDOUT_PERIOD - 1 :: HOLDOUT_PERIOD]
    return [path for path in paths if path not in held_out], held_out


def load_subject(path: Path) -> Subject:
    image = np.asarray(Image.open(path).convert("RGB"))
    return describe_subject(frame_person(image, find_subject(image)))


def load_examples(paths: Iterable[Path]) -> Examples:
    examples: Examples = {surface: [] for surface in Surface}
    for path in paths:
        for surface, samples in collect_samples(load_subject(path)).items():
            examples[surface].extend(samples)
    return examples


def train_limb_model(training: Examples, held_out: Examples) -> LimbModel:
    models = []
    for surface in Surface:
        prior = draw_prior(surface)
        fit = fit_surface_model(training[surface], prior)
        models.append(fit.model)
        print(f"{surface.name}: {fit.sample_count} samples, {fit.explained_variance:.0%} of the variance explained")
        for name, template in (("flat", np.zeros_like(prior)), ("prior", prior), ("trained", fit.model.mean)):
            error = measure_error(held_out[surface], template)
            print(f"  {name}: error {error:.3f} on {len(held_out[surface])} held-out samples")
    return LimbModel(tuple(models))


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the limb model.")
    parser.add_argument("people_directory", type=Path, help="full-body photos, listed in manifest.csv")
    training_paths, held_out_paths = split_photos(parser.parse_args().people_directory)
    model = train_limb_model(load_examples(training_paths), load_examples(held_out_paths))
    WEIGHTS_PATH.write_bytes(serialize_dataclass(model))


if __name__ == "__main__":
    main()

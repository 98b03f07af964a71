"""Random cut-outs: garments alone, garments on a drawn mannequin, and people whose skin stands in for one."""

import numpy as np
from numpy.random import Generator

from training.encoding import Arrays
from training.garments.augmentation import create_smooth_noise, dye_garment, shift_colours
from training.mannequin.sources import Garment, Person
from training.mannequin.synthesis import ALPHA, MANNEQUIN, add_mannequin, sample_material_colour
from training.parser.labels import BACKGROUND_LABEL, HAIR_LABEL, LOWER_LABEL, SKIN_LABEL, SKIRT_LABEL, UPPER_LABEL
from vision.arrays import FloatArray
from vision.garment.mannequin import VIEW_SIZE, create_view, encode_view
from vision.labels import Category
from vision.layer import Box
from vision.raster import blur_image, dilate_mask, resize_image, smoothstep

PERSON_SHARE = 0.22
DRAWN_SHARE = 0.4
# A garment is dyed to a mannequin's colour, so that colour alone is no evidence.
DYED_SHARE = 0.15
# The segmenter often removes part of a mannequin.
PARTLY_REMOVED_SHARE = 0.3
SKIN_KEPT_SHARE = 0.25
BODY_REMOVED_SHARE = 0.2
# From the mouth to the shoulders.
NECK_TOP_SHARES = (0.08, 0.35)
BACKGROUND_WEIGHT = 0.02
MAX_LIMB_DISTANCES_PIXELS = (8, 150)
TARGET_SHAPE = (VIEW_SIZE // 2, VIEW_SIZE // 2)


class ExampleSampler:
    def __init__(self, garments: list[Garment], people: list[Person], seed: int) -> None:
        self.garments, self.people, self.rng = garments, people, np.random.default_rng(seed)
        self.labelled_garments = [garment for garment in garments if garment.neck_edge is not None]
        self.labelled_garments += 2 * [each for each in self.labelled_garments if each.category == Category.DRESS]
        self.labelled_garments += [garment for garment in garments if garment.category == Category.BOTTOM][::5]

    def sample_example(self) -> Arrays:
        """Return `images`, the mannequin as `masks`, and its `weights`."""
        rng, image = self.rng, self._sample_image()
        if rng.random() < PARTLY_REMOVED_SHARE:
            noise = create_smooth_noise(rng, image.shape, (10, 6))[..., 0]
            image[..., ALPHA] *= 1 - (image[..., MANNEQUIN] > 0.05) * smoothstep(0, 0.1, noise)
        box = Box.from_mask(image[..., ALPHA] > 0.5)
        view = create_view(image[box.top : box.bottom, box.left : box.right]).clip(0, 1)[:, :: rng.choice([-1, 1])]
        return {
            "images": encode_view(view).astype(np.float32),
            "masks": resize_image(view[..., MANNEQUIN].copy(), TARGET_SHAPE)[None],
            "weights": resize_image(np.maximum(view[..., ALPHA], BACKGROUND_WEIGHT), TARGET_SHAPE)[None],
        }

    def _sample_image(self) -> FloatArray:
        rng, choice = self.rng, self.rng.random()
        if choice < PERSON_SHARE:
            return _cut_out_person(self.people[rng.integers(len(self.people))], rng)
        is_drawn = choice < PERSON_SHARE + DRAWN_SHARE
        garments = self.labelled_garments if is_drawn else self.garments
        garment = garments[rng.integers(len(garments))]
        pixels = np.divide(garment.image, 255, dtype=np.float32)
        colour: FloatArray = pixels[..., :3].copy()
        alpha = pixels[..., 3]
        if rng.random() < DYED_SHARE:
            colour = dye_garment(rng, colour, alpha, sample_material_colour(rng))
        elif rng.random() < 0.5:
            colour = shift_colours(rng, colour)
        image = np.dstack([colour, alpha, np.zeros_like(alpha)]).astype(np.float32)
        return add_mannequin(image, garment, rng) if is_drawn else image


def _cut_out_person(person: Person, rng: Generator) -> FloatArray:
    """Return the top or dress, or the whole outfit, with the neck and limbs around it."""
    top_y = int(person.mouth_y + rng.uniform(*NECK_TOP_SHARES) * (person.shoulder_y - person.mouth_y))
    box = Box.from_mask(person.labelled.labels > BACKGROUND_LABEL)
    window = np.s_[top_y : box.bottom, box.left : box.right]
    labels = person.labelled.labels[window]
    colour: FloatArray = np.divide(person.labelled.photo[window], 255, dtype=np.float32)
    worn_labels = UPPER_LABEL | SKIRT_LABEL | HAIR_LABEL | rng.choice([0, LOWER_LABEL])
    is_garment = (labels > 0) & (labels & ~np.uint8(worn_labels) == 0)
    # Hair on the chest would leave a hole.
    is_garment &= (labels != HAIR_LABEL) | (np.arange(top_y, box.bottom)[:, None] > person.shoulder_y)
    is_body = (labels & (SKIN_LABEL | BACKGROUND_LABEL) == SKIN_LABEL) & (rng.random() > BODY_REMOVED_SHARE)
    is_body &= dilate_mask(is_garment, rng.uniform(*MAX_LIMB_DISTANCES_PIXELS))
    body = blur_image(is_body, 0.8)
    if is_body.any() and rng.random() > SKIN_KEPT_SHARE:
        brightness = blur_image(colour[..., 0] * is_body, 1.2) / np.maximum(blur_image(is_body, 1.2), 1e-3)
        shading = (brightness / (np.median(brightness[is_body]) + 1e-3)) ** rng.uniform(0.2, 0.9)
        colour = shift_colours(rng, colour)
        colour += body[..., None] * (shading[..., None] * sample_material_colour(rng) - colour)
    return np.dstack([colour, blur_image(is_body | is_garment, 0.7), body])

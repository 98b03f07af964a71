from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand
from PIL import Image

from dev.sample_files import SAMPLES_DIRECTORY
from dev.tryon_inputs import analyze_avatar_file, analyze_garment_file
from vision.labels import Category
from vision.layer import CANVAS_HEIGHT, CANVAS_WIDTH
from vision.presets import Background, Lighting, Pose, RenderOptions
from vision.render.pipeline import render_tryon

OUTPUT_DIRECTORY = settings.BASE_DIR.parent / "assets" / "presets"
THUMBNAIL_SIZE_PX = (270, 360)
THUMBNAIL_QUALITY = 85
AVATAR_FILE = "people/figure_1.svg"
GARMENT_FILES = {Category.TOP: "products/jumper_green.svg", Category.BOTTOM: "products/trousers_wide.svg"}
# Left, top, right and bottom of the part of the canvas in which a preset shows best.
FULL_CROP = (0, 0, CANVAS_WIDTH, CANVAS_HEIGHT)
POSE_CROP = (99, 10, 669, 770)
LIGHTING_CROP = (189, 20, 579, 540)


class Command(BaseCommand):
    help = "Render the app's thumbnail of every pose, background and lighting preset from the sample artwork."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        avatar = analyze_avatar_file(SAMPLES_DIRECTORY / AVATAR_FILE)
        garments = [
            analyze_garment_file(SAMPLES_DIRECTORY / path, category) for category, path in GARMENT_FILES.items()
        ]
        thumbnails = {
            **{f"pose-{pose}": (RenderOptions(pose=pose), POSE_CROP) for pose in Pose},
            **{f"background-{value}": (RenderOptions(background=value), FULL_CROP) for value in Background},
            **{f"lighting-{value}": (RenderOptions(lighting=value), LIGHTING_CROP) for value in Lighting},
        }
        OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
        for name, (render_options, crop) in thumbnails.items():
            image = Image.fromarray(render_tryon(avatar, garments, render_options))
            thumbnail = image.resize(THUMBNAIL_SIZE_PX, Image.Resampling.LANCZOS, crop)
            thumbnail.save(OUTPUT_DIRECTORY / f"{name}.webp", quality=THUMBNAIL_QUALITY)
        self.stdout.write(f"Wrote {len(thumbnails)} thumbnails to {OUTPUT_DIRECTORY}")

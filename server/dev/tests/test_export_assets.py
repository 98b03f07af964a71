from django.core.management import call_command
from PIL import Image

RED_SQUARE = '<rect width="8" height="8" fill="red"/>'


def write_svg(path, content):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(f'<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8">{content}</svg>')


def test_icon_is_exported_as_png(tmp_path):
    write_svg(tmp_path / "source/icon.svg", RED_SQUARE)

    call_command("export_assets", assets_directory=tmp_path)

    with Image.open(tmp_path / "icon.png") as image:
        assert image.format == "PNG"


def test_illustration_is_exported_as_webp_in_its_subdirectory(tmp_path):
    write_svg(tmp_path / "source/illustrations/cart.svg", RED_SQUARE)

    call_command("export_assets", assets_directory=tmp_path)

    with Image.open(tmp_path / "illustrations/cart.webp") as image:
        assert image.format == "WEBP"


def test_image_reference_is_resolved_relative_to_the_source(tmp_path):
    write_svg(tmp_path / "look.svg", RED_SQUARE)
    write_svg(tmp_path / "source/logo.svg", '<image href="../look.svg" width="8" height="8"/>')

    call_command("export_assets", assets_directory=tmp_path)

    with Image.open(tmp_path / "logo.png") as image:
        assert image.getpixel((4, 4)) == (255, 0, 0, 255)

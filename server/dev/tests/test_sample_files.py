import csv

import pytest

from dev.sample_files import SAMPLES_DIRECTORY, load_sample_array, read_sample_bytes


def read_rows(relative_path):
    with (SAMPLES_DIRECTORY / relative_path).open(encoding="utf-8", newline="") as csv_file:
        return list(csv.DictReader(csv_file))


def test_svg_is_read_as_png():
    data = read_sample_bytes(SAMPLES_DIRECTORY / "products/trainers_white.svg")

    assert data.startswith(b"\x89PNG")


def test_photo_is_read_unchanged(tmp_path):
    path = tmp_path / "photo.jpg"
    path.write_bytes(b"jpeg data")

    assert read_sample_bytes(path) == b"jpeg data"


def test_opaque_sample_is_loaded_as_rgb():
    assert load_sample_array("people/figure_1.svg").shape == (1280, 960, 3)


def test_transparent_sample_keeps_its_alpha_channel():
    pixels = load_sample_array("products/trainers_white.svg")

    assert pixels[0, 0, 3] == 0


@pytest.mark.parametrize("directory_name", ["people", "products", "looks"])
def test_manifest_lists_exactly_the_svg_files(directory_name):
    expected = sorted(path.name for path in (SAMPLES_DIRECTORY / directory_name).glob("*.svg"))

    actual = sorted(row["file"] for row in read_rows(f"{directory_name}/manifest.csv"))

    assert actual == expected


def test_look_products_reference_existing_files():
    paths = {row[column] for row in read_rows("looks/look_products.csv") for column in ("look", "product")}

    missing_paths = [path for path in paths if not (SAMPLES_DIRECTORY / path).exists()]

    assert missing_paths == []

from pathlib import Path

from benchmarks.tryon_quality.cases import OUTFIT_PATTERNS, Split, list_matrix_cases, list_phone_cases
from dev.sample_files import SAMPLES_DIRECTORY
from vision.labels import Category


def list_paths(split):
    cases = list_matrix_cases(SAMPLES_DIRECTORY, split, 10)
    return {path for case in cases for path in (case.person_path, *case.garment_paths.values())}


def test_held_out_and_tuning_cases_share_no_photo():
    held_out_paths = list_paths(Split.HELD_OUT)

    assert held_out_paths
    assert held_out_paths.isdisjoint(list_paths(Split.TUNING))


def test_matrix_has_a_bottom_alone_and_shoes_alone():
    cases = list_matrix_cases(SAMPLES_DIRECTORY, Split.ALL, len(OUTFIT_PATTERNS))

    assert {(Category.BOTTOM,), (Category.SHOES,)} <= {tuple(case.garment_paths) for case in cases}


def test_phone_cases_are_validation_photos_of_garments_that_an_adult_can_try_on(tmp_path):
    (tmp_path / "garments").mkdir()
    (tmp_path / "garments" / "manifest.csv").write_text(
        "file,split,label,kids\n"
        "trained.jpg,train,Dress,False\n"
        "child.jpg,validation,Dress,True\n"
        "hat.jpg,validation,Hat,False\n"
        "blazer.jpg,validation,Blazer,False\n"
    )

    cases = list_phone_cases(tmp_path, Path("person.jpg"))

    assert [case.garment_paths for case in cases] == [{Category.OUTERWEAR: tmp_path / "garments" / "blazer.jpg"}]

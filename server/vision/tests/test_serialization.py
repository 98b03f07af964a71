from dataclasses import dataclass

import pytest

from vision.labels import Category
from vision.serialization import deserialize_dataclass, serialize_dataclass


@dataclass(frozen=True)
class Part:
    category: Category
    length: float | None


@dataclass(frozen=True)
class Record:
    parts: tuple[Part, ...]
    is_open: bool


def test_nested_dataclasses_survive_a_round_trip():
    record = Record((Part(Category.TOP, 1.5), Part(Category.SHOES, None)), is_open=True)

    assert deserialize_dataclass(Record, serialize_dataclass(record)) == record


def test_value_that_needs_pickle_is_refused():
    with pytest.raises(ValueError, match="allow_pickle"):
        serialize_dataclass(Part(Category.TOP, object()))

"""Storage of nested dataclasses as NumPy archives, without pickle."""

import io
from collections.abc import Callable
from dataclasses import fields, is_dataclass
from types import NoneType, UnionType
from typing import Any, TypeVar, get_args, get_origin, get_type_hints

import numpy as np

from vision.layer import Box, Layer

Instance = TypeVar("Instance")


def serialize_dataclass(instance: object) -> bytes:
    """Fields may be arrays, numbers, strings, enums, layers, dataclasses, `X | None` and `tuple[X, ...]`."""
    buffer = io.BytesIO()
    np.savez_compressed(buffer, allow_pickle=False, **_flatten_value(instance, "root"))
    return buffer.getvalue()


def deserialize_dataclass(instance_type: type[Instance], data: bytes) -> Instance:
    with np.load(io.BytesIO(data), allow_pickle=False) as archive:
        return _restore_value(instance_type, archive, "root")


def _flatten_value(value: Any, key: str) -> dict[str, np.ndarray]:
    if value is None:
        return {}
    if isinstance(value, Layer):
        pixels = np.round(np.clip(value.pixels, 0, 1) * 255).astype(np.uint8)
        return {key: pixels, f"{key}.origin": np.array([value.box.left, value.box.top])}
    if is_dataclass(value):
        children = {field.name: getattr(value, field.name) for field in fields(value)}
    elif isinstance(value, tuple):
        children = {str(index): item for index, item in enumerate(value)}
    else:
        return {key: np.asarray(value)}
    arrays = {key: np.asarray(len(children))}
    for name, child in children.items():
        arrays |= _flatten_value(child, f"{key}.{name}")
    return arrays


def _restore_value(value_type: Any, archive: Any, key: str) -> Any:
    if key not in archive:
        return None
    if isinstance(value_type, UnionType):
        (value_type,) = (option for option in get_args(value_type) if option is not NoneType)
    if value_type is Layer:
        pixels = archive[key].astype(np.float32) / 255
        left, top = archive[f"{key}.origin"].tolist()
        return Layer(pixels, Box(left, top, left + pixels.shape[1], top + pixels.shape[0]))
    if get_origin(value_type) is tuple:
        item_type = get_args(value_type)[0]
        return tuple(_restore_value(item_type, archive, f"{key}.{index}") for index in range(archive[key]))
    if not isinstance(value_type, type) or issubclass(value_type, np.ndarray):
        return archive[key]
    if is_dataclass(value_type):
        hints = get_type_hints(value_type)
        return value_type(**{name: _restore_value(hint, archive, f"{key}.{name}") for name, hint in hints.items()})
    convert_scalar: Callable[[Any], Any] = value_type
    return convert_scalar(archive[key].item())

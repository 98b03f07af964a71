"""Garment labels. The values are also the API's enum values."""

from enum import StrEnum, auto


class Category(StrEnum):
    TOP = auto()
    BOTTOM = auto()
    DRESS = auto()
    OUTERWEAR = auto()
    SHOES = auto()
    BAG = auto()
    ACCESSORY = auto()


class Season(StrEnum):
    SPRING = auto()
    SUMMER = auto()
    AUTUMN = auto()
    WINTER = auto()
    ALL = auto()


class Colour(StrEnum):
    BLACK = auto()
    WHITE = auto()
    GREY = auto()
    BEIGE = auto()
    BROWN = auto()
    RED = auto()
    PINK = auto()
    ORANGE = auto()
    YELLOW = auto()
    GREEN = auto()
    BLUE = auto()
    NAVY = auto()
    PURPLE = auto()
    MULTICOLOUR = auto()


TRYON_CATEGORIES = (Category.TOP, Category.BOTTOM, Category.DRESS, Category.OUTERWEAR, Category.SHOES)

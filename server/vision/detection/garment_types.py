"""The classifier's fine labels, and the category and season that each implies."""

from enum import StrEnum, auto

from vision.labels import Category, Season


class GarmentType(StrEnum):
    """Members are in the order of the network's outputs."""

    T_SHIRT = auto()
    LONG_SLEEVE = auto()
    SHIRT = auto()
    POLO = auto()
    SLEEVELESS_TOP = auto()
    HOODIE = auto()
    TROUSERS = auto()
    SHORTS = auto()
    SKIRT = auto()
    DRESS = auto()
    JACKET = auto()
    BLAZER = auto()
    SHOES = auto()
    BAG = auto()
    HAT = auto()
    OTHER_ACCESSORY = auto()


CATEGORY_BY_TYPE = {
    GarmentType.T_SHIRT: Category.TOP,
    GarmentType.LONG_SLEEVE: Category.TOP,
    GarmentType.SHIRT: Category.TOP,
    GarmentType.POLO: Category.TOP,
    GarmentType.SLEEVELESS_TOP: Category.TOP,
    GarmentType.HOODIE: Category.TOP,
    GarmentType.TROUSERS: Category.BOTTOM,
    GarmentType.SHORTS: Category.BOTTOM,
    GarmentType.SKIRT: Category.BOTTOM,
    GarmentType.DRESS: Category.DRESS,
    GarmentType.JACKET: Category.OUTERWEAR,
    GarmentType.BLAZER: Category.OUTERWEAR,
    GarmentType.SHOES: Category.SHOES,
    GarmentType.BAG: Category.BAG,
    GarmentType.HAT: Category.ACCESSORY,
    GarmentType.OTHER_ACCESSORY: Category.ACCESSORY,
}

# HAT is absent: it covers both sun hats and beanies.
SEASON_BY_TYPE = {
    GarmentType.T_SHIRT: Season.SUMMER,
    GarmentType.LONG_SLEEVE: Season.AUTUMN,
    GarmentType.SHIRT: Season.ALL,
    GarmentType.POLO: Season.SUMMER,
    GarmentType.SLEEVELESS_TOP: Season.SUMMER,
    GarmentType.HOODIE: Season.AUTUMN,
    GarmentType.TROUSERS: Season.ALL,
    GarmentType.SHORTS: Season.SUMMER,
    GarmentType.SKIRT: Season.ALL,
    GarmentType.DRESS: Season.ALL,
    GarmentType.JACKET: Season.WINTER,
    GarmentType.BLAZER: Season.ALL,
    GarmentType.SHOES: Season.ALL,
    GarmentType.BAG: Season.ALL,
    GarmentType.OTHER_ACCESSORY: Season.ALL,
}

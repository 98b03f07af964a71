"""The classes into which an avatar photo is parsed."""

from enum import IntEnum


class Region(IntEnum):
    BACKGROUND = 0
    FACE = 1
    # Also beards, hats and headscarves.
    HAIR = 2
    SKIN = 3
    UPPER = 4
    LOWER = 5
    SHOES = 6
    BAG = 7

"""The parts of a garment, straightened into the rectangles on which the fold model works."""

from enum import IntEnum

PANEL_ROW_COUNT = 208
LIMB_COLUMN_COUNT = 40
TRUNK_COLUMN_COUNT = 72
# Panel cells per cell of the network's style embedding.
STYLE_STRIDE = 8
# The style of rows that the model fills from their neighbours alone.
NO_STYLE = -1.0


class Panel(IntEnum):
    """Rows run down the part. Columns run from its outer to its inner edge, or from left to right."""

    SLEEVE = 0  # shoulder to wrist, with the elbow in the middle
    LEG = 1  # hip joint to ankle, with the knee in the middle
    TORSO = 2  # shoulders to hem
    SKIRT = 3  # waist to hem

    @property
    def is_limb(self) -> bool:
        return self in (Panel.SLEEVE, Panel.LEG)

    @property
    def shape(self) -> tuple[int, int]:
        return PANEL_ROW_COUNT, LIMB_COLUMN_COUNT if self.is_limb else TRUNK_COLUMN_COUNT

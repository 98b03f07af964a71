"""Prepares photographed trousers, and the legs in them, for new shoes. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray
from vision.body.parts import Body
from vision.body.shape import SIDES, BodyShape, Foot
from vision.layer import CANVAS, Box, Layer
from vision.raster import sample_image, smoothstep
from vision.warp.ankle import measure_leg_on_rows
from vision.warp.trouser_hem import break_over_shoe

# A hem that is higher above the ankle does not touch the shoe, and one that is nearer to the sole hides it.
MAX_HEM_HEIGHT = 0.26
MIN_HEM_CLEARANCE = 0.09
# A hem that spans more rows across the shin was shaped by the old shoe, unless a stride tilts it.
MAX_HEM_UNEVENNESS = 0.06
MAX_ANKLE_STEP = 0.1
# A tongue or a collar reaches this far above the parsed hem.
TONGUE_HEIGHT = 0.12
SKIRT_CLEARANCE = 0.14
CUFF_HEIGHT = 0.05
CUFF_WIDTH_RANGE = (0.09, 0.52)
# Trousers are tucked into a shoe that meets them this far above its sole and has this share of their width.
MIN_SHAFT_HEIGHT = 0.32
MIN_SHAFT_WIDTH_SHARE = 0.95
# A drawn hem: its distance below the ankle and above the sole, the fabric that is stretched to reach it, and its sag.
HEM_DROP_RANGE = (0.08, 0.14)
TOE_CLEARANCE = 0.15
STRETCHED_LENGTH = 0.4
HEM_SAG = 0.014
SEAM_HEIGHT = 0.03
SEAM_DARKENING = 0.11
# Of the room that a trouser leg has to spare, the ankle may use this share.
MAX_SLACK_SHARE = 0.3


@dataclass(frozen=True)
class _Hem:
    side: int
    y: float
    cut_y: int  # the last row that is certainly fabric
    edges: FloatArray  # (2,): left and right x of the trouser leg on `cut_y`
    is_usable: bool


def fit_kept_hems(body: Body) -> Body:
    """Redraw trouser hems that the old shoes shaped or hid, and centre the ankles under the hems."""
    hems = [hem for side in SIDES if (hem := _find_trouser_hem(body, side))]
    if not hems or _are_legs_crossed(body.shape):
        return replace(body, clothes=replace(body.clothes, lower=_lift_off_floor(body.clothes.lower, body.shape)))
    torso_length, cloth = body.shape.torso_length, body.clothes.lower
    # Both are redrawn, so that they match.
    if not all(hem.is_usable for hem in hems):
        hems = [replace(hem, y=_limit_hem_row(hem, body.shape)) for hem in hems]
        for hem in hems:
            cloth = _redraw_hem(cloth, body.shape, hem)
    body = replace(body, clothes=replace(body.clothes, lower=cloth))
    for hem in hems:
        body = _centre_ankle(body, hem.side, round(hem.y - CUFF_HEIGHT * torso_length))
    return body


def _are_legs_crossed(shape: BodyShape) -> bool:
    """Crossed trouser legs overlap, so no column divides the cloth of one from that of the other."""
    return bool(shape.legs[0].joints[2, 0] >= shape.legs[1].joints[2, 0])


def _find_trouser_hem(body: Body, side: int) -> _Hem | None:
    """Return None unless a trouser leg ends near the shoe."""
    shape, cloth = body.shape, body.clothes.lower
    torso_length, ankle_y = shape.torso_length, shape.legs[side].joints[2, 1]
    hem_rows = _find_hem_rows(cloth, shape, side)
    hem_y = float(np.median(hem_rows))
    cut_y = round(min(hem_y, ankle_y) - TONGUE_HEIGHT * torso_length)
    edges = _find_cuff_edges(cloth, shape, side, cut_y)
    if edges is None:
        return None
    is_ankle_bare = _is_ankle_bare(body, side, hem_y)
    is_tucked = not is_ankle_bare and _is_tucked_into_shoe(body, side, hem_y, edges)
    if hem_y < ankle_y - MAX_HEM_HEIGHT * torso_length and not is_tucked:
        return None
    hides_shoe = hem_y > shape.feet[side].outline[:, 1].max() - MIN_HEM_CLEARANCE * torso_length
    is_striding = np.ptp([leg.joints[2, 1] for leg in shape.legs]) > MAX_ANKLE_STEP * torso_length
    rests_on_shoe = hem_y > ankle_y - TONGUE_HEIGHT * torso_length and not is_striding and not is_ankle_bare
    is_uneven = rests_on_shoe and np.ptp(hem_rows) > MAX_HEM_UNEVENNESS * torso_length
    return _Hem(side, hem_y, cut_y, edges, is_usable=not (hides_shoe or is_tucked or is_uneven))


def _is_tucked_into_shoe(body: Body, side: int, hem_y: float, cuff_edges: FloatArray) -> bool:
    shape = body.shape
    if hem_y > shape.feet[side].outline[:, 1].max() - MIN_SHAFT_HEIGHT * shape.torso_length:
        return False
    row = round(hem_y + CUFF_HEIGHT * shape.torso_length)
    shaft_width = body.feet[side].crop_to(Box(0, row, CANVAS.right, row + 1)).alpha.sum()
    return bool(shaft_width > MIN_SHAFT_WIDTH_SHARE * np.ptp(cuff_edges))


def _limit_hem_row(hem: _Hem, shape: BodyShape) -> float:
    """Return the row nearest to `hem.y` on which a hem covers the ankle and shows the toe."""
    min_y, max_y = shape.legs[hem.side].joints[2, 1] + shape.torso_length * np.array(HEM_DROP_RANGE)
    toe_y = shape.feet[hem.side].outline[:, 1].max() - TOE_CLEARANCE * shape.torso_length
    return float(max(min(hem.y, max_y, toe_y), min_y))


def _lift_off_floor(cloth: Layer, shape: BodyShape) -> Layer:
    """Shorten a skirt that would hide the shoes."""
    hem_y = np.median([_find_hem_rows(cloth, shape, side) for side in SIDES])
    lift = hem_y - max(foot.outline[:, 1].max() for foot in shape.feet) + SKIRT_CLEARANCE * shape.torso_length
    if lift <= 0:
        return cloth
    points = cloth.box.create_grid()
    points[..., 1] += np.interp(points[:, :1, 1], (shape.crotch[1], hem_y - lift), (0, lift))
    return Layer(sample_image(cloth.pixels, points - cloth.box.origin), cloth.box)


def _find_hem_rows(cloth: Layer, shape: BodyShape, side: int) -> FloatArray:
    """Return the rows on which `cloth` ends at several points across the shin."""
    rows = np.arange(shape.crotch[1], CANVAS.bottom)[:, None]
    centres, radii = measure_leg_on_rows(shape.legs[side], rows)
    points = np.dstack(np.broadcast_arrays(centres + radii * np.linspace(-0.8, 0.8, 7), rows))
    is_covered = sample_image(cloth.pixels, points - cloth.box.origin)[..., 3] > 0.5
    return np.asarray((rows * is_covered).max(axis=0))


def _select_side(shape: BodyShape, side: int, columns: np.ndarray, rows: np.ndarray | float) -> np.ndarray:
    own_x, other_x = (measure_leg_on_rows(shape.legs[each], rows)[0] for each in (side, 1 - side))
    return np.asarray((columns > (own_x + other_x) / 2) == (own_x > other_x))


def _find_cuff_edges(cloth: Layer, shape: BodyShape, side: int, row: int) -> FloatArray | None:
    """Return the left and right x of the trouser leg on `row`; None for a skirt, or if there is no cloth."""
    columns = np.arange(CANVAS.right, dtype=float)
    is_cloth = cloth.crop_to(Box(0, row, CANVAS.right, row + 1)).alpha[0] > 0.5
    runs = np.flatnonzero(np.diff(is_cloth & _select_side(shape, side, columns, row), prepend=0, append=0))
    edges = max(runs.reshape(-1, 2), key=np.ptp, default=np.zeros(2))
    return edges - 0.5 if CUFF_WIDTH_RANGE[0] < np.ptp(edges) / shape.torso_length < CUFF_WIDTH_RANGE[1] else None


def _is_ankle_bare(body: Body, side: int, hem_y: float) -> bool:
    centre_x, radius = measure_leg_on_rows(body.shape.legs[side], hem_y)
    box = Box.from_points(np.array([centre_x, hem_y + radius / 2]), float(radius) / 2)
    return bool(body.clothes.legs.crop_to(box).alpha.mean() > 0.5)


def _redraw_hem(cloth: Layer, shape: BodyShape, hem: _Hem) -> Layer:
    """Replace the trouser leg below `hem.cut_y` by stretching the fabric above it along the shin."""
    torso_length, leg, cut_y, edges = shape.torso_length, shape.legs[hem.side], hem.cut_y, hem.edges
    top = round(cut_y - STRETCHED_LENGTH * torso_length)
    result = cloth.crop_to(cloth.box.union(Box.from_points(leg.joints[2], CUFF_WIDTH_RANGE[1] * torso_length / 2)))
    box = replace(result.box, top=top).intersect(result.box)
    is_own_side = _select_side(shape, hem.side, np.arange(box.left, box.right), np.arange(box.top, box.bottom)[:, None])
    bounds = Box.from_mask(is_own_side)
    box = replace(box, left=box.left + bounds.left, right=box.left + bounds.right)
    columns, rows = np.arange(box.left, box.right), np.arange(box.top, box.bottom, dtype=float)[:, None]
    centres, (cut_x, cut_radius) = measure_leg_on_rows(leg, rows)[0], measure_leg_on_rows(leg, cut_y)
    _, shin_radius = measure_leg_on_rows(leg, hem.y - MAX_HEM_HEIGHT * torso_length)
    # Above a boot, the fabric lies on the calf, and has to narrow towards the ankle.
    taper = min(float(shin_radius / cut_radius), 1)
    offsets = np.clip(((columns - centres) / taper + cut_x - edges.mean()) / (np.ptp(edges) / 2), -1, 1)
    heights = hem.y - HEM_SAG * torso_length * offsets**2 - rows
    source_rows = np.minimum(top + (rows - top) * (cut_y - top) / (rows + heights - top), cut_y)
    scales = np.interp(rows, (top, hem.y), (1, taper))
    source_columns = measure_leg_on_rows(leg, source_rows)[0] + (columns - centres) / scales
    pixels = sample_image(cloth.pixels, np.dstack([source_columns, source_rows]) - cloth.box.origin)
    seams = np.exp(-np.square(heights - SEAM_HEIGHT * torso_length)) + smoothstep(3, 0, heights)
    pixels[..., :3] *= 1 - SEAM_DARKENING * seams[..., None]
    pixels *= smoothstep(-1, 1, heights)[..., None]
    hem_x = measure_leg_on_rows(leg, hem.y)[0]
    corners = np.column_stack([hem_x + taper * (edges - cut_x), np.full(2, hem.y)])
    break_over_shoe(Layer(pixels, box), corners, hem.side, torso_length)
    np.copyto(result.pixels[box.get_slices(result.box)], pixels, where=is_own_side[:, bounds.left : bounds.right, None])
    return result


def _centre_ankle(body: Body, side: int, cuff_y: int) -> Body:
    shape, leg, foot = body.shape, body.shape.legs[side], body.shape.feet[side]
    edges = _find_cuff_edges(body.clothes.lower, shape, side, cuff_y)
    if edges is None:
        return body
    centre_x, radius = measure_leg_on_rows(leg, cuff_y)
    offset, slack = edges.mean() - centre_x, MAX_SLACK_SHARE * max(float(np.ptp(edges) / 2 - radius), 0)
    shift_x = round(offset - np.clip(offset, -slack, slack))
    shift, skin = np.array([shift_x, 0]), body.legs[side].layer
    legs, feet, parts = list(shape.legs), list(shape.feet), list(body.legs)
    legs[side] = replace(leg, joints=leg.joints + np.outer([0, 0.5, 1], shift))
    feet[side] = Foot(foot.toe + shift, foot.outline + shift)
    # Only the ankle shows, so the skin needs no shear.
    box = replace(skin.box, left=skin.box.left + shift_x, right=skin.box.right + shift_x)
    parts[side] = replace(parts[side], layer=Layer(skin.pixels, box))
    return replace(body, shape=replace(shape, legs=tuple(legs), feet=tuple(feet)), legs=tuple(parts))

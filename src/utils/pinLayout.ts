export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type LabelSide = 'left' | 'right';

/** A pin's centre in its frame, in points, and the side on which its label extends. */
export type PinPlacement = Point & { labelSide: LabelSide };

const MIN_FRAME_ASPECT_RATIO = 2 / 3;
const MAX_FRAME_ASPECT_RATIO = 5 / 4;
/** Labels closer than this vertically, in points, would overlap on the same side. */
const MIN_LABEL_DISTANCE = 44;

/** Returns the aspect ratio of the frame for `media`, which bounds panoramas and very tall media. */
export function getFrameAspectRatio(media: Size) {
  return Math.min(Math.max(media.width / media.height, MIN_FRAME_ASPECT_RATIO), MAX_FRAME_ASPECT_RATIO);
}

/** Returns the size of `media` when scaled to fit inside `frame`. */
export function fitInside(media: Size, frame: Size): Size {
  const scale = Math.min(frame.width / media.width, frame.height / media.height);
  return { width: media.width * scale, height: media.height * scale };
}

/** Places tags, whose positions are fractions of `media`, on that media centred inside `frame`. */
export function placePins<Tag extends Point>(tags: Tag[], media: Size, frame: Size) {
  const { width, height } = fitInside(media, frame);
  const pins = tags.map((tag) => ({
    tag,
    x: (frame.width - width) / 2 + tag.x * width,
    y: (frame.height - height) / 2 + tag.y * height,
  }));
  return pins.map((pin) => ({ ...pin, labelSide: chooseLabelSide(pin, pins, frame.width) }));
}

/** Returns the distance from the top of `frame` to the highest pin of any slide, or `Infinity` without tags. */
export function getTopPinOffset(tags: (Point & { mediaIndex: number })[], mediaItems: Size[], frame: Size) {
  const pins = mediaItems.flatMap((media, index) => {
    const slideTags = tags.filter((tag) => tag.mediaIndex === index);
    return placePins(slideTags, media, frame);
  });
  return Math.min(...pins.map((pin) => pin.y));
}

/** A label points away from a pin at the same height, and otherwise towards the wider side. */
function chooseLabelSide(pin: Point, pins: Point[], frameWidth: number): LabelSide {
  const neighbour = pins.find((other) => other !== pin && Math.abs(other.y - pin.y) < MIN_LABEL_DISTANCE);
  if (!neighbour) return pin.x > frameWidth / 2 ? 'left' : 'right';
  const isLeftOfNeighbour = pin.x === neighbour.x ? pins.indexOf(pin) < pins.indexOf(neighbour) : pin.x < neighbour.x;
  return isLeftOfNeighbour ? 'left' : 'right';
}

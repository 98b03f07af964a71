import { getTopPinOffset, placePins } from './pinLayout';

const PHOTO = { width: 900, height: 1200 };

test.each([
  { frame: { width: 360, height: 480 }, expected: { x: 90, y: 240 } },
  { frame: { width: 600, height: 800 }, expected: { x: 150, y: 400 } },
  { frame: { width: 500, height: 400 }, expected: { x: 175, y: 200 } },
])('a pin keeps its point of the photo in a frame of $frame', ({ frame, expected }) => {
  expect(placePins([{ x: 0.25, y: 0.5 }], PHOTO, frame)).toMatchObject([expected]);
});

test('the top pin is the highest of all slides', () => {
  const tags = [
    { x: 0.5, y: 0.5, mediaIndex: 0 },
    { x: 0.5, y: 0.1, mediaIndex: 1 },
  ];

  expect(getTopPinOffset(tags, [PHOTO, PHOTO], { width: 360, height: 480 })).toBe(48);
});

test('a label extends towards the wider side', () => {
  const pins = placePins(
    [
      { x: 0.2, y: 0.2 },
      { x: 0.8, y: 0.8 },
    ],
    PHOTO,
    PHOTO,
  );

  expect(pins.map((pin) => pin.labelSide)).toEqual(['right', 'left']);
});

test('labels at the same height point away from each other', () => {
  const pins = placePins(
    [
      { x: 0.45, y: 0.5 },
      { x: 0.55, y: 0.51 },
    ],
    PHOTO,
    PHOTO,
  );

  expect(pins.map((pin) => pin.labelSide)).toEqual(['left', 'right']);
});

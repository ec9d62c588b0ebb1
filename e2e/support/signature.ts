import type {Phone} from './phone';

/** Fractions of the signature area's width and height. */
const STROKE_POINTS = [
  [0.18, 0.7],
  [0.3, 0.25],
  [0.36, 0.7],
  [0.22, 0.52],
  [0.5, 0.5],
  [0.52, 0.68],
  [0.62, 0.48],
  [0.66, 0.66],
  [0.84, 0.55],
];

/** Draws one stroke on the open signature pad. */
export const drawSignature = async ({page}: Phone) => {
  const area = page.getByRole('group', {name: 'Signature area'});
  const {x, y, width, height} = await area.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  const [start, ...points] = STROKE_POINTS.map(([left, top]) => ({
    x: x + left * width,
    y: y + top * height,
  }));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const point of points) {
    await page.mouse.move(point.x, point.y);
  }
  await page.mouse.up();
};

/** Four bytes a pixel, as a canvas gives them. */
interface Pixels {
  data: ArrayLike<number>;
  width: number;
  height: number;
}

type Point = readonly [x: number, y: number];

/** Ink is this much darker, out of 255, than the paper on both sides of it. Shadows and table tops are not. */
const INK_CONTRAST = 30;
const STROKE_REACH = 3;
const MAX_POINTS = 30_000;
/** Every half degree up to 45 either way, the level first so that it wins a tie. */
const LEANS = Array.from({ length: 180 }, (_, step) => (Math.ceil(step / 2) * (step % 2 ? 1 : -1)) / 2);

function inkOf({ data, width, height }: Pixels): Point[] {
  const green = (pixel: number): number => data[pixel * 4 + 1] ?? 0;
  const isStroke = (pixel: number, reach: number): boolean =>
    Math.min(green(pixel - reach), green(pixel + reach)) - green(pixel) > INK_CONTRAST;
  const ink: Point[] = [];
  for (let pixel = 0; pixel < width * height; pixel++) {
    if (!isStroke(pixel, STROKE_REACH) && !isStroke(pixel, STROKE_REACH * width)) continue;
    // Points are scattered within their pixels, or the grid itself would look like level rows.
    ink.push([
      (pixel % width) + ((ink.length * 0.7549) % 1),
      Math.floor(pixel / width) + ((ink.length * 0.5698) % 1),
    ]);
  }
  const stride = Math.ceil(ink.length / MAX_POINTS);
  return ink.filter((_, index) => index % stride === 0);
}

/** How sharply the ink falls into rows that run at this angle. */
function sharpness(ink: readonly Point[], degrees: number, span: number): number {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const bands = new Int32Array(span + 1);
  for (const point of ink) {
    const band = (point[1] * cos - point[0] * sin + span) >> 1;
    bands[band] = (bands[band] ?? 0) + 1;
  }
  return bands.reduce((sum, count, band) => sum + (count - (bands[band - 1] ?? 0)) ** 2, 0);
}

/** The four anticlockwise turns, in degrees, that make a photo's print level or plumb. The likeliest is first. */
export function likelyTurns(pixels: Pixels): number[] {
  const [ink, span] = [inkOf(pixels), pixels.width + pixels.height];
  const angles = [...LEANS, ...LEANS.map((lean) => lean + 90)];
  const scores = angles.map((degrees) => sharpness(ink, degrees, span));
  const best = angles[scores.indexOf(Math.max(...scores))] ?? 0;
  return [best, best + 180, best + 90, best + 270].map((degrees) => degrees % 360);
}

/** Where a row lands when it is dragged this far: it passes a neighbour at the neighbour's middle. */
export function landingPlace(heights: readonly number[], from: number, distance: number): number {
  'worklet';
  const step = distance > 0 ? 1 : -1;
  let place = from;
  let left = Math.abs(distance);
  for (
    let next = heights[place + step];
    next !== undefined && left > next / 2;
    next = heights[place + step]
  ) {
    left -= next;
    place += step;
  }
  return place;
}

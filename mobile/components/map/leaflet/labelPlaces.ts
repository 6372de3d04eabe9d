/** In screen points, around its centre. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** From a dot, past a pin on the very spot, to past one a little off it. */
const gaps = [5, 12, 18];

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

function within({ x, y, width, height }: Box, view: Pick<Box, 'width' | 'height'>): boolean {
  return x >= width / 2 && x <= view.width - width / 2 && y >= height / 2 && y <= view.height - height / 2;
}

/** The nearest place beside, below or above its point where a label is whole and covers nothing. */
export function freePlace(label: Box, view: Pick<Box, 'width' | 'height'>, taken: Box[]): Box | undefined {
  const { x, y, width, height } = label;
  return gaps
    .flatMap((gap) => [
      { ...label, x: x + gap + width / 2 },
      { ...label, x: x - gap - width / 2 },
      { ...label, y: y + gap + height / 2 },
      { ...label, y: y - gap - height / 2 },
    ])
    .find((place) => within(place, view) && !taken.some((box) => overlap(place, box)));
}

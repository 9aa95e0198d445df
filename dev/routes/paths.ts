import type {Chance} from './chance';

/** Metres east and north of the yard. */
type Place = {x: number; y: number};

/** The place after so many metres. Asked in rising order. */
export type Path = (metres: number) => Place;

export const circleOf =
  (diameterM: number): Path =>
  metres => {
    const radius = diameterM / 2;
    const angle = metres / radius;
    return {x: radius * Math.sin(angle), y: radius * (1 - Math.cos(angle))};
  };

/** Round the track of a 20 × 40 m arena, with each corner ridden as a quarter circle. */
export const arenaOf = (cornerM: number): Path => {
  const corner = circleOf(cornerM * 2);
  const cornerLength = (cornerM * Math.PI) / 2;
  const straights = [40, 20, 40, 20].map(side => side - cornerM * 2);
  const lap = straights.reduce((sum, one) => sum + one + cornerLength, 0);
  const from = (side: number, metres: number): Place => {
    const straight = Math.min(metres, straights[side]);
    const {x, y} = corner(Math.min(metres - straight, cornerLength));
    const left = metres - straight - cornerLength;
    const rest = left > 0 ? from((side + 1) % 4, left) : {x: 0, y: 0};
    return {x: straight + x - rest.y, y: y + rest.x};
  };
  return metres => from(0, metres % lap);
};

const CORNERS = 2000;
const WAVES = [2, 3, 4, 5, 7, 11, 17, 29, 43];

/** A winding loop that ends where it began. */
export const loopOf = (lengthM: number, chance: Chance): Path => {
  const facing = chance.between(0, 2 * Math.PI);
  const waves = WAVES.map(count => ({
    count,
    height: chance.between(0.3, 0.7) / count ** 1.25,
    phase: chance.between(0, 2 * Math.PI),
  }));
  const corners = Array.from({length: CORNERS + 1}, (_, index): Place => {
    const angle = facing + (2 * Math.PI * index) / CORNERS;
    const radius = waves.reduce(
      (sum, {count, height, phase}) =>
        sum + height * Math.sin(count * angle + phase),
      1,
    );
    return {x: radius * Math.cos(angle), y: radius * Math.sin(angle)};
  });
  const sides = corners
    .slice(1)
    .map(({x, y}, side) =>
      Math.hypot(x - corners[side].x, y - corners[side].y),
    );
  const scale = Math.max(1, lengthM) / sides.reduce((sum, side) => sum + side);

  let side = 0;
  let passed = 0;
  return metres => {
    while (metres / scale > passed + sides[side]) {
      passed += sides[side];
      side = (side + 1) % CORNERS;
    }
    const share = (metres / scale - passed) / sides[side];
    const [from, to] = [corners[side], corners[side + 1]];
    return {
      x: (from.x + (to.x - from.x) * share - corners[0].x) * scale,
      y: (from.y + (to.y - from.y) * share - corners[0].y) * scale,
    };
  };
};

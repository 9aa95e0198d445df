/** A position at `t` seconds since the ride's start. `t` keeps its fraction, for exact speeds. */
export type TimedFix = {
  t: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
};

/** The straight way from one fix to another. */
export type Step = {
  from: TimedFix;
  to: TimedFix;
  east: number;
  north: number;
  metres: number;
  seconds: number;
  kmh: number;
  /** The turn into it from the step before, once it has joined a line. */
  bend: number;
};

const RADIANS = Math.PI / 180;

/** On a sphere of the Earth's mean radius. */
export const METRES_PER_DEGREE = 6_371_009 * RADIANS;

/** Points are taken every 2 s. Receivers are not punctual, so anything that rounds to 2 s is due. */
export const SHORTEST_STEP_SEC = 1.5;

export const FASTEST_KMH = 70;

/** A strong canter. */
export const CANTER_KMH = 25;

/** Takes the ground as flat, which over a few kilometres is right to a millimetre a metre. */
export const stepBetween = (from: TimedFix, to: TimedFix): Step => {
  const turned = to.lon - from.lon;
  const degreesEast =
    turned > 180 ? turned - 360 : turned < -180 ? turned + 360 : turned;
  const east =
    degreesEast *
    METRES_PER_DEGREE *
    Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  const metres = Math.sqrt(east * east + north * north);
  const seconds = to.t - from.t;
  const kmh = (metres / seconds) * 3.6;
  return {from, to, east, north, metres, seconds, kmh, bend: 0};
};

/** The turn from one step into the next, in radians. Left is positive. */
export const bendBetween = (first: Step, second: Step): number =>
  Math.atan2(
    first.east * second.north - first.north * second.east,
    first.east * second.east + first.north * second.north,
  );

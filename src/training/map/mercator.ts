export type Position = {lat: number; lon: number};

/**
 * A place on the Web Mercator square: 0 to 1 from the north-west corner.
 * `x` runs past either end on a track that crosses the date line.
 */
export type Spot = {x: number; y: number};

const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;
const EDGE_LAT = 85.0511287798;

/** Of the world's repeats, it takes the one nearest to `nearX`. */
export const spotOf = ({lat, lon}: Position, nearX: number = 0.5): Spot => {
  const x = lon / 360 + 0.5;
  const sine = Math.sin(Math.max(-EDGE_LAT, Math.min(EDGE_LAT, lat)) * RADIANS);
  return {
    x: Math.abs(nearX - x) > 0.5 ? x + Math.round(nearX - x) : x,
    y: 0.5 - Math.atanh(sine) / (2 * Math.PI),
  };
};

export const positionOf = ({x, y}: Spot): Position => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS,
  lon: (x - Math.floor(x) - 0.5) * 360,
});

/** The ground length of the square's whole width, at a spot's latitude. */
export const worldMetres = ({y}: Spot): number =>
  EQUATOR_M / Math.cosh(Math.PI * (1 - 2 * y));

/** The square's width on screen, in points. */
export const worldPoints = (zoom: number): number => 256 * 2 ** zoom;

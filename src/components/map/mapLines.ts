import simplify from 'simplify-js';
import type {MapLine} from '../../device/MapCanvas';
import {colors, mapColors} from '../../theme';
import type {Box} from '../../training/map/camera';
import {worldPoints} from '../../training/map/mercator';
import type {Spot} from '../../training/map/mercator';
import {gridOver} from '../../training/map/scale';
import {strokesOf} from '../../training/map/strokes';
import type {ColorRun} from '../../training/map/strokes';
import {passesThrough} from '../../training/map/outline';
import type {Outline} from '../../training/map/outline';

/** How far a simplified line may stray, in points. */
const TOLERANCE = 0.5;
const PLAIN: ColorRun[] = [{fromT: 0, color: colors.navy}];

/** The track on a white casing, broken at pauses and simplified for one zoom. */
export const trackLines = (
  outline: Outline,
  {box, zoom}: {box: Box; zoom: number},
  runs?: readonly ColorRun[],
): MapLine[] => {
  const stretches = passesThrough(outline, box);
  const casings = stretches.map<MapLine>(spots => ({
    spots,
    color: colors.white,
    width: 8,
    cap: 'butt',
  }));
  const strokes = strokesOf(
    stretches,
    runs?.length ? runs : PLAIN,
  ).map<MapLine>(stroke => ({...stroke, width: 4, cap: 'round'}));
  const tolerance = TOLERANCE / worldPoints(zoom);
  return [...casings, ...strokes]
    .filter(line => line.spots.length > 1)
    .map(line => ({...line, spots: simplify(line.spots, tolerance)}));
};

export const gridLines = (box: Box, origin: Spot, metres: number): MapLine[] =>
  gridOver(box, origin, metres).map(spots => ({
    spots,
    color: mapColors.grid,
    width: 1,
    cap: 'butt',
  }));

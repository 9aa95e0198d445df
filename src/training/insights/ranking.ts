import type {AspectSummary} from './aspects';

const MOST_PER_SIDE = 2;

export type Ranking = {
  /** Best first. */
  strengths: AspectSummary[];
  /** Weakest first. */
  developmentPoints: AspectSummary[];
  /** On neither side, best first. */
  others: AspectSummary[];
  /** Several aspects, all with one mean. */
  even: boolean;
};

/** Among equal means, the one with more ratings is the surer. */
const sortedByMean = (
  aspects: AspectSummary[],
  direction: 1 | -1,
): AspectSummary[] =>
  [...aspects].sort(
    (a, b) => direction * (a.mean - b.mean) || b.count - a.count,
  );

/** A mean that both sides would hold stays only where it is the very best or the very weakest. */
const withoutTies = (
  side: AspectSummary[],
  opposite: AspectSummary[],
): AspectSummary[] =>
  side.filter(
    ({mean}) =>
      mean === side[0].mean || opposite.every(other => other.mean !== mean),
  );

export const rankAspects = (aspects: AspectSummary[]): Ranking => {
  const bestFirst = sortedByMean(aspects, -1);
  const even =
    aspects.length > 1 && aspects.every(({mean}) => mean === aspects[0].mean);
  const perSide = even
    ? 0
    : Math.min(MOST_PER_SIDE, Math.floor(aspects.length / 2));
  const top = bestFirst.slice(0, perSide);
  const bottom = sortedByMean(aspects, 1).slice(0, perSide);
  const strengths = withoutTies(top, bottom);
  const developmentPoints = withoutTies(bottom, top);
  const others = bestFirst.filter(
    aspect =>
      !strengths.includes(aspect) && !developmentPoints.includes(aspect),
  );
  return {strengths, developmentPoints, others, even};
};

import type {ReactElement} from 'react';
import AppText from '../../../components/AppText';
import ShareBars from '../../../components/charts/ShareBars';
import {paceColors} from '../../../theme';
import {PACES, paceTotals} from '../../../training/analysis/paces';
import type {Pace, PaceRun} from '../../../training/analysis/paces';
import {
  capitalised,
  showBriefDuration,
  showDistance,
} from '../../../training/readouts';
import {showNumber} from '../../../training/typedNumbers';
import {fromKmh, SPEED_UNIT} from '../../../training/units';
import type {Shown} from '../Shown';

const PaceShares = ({
  runs,
  horse,
  units,
}: Shown & {runs: PaceRun[]}): ReactElement => {
  const totals = paceTotals(runs);
  const paces: readonly Pace[] =
    totals.unknown.seconds > 0 ? [...PACES, 'unknown'] : PACES;
  const [walk, trot, canter] = horse.paceLimits.map(kmh =>
    showNumber(fromKmh(kmh, units), 1),
  );
  return (
    <>
      <ShareBars
        parts={paces.map(pace => ({
          label: pace === 'unknown' ? 'No GPS' : capitalised(pace),
          figure: `${showBriefDuration(totals[pace].seconds)} · ${showDistance(totals[pace].distanceM, units)}`,
          amount: totals[pace].seconds,
          color: paceColors[pace],
        }))}
      />
      <AppText variant="small">
        {`Paces are estimated from speed: walk up to ${walk}, trot to ${trot} and canter to ${canter} ${SPEED_UNIT[units]}.`}
      </AppText>
    </>
  );
};

export default PaceShares;

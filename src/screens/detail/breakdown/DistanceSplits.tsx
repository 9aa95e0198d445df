import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {distanceSplitsOf} from '../../../training/analysis/splits';
import type {Split} from '../../../training/analysis/splits';
import {showFineDistance} from '../../../training/readouts';
import type {Span} from '../../../training/ride/ridingTime';
import {METRES_PER} from '../../../training/units';
import type {ShownRide} from '../Shown';
import SplitList from './SplitList';

type Props = ShownRide & {onOpen: (span: Span) => void};

const DistanceSplits = ({samples, ...props}: Props): ReactElement => {
  const {units} = props;
  const lengthM = METRES_PER[units];
  const splits = useMemo(
    () => distanceSplitsOf(samples, lengthM),
    [samples, lengthM],
  );
  const nameOf = ({distanceM}: Split, index: number): string =>
    distanceM !== null && distanceM < lengthM
      ? `Last ${showFineDistance(distanceM, units)}`
      : `${units === 'km' ? 'Km' : 'Mile'} ${index + 1}`;
  return <SplitList {...props} splits={splits} nameOf={nameOf} />;
};

export default DistanceSplits;

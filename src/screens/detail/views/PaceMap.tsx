import {useMemo} from 'react';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ColorKey from '../../../components/charts/ColorKey';
import type {KeyEntry} from '../../../components/charts/ColorKey';
import TrackMap from '../../../components/map/TrackMap';
import {useObserved} from '../../../contexts/useObserved';
import {paceColors, space} from '../../../theme';
import {PACES} from '../../../training/analysis/paces';
import type {PaceRun} from '../../../training/analysis/paces';
import {wholeSpanOf} from '../../../training/analysis/spans';
import type {Stretch} from '../../../training/analysis/stretch';
import type {ColorRun} from '../../../training/map/strokes';
import {isPlaced} from '../../../training/map/trail';
import {capitalised} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import type {Samples} from '../../../training/samples';
import type {Cursor} from './Cursor';

type Props = {
  samples: Samples;
  runs: PaceRun[];
  stretch: Stretch | null;
  cursor: Cursor;
  units: Units;
};

type MarkedProps = ComponentProps<typeof TrackMap> & {
  cursor: Cursor;
  startT: number;
};

const MarkedMap = ({cursor, startT, ...map}: MarkedProps): ReactElement => {
  const moment = useObserved(cursor);
  return <TrackMap {...map} cursorT={moment && moment.t - startT} />;
};

/** The colours of a part's track, on its own clock, and the key to them. */
const paintOf = (
  {span, startT}: Stretch,
  runs: PaceRun[],
): {colors: ColorRun[]; paces: KeyEntry[]} => {
  const inside = runs.filter(
    run => run.toT > span.fromT && run.fromT < span.toT,
  );
  return {
    colors: inside.map(({fromT, pace}) => ({
      fromT: fromT - startT,
      color: paceColors[pace],
    })),
    paces: PACES.filter(pace => inside.some(run => run.pace === pace)).map(
      pace => ({label: capitalised(pace), color: paceColors[pace]}),
    ),
  };
};

/** On a lower window the map shrinks, so that its marker and the chart show together. */
const TALL_WINDOW = 720;

/** The track in the colours of its paces: of the stretch if that has one, or else of the ride. */
const PaceMap = ({samples, runs, stretch, cursor, units}: Props): ReactNode => {
  const low = useWindowDimensions().height < TALL_WINDOW;
  const drawn = useMemo(() => {
    const whole = {samples, span: wholeSpanOf(samples), startT: 0};
    const part = [stretch, whole].find(each =>
      each?.samples.track.some(isPlaced),
    );
    return part && {...part, ...paintOf(part, runs)};
  }, [samples, stretch, runs]);

  return (
    drawn && (
      <View style={styles.map}>
        <MarkedMap
          track={drawn.samples.track}
          pauses={drawn.samples.pauses}
          runs={drawn.colors}
          cursor={cursor}
          startT={drawn.startT}
          units={units}
          style={low && styles.low}
        />
        <ColorKey entries={drawn.paces} />
      </View>
    )
  );
};

const styles = StyleSheet.create({map: {gap: space.s}, low: {height: 180}});

export default PaceMap;

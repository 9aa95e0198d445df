import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ColorKey from '../../../components/charts/ColorKey';
import TrackMap from '../../../components/map/TrackMap';
import {paceColors, space} from '../../../theme';
import {PACES} from '../../../training/analysis/paces';
import type {PaceRun} from '../../../training/analysis/paces';
import {isPlaced} from '../../../training/map/trail';
import {capitalised} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import type {Samples} from '../../../training/samples';
import type {Stretch} from '../../../training/analysis/stretch';

type Props = {
  samples: Samples;
  runs: PaceRun[];
  stretch: Stretch | null;
  cursorT: number | null;
  units: Units;
};

/** Leaves room for the chart under it, so that the marker shows while the cursor moves. */
const SHARE_OF_WINDOW = 0.3;
const MIN_HEIGHT = 180;

/** The track in the colours of its paces: of the stretch if that has one, or else of the ride. */
const PaceMap = ({
  samples,
  runs,
  stretch,
  cursorT,
  units,
}: Props): ReactNode => {
  const height = Math.max(
    MIN_HEIGHT,
    Math.round(useWindowDimensions().height * SHARE_OF_WINDOW),
  );
  const drawn = useMemo(() => {
    const part = [stretch, {samples, startT: 0}].find(each =>
      each?.samples.track.some(isPlaced),
    );
    return (
      part && {
        ...part,
        colors: runs.map(({fromT, pace}) => ({
          fromT: fromT - part.startT,
          color: paceColors[pace],
        })),
        paces: PACES.filter(pace => runs.some(run => run.pace === pace)).map(
          pace => ({label: capitalised(pace), color: paceColors[pace]}),
        ),
      }
    );
  }, [samples, stretch, runs]);

  return (
    drawn && (
      <View style={styles.map}>
        <TrackMap
          track={drawn.samples.track}
          pauses={drawn.samples.pauses}
          runs={drawn.colors}
          cursorT={cursorT === null ? null : cursorT - drawn.startT}
          units={units}
          style={{height}}
        />
        <ColorKey entries={drawn.paces} />
      </View>
    )
  );
};

const styles = StyleSheet.create({map: {gap: space.s}});

export default PaceMap;

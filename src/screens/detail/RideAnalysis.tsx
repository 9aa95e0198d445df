import {useMemo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {paceRunsOf} from '../../training/analysis/paces';
import {stretchOf} from '../../training/analysis/stretch';
import type {Span} from '../../training/ride/ridingTime';
import Breakdown from './breakdown/Breakdown';
import type {ShownRide} from './Shown';
import RideViews from './views/RideViews';

type Props = ShownRide & {scrollTo: (y: number) => void};

const RideAnalysis = ({scrollTo, ...ride}: Props): ReactElement => {
  const {samples, session, horse, units} = ride;
  const viewsTop = useRef(0);
  const [zoom, setZoom] = useState<Span | null>(null);
  const stretch = useMemo(
    () => zoom && stretchOf(samples, zoom),
    [samples, zoom],
  );
  const [walk, trot, canter] = horse.paceLimits;
  const runs = useMemo(
    () => paceRunsOf(samples, [walk, trot, canter]),
    [samples, walk, trot, canter],
  );

  const showOnChart = (span: Span): void => {
    setZoom(span);
    scrollTo(viewsTop.current - space.xs);
  };

  return (
    <>
      <View
        style={styles.views}
        onLayout={({nativeEvent}) => {
          viewsTop.current = nativeEvent.layout.y;
        }}>
        <RideViews
          {...{samples, runs, stretch, units}}
          discipline={session.discipline}
          onZoom={setZoom}
        />
      </View>
      <Breakdown {...ride} runs={runs} onOpen={showOnChart} />
    </>
  );
};

const styles = StyleSheet.create({views: {gap: space.m}});

export default RideAnalysis;

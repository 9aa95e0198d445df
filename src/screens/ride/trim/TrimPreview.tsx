import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import RideChart from '../../../components/charts/RideChart';
import TrackMap from '../../../components/map/TrackMap';
import {useStable} from '../../../contexts/StableContext';
import {colors} from '../../../theme';
import {figuresOf} from '../../../training/ride/figuresOf';
import type {Span} from '../../../training/ride/ridingTime';
import {trimmed} from '../../../training/ride/trim';
import type {Samples} from '../../../training/samples';
import RideSummary from '../RideSummary';

type Props = {samples: Samples; span: Span};

/** The figures of the part that is kept, and that part within the whole ride. */
const TrimPreview = ({samples, span}: Props): ReactElement => {
  const {units} = useStable().profile;
  const {track, heart, pauses} = samples;
  const runs = [
    {fromT: 0, color: colors.bar},
    {fromT: span.fromT, color: colors.navy},
    {fromT: span.toT, color: colors.bar},
  ];
  return (
    <>
      <Card tinted>
        <RideSummary
          figures={figuresOf(trimmed(samples, span))}
          units={units}
        />
        {(track.length > 1 || heart.length > 1) && (
          <RideChart samples={samples} units={units} marked={span} />
        )}
      </Card>
      <TrackMap {...{track, pauses, units, runs}} style={styles.map} />
    </>
  );
};

const styles = StyleSheet.create({map: {height: 220}});

export default memo(TrimPreview);

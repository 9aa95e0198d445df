import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Card from '../../../components/Card';
import type {Live} from '../../../tasks/recorder/OpenRide';
import {colors, space} from '../../../theme';
import {showStopwatch} from '../../../training/readouts';
import type {Units} from '../../../training/records/profile';
import {fromKmh, fromMetres, SPEED_UNIT} from '../../../training/units';
import LiveFigure from './LiveFigure';
import {saddleSizes} from './saddleSizes';

type Props = {
  live: Live;
  units: Units;
  indoor: boolean;
  /** Adds the pulse and speed of this moment to the totals. */
  moving: boolean;
  /** With no map and no pulse, the stopwatch fills the screen. */
  alone: boolean;
  pulseUnit: string;
};

/** The figures shrink once the stopwatch shows hours, to stay clear of the card's edges. */
const WITH_HOURS = 0.9;

const LiveFigures = ({
  live,
  units,
  indoor,
  moving,
  alone,
  pulseUnit,
}: Props): ReactElement => {
  const distance = fromMetres(live.distanceM, units);
  const time = showStopwatch(live.durationSec);
  const wide = Math.max(1, time.length / 5.4);
  const fontSize =
    saddleSizes(useWindowDimensions()).figure *
    (alone ? 1.5 : 1) *
    (wide > 1 ? WITH_HOURS : 1);
  return (
    <Card style={[styles.card, alone && styles.alone]}>
      <View style={styles.line}>
        <LiveFigure label="Time" value={time} {...{fontSize, flex: wide}} />
        {!indoor && (
          <LiveFigure
            label="Distance"
            value={distance.toFixed(distance < 99.99 ? 2 : 1)}
            unit={units}
            {...{fontSize, flex: 1}}
          />
        )}
      </View>
      {moving && (
        <View style={styles.line}>
          <LiveFigure
            label="Heart rate"
            value={live.bpm}
            unit={pulseUnit}
            color={live.overCeiling ? colors.red : colors.navy}
            {...{fontSize, flex: wide}}
          />
          <LiveFigure
            label="Speed"
            value={
              live.speedKmh === null
                ? null
                : fromKmh(live.speedKmh, units).toFixed(1)
            }
            unit={SPEED_UNIT[units]}
            {...{fontSize, flex: 1}}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.m,
  },
  alone: {flexGrow: 1, justifyContent: 'center'},
  line: {flexDirection: 'row'},
});

export default LiveFigures;

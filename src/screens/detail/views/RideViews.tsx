import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import RideChart from '../../../components/charts/RideChart';
import {observed} from '../../../tasks/Observed';
import {momentAt} from '../../../training/analysis/moment';
import type {Moment} from '../../../training/analysis/moment';
import type {PaceRun} from '../../../training/analysis/paces';
import {wholeSpanOf} from '../../../training/analysis/spans';
import {secondIn, spanBetween} from '../../../training/analysis/stretch';
import type {Stretch} from '../../../training/analysis/stretch';
import type {Discipline} from '../../../training/disciplines';
import type {Units} from '../../../training/records/profile';
import type {Span} from '../../../training/ride/ridingTime';
import type {Samples} from '../../../training/samples';
import CursorMark from './CursorMark';
import CursorReadout from './CursorReadout';
import PaceMap from './PaceMap';
import StretchPanel from './StretchPanel';
import StretchPicker from './StretchPicker';

type Props = {
  samples: Samples;
  runs: PaceRun[];
  stretch: Stretch | null;
  discipline: Discipline;
  units: Units;
  onZoom: (span: Span | null) => void;
};

/** The map and the chart, which share a cursor and a stretch. */
const RideViews = (props: Props): ReactElement => {
  const {samples, stretch, discipline, units, onZoom} = props;
  const [cursor] = useState(() => observed<Moment | null>(null));
  const [marked, setMarked] = useState<Span | null>(null);
  const view = stretch?.span ?? wholeSpanOf(samples);

  useEffect(() => {
    cursor.set(null);
    setMarked(null);
  }, [cursor, stretch]);

  const point = (t: number): void => cursor.set(momentAt(samples, t));
  const beginMarking = (): void => {
    cursor.set(null);
    setMarked(spanBetween(secondIn(view, 0.25), secondIn(view, 0.75), view));
  };

  return (
    <>
      <PaceMap {...props} cursor={cursor} />
      <Card tinted style={styles.card}>
        <CursorReadout
          {...{cursor, samples, units}}
          hint={
            marked
              ? 'Drag across the chart to select'
              : 'Touch the chart to read a moment'
          }
        />
        <RideChart
          samples={samples}
          units={units}
          zoom={stretch?.span}
          renderOverlay={scales => (
            <CursorMark cursor={cursor} scales={scales} />
          )}
          marked={marked}
          onTouch={marked ? undefined : point}
          onDrag={(fromT, toT) =>
            marked ? setMarked(spanBetween(fromT, toT, view)) : point(toT)
          }
        />
        {marked ? (
          <StretchPicker
            view={view}
            span={marked}
            onChange={setMarked}
            onCancel={() => setMarked(null)}
            onZoom={() => onZoom(marked)}
          />
        ) : (
          <StretchPanel
            {...{stretch, discipline, units}}
            onSelect={beginMarking}
            onClear={() => onZoom(null)}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({card: {padding: 10}});

export default RideViews;

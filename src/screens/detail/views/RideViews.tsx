import {useCallback, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import RideChart from '../../../components/charts/RideChart';
import {momentAt} from '../../../training/analysis/moment';
import type {PaceRun} from '../../../training/analysis/paces';
import {wholeSpanOf} from '../../../training/analysis/spans';
import {secondIn, spanBetween} from '../../../training/analysis/stretch';
import type {Stretch} from '../../../training/analysis/stretch';
import type {Discipline} from '../../../training/disciplines';
import type {Units} from '../../../training/records/profile';
import type {Span} from '../../../training/ride/ridingTime';
import type {Samples} from '../../../training/samples';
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

/** The map and the chart, which share a cursor. Its state stays here so that moving it renders little. */
const RideViews = (props: Props): ReactElement => {
  const {samples, stretch, discipline, units, onZoom} = props;
  const [cursorT, setCursorT] = useState<number | null>(null);
  const [marked, setMarked] = useState<Span | null>(null);
  const [markedIn, setMarkedIn] = useState(stretch);
  if (markedIn !== stretch) {
    setMarkedIn(stretch);
    setMarked(null);
    setCursorT(null);
  }

  const moment = cursorT === null ? null : momentAt(samples, cursorT);
  const view = useMemo(
    () => stretch?.span ?? wholeSpanOf(samples),
    [samples, stretch],
  );
  const beginMarking = useCallback((): void => {
    setCursorT(null);
    setMarked(spanBetween(secondIn(view, 0.25), secondIn(view, 0.75), view));
  }, [view]);
  const showWhole = useCallback(() => onZoom(null), [onZoom]);

  return (
    <>
      <PaceMap {...props} cursorT={cursorT} />
      <Card tinted style={styles.card}>
        <CursorReadout
          moment={moment}
          units={units}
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
          cursor={moment}
          marked={marked}
          onTouch={marked ? undefined : setCursorT}
          onDrag={(fromT, toT) =>
            marked ? setMarked(spanBetween(fromT, toT, view)) : setCursorT(toT)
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
            onClear={showWhole}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({card: {padding: 10}});

export default RideViews;

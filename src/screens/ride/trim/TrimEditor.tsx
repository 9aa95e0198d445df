import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import type {Navigation} from '../../../routes';
import {startTimeOf} from '../../../training/days';
import type {SessionStart} from '../../../training/days';
import {showStopwatch} from '../../../training/readouts';
import {MIN_DURATION_SEC} from '../../../training/records/session';
import {ridingSeconds} from '../../../training/ride/ridingTime';
import type {Span} from '../../../training/ride/ridingTime';
import {cutOfSpan, movingSpan, spanOfCut} from '../../../training/ride/trim';
import type {Cut} from '../../../training/ride/trim';
import type {Samples} from '../../../training/samples';
import {useLeaveGuard} from '../../frame/useLeaveGuard';
import CutField from './CutField';
import TrimPreview from './TrimPreview';

export const TRIM_TITLE = 'Trim ride';

type Props = {
  samples: Samples;
  start: Omit<SessionStart, 'day'>;
  kept: Span | null;
  /** Tells whether the trim was made. */
  onTrim: (span: Span) => boolean | Promise<boolean>;
};

const lengthOf = ({fromSec, toSec}: Cut): number => toSec - fromSec;

const TrimEditor = ({samples, start, kept, onTrim}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const wholeSec = ridingSeconds(samples);
  const first = kept ? cutOfSpan(samples, kept) : {fromSec: 0, toSec: wholeSec};
  const [cut, setCut] = useState(first);
  const {fromSec, toSec} = cut;
  const edited = fromSec !== first.fromSec || toSec !== first.toSec;
  const release = useLeaveGuard(edited);
  const span = useMemo(() => spanOfCut(samples, cut), [samples, cut]);
  const moving = useMemo(() => {
    const found = movingSpan(samples);
    return found && cutOfSpan(samples, found);
  }, [samples]);

  const showEnd = (t: number, cutSec: number): string =>
    startTimeOf({...start, startAt: start.startAt + t * 1000}) +
    (cutSec > 0 ? ` · ${showStopwatch(cutSec)} cut` : '');
  const moveStart = (sec: number): void =>
    setCut({
      toSec,
      fromSec: Math.max(0, Math.min(sec, toSec - MIN_DURATION_SEC)),
    });
  const moveEnd = (sec: number): void =>
    setCut({
      fromSec,
      toSec: Math.min(wholeSec, Math.max(sec, fromSec + MIN_DURATION_SEC)),
    });

  const trim = async (): Promise<void> => {
    if (await onTrim(span)) {
      release();
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={TRIM_TITLE}
      onBack={navigation.goBack}
      footer={
        <Button label="Keep this part" disabled={!edited} onPress={trim} />
      }>
      <Card>
        <CutField
          label="Start"
          value={fromSec}
          max={wholeSec}
          valueText={showEnd(span.fromT, fromSec)}
          onChange={moveStart}
        />
        <CutField
          label="End"
          value={toSec}
          max={wholeSec}
          valueText={showEnd(span.toT, wholeSec - toSec)}
          onChange={moveEnd}
        />
        {moving &&
          lengthOf(moving) >= MIN_DURATION_SEC &&
          wholeSec - lengthOf(moving) >= MIN_DURATION_SEC && (
            <Button
              label="Cut the standing at both ends"
              look="link"
              onPress={() => setCut(moving)}
            />
          )}
      </Card>
      <TrimPreview samples={samples} span={useDeferredValue(span)} />
    </Screen>
  );
};

export default TrimEditor;

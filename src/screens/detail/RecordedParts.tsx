import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import {useSamples} from '../../contexts/useSamples';
import RecoveryCard from './RecoveryCard';
import RideAnalysis from './RideAnalysis';
import type {Shown} from './Shown';

type Props = Shown & {scrollTo: (y: number) => void};

/** All that a session's samples give, or why they are not here. */
const RecordedParts = (props: Props): ReactElement => {
  const {session, horse} = props;
  const found = useSamples(session);
  const samples = found.state === 'ready' ? found.samples : null;
  return (
    <>
      {found.state === 'loading' && (
        <Card tinted style={styles.waiting}>
          <Loading message="Loading the recording" />
        </Card>
      )}
      {found.state === 'missing' && (
        <Card tinted>
          <EmptyState
            icon="cloud-download-outline"
            title="The recording is not on this phone"
            hint={found.message}>
            <Button label="Try again" look="outlined" onPress={found.retry} />
          </EmptyState>
        </Card>
      )}
      {samples && (samples.track.length > 1 || samples.heart.length > 0) && (
        <RideAnalysis
          key={session.samplesRevision}
          {...props}
          samples={samples}
        />
      )}
      <RecoveryCard {...{session, samples}} targetHr={horse.targetHr} />
    </>
  );
};

const styles = StyleSheet.create({waiting: {minHeight: 360}});

export default RecordedParts;

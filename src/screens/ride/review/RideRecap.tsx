import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import Banner from '../../../components/feedback/Banner';
import TrackMap from '../../../components/map/TrackMap';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import {MAX_DURATION_SEC} from '../../../training/records/session';
import type {Measured} from '../../../training/ride/rideSession';
import RideSummary from '../RideSummary';
import TrimButton from '../TrimButton';

/** What was recorded, with the two ways to mend it. */
const RideRecap = ({session, samples}: Measured): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {units} = useStable().profile;
  return (
    <>
      {session.durationSec > MAX_DURATION_SEC && (
        <Banner
          icon="content-cut"
          message="This ride is over 24 h. Trim it to save it."
        />
      )}
      <TrackMap
        track={samples.track}
        pauses={samples.pauses}
        units={units}
        style={styles.map}
      />
      <Card>
        <RideSummary figures={session} units={units} />
      </Card>
      <Columns>
        <Button
          label="Resume"
          icon="play"
          look="outlined"
          onPress={() => navigation.replace('RecordRide', {resume: true})}
        />
        <TrimButton sessionId={session.id} />
      </Columns>
    </>
  );
};

const styles = StyleSheet.create({map: {height: 180}});

export default RideRecap;

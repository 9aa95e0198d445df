import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import Banner from '../../../components/feedback/Banner';
import PickerField from '../../../components/form/PickerField';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {useObserved} from '../../../contexts/useObserved';
import type {Navigation} from '../../../routes';
import {getLastRecordedDiscipline} from '../../../store/reports/precedent';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import type {Horse} from '../../../training/records/horse';
import type {Session} from '../../../training/records/session';
import {rideSession} from '../../../training/ride/rideSession';
import {usePlanOffer} from '../../schedule/usePlanOffer';
import SessionForm from '../../session/SessionForm';
import StorageBanner from '../StorageBanner';
import DiscardRide from './DiscardRide';
import RideRecap from './RideRecap';

export const REVIEW_TITLE = 'Review ride';

/** `horses` are those that the ride may be saved for. */
type Props = {ride: OpenRide; horses: Horse[]};

const ReviewForm = ({ride, horses}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const offerPlan = usePlanOffer();
  const state = useObserved(ride.state);
  const [pickedId, pick] = useState(ride.horseId);
  const horse = horses.find(({id}) => id === pickedId) ?? horses[0];
  const {id: horseId, ownerId} = horse;
  const discipline =
    useLiveQuery(getLastRecordedDiscipline, horseId) ?? horse.mainDiscipline;

  const measured = useMemo(
    () => rideSession(state, ride.samples(), {horseId, ownerId, discipline}),
    [ride, state, horseId, ownerId, discipline],
  );

  const showSaved = (session: Session): void => {
    navigation.replace('SessionDetail', {sessionId: session.id});
    offerPlan(session);
  };

  const above = (
    <>
      <StorageBanner ride={ride} />
      {!horses.some(({id}) => id === ride.horseId) && (
        <Banner
          message={`This ride's horse was deleted. It will be saved for ${horse.name}.`}
        />
      )}
      <RideRecap {...measured} />
      {horses.length > 1 && (
        <PickerField
          label="Horse"
          options={horses.map(({id, name}) => ({value: id, label: name}))}
          value={horseId}
          onChange={pick}
        />
      )}
    </>
  );

  const below = (release: () => void): ReactElement => (
    <DiscardRide
      ride={ride}
      onDiscarded={() => {
        release();
        navigation.goBack();
      }}
    />
  );

  return (
    <SessionForm
      title={REVIEW_TITLE}
      horseName={horse.name}
      session={measured.session}
      measured
      onSave={session => ride.save(session, measured.samples)}
      onSaved={showSaved}
      above={above}
      below={below}
    />
  );
};

export default ReviewForm;

import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useObserved} from '../../../contexts/useObserved';
import type {Navigation} from '../../../routes';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import type {Discipline} from '../../../training/disciplines';
import type {Horse} from '../../../training/records/horse';
import type {Session} from '../../../training/records/session';
import {rideSession} from '../../../training/ride/rideSession';
import {usePlanOffer} from '../../schedule/usePlanOffer';
import SessionForm from '../../session/SessionForm';
import StorageBanner from '../StorageBanner';
import DiscardRide from './DiscardRide';
import RideRecap from './RideRecap';

export const REVIEW_TITLE = 'Review ride';

/** What the rider says of a ride stays with it. Its times and distance change if it is resumed. */
const DRAFTED = ['discipline', 'kind', 'effort', 'ratings', 'notes'] as const;

type Props = {
  ride: OpenRide;
  horse: Horse;
  horseField: ReactElement;
  usualDiscipline: Discipline;
};

const ReviewForm = ({
  ride,
  horse,
  horseField,
  usualDiscipline,
}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const offerPlan = usePlanOffer();
  const state = useObserved(ride.state);
  const {id: horseId, ownerId} = horse;
  // It does not follow a change of horse, which would drop ratings unasked.
  const [discipline] = useState(usualDiscipline);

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
      {horseField}
      <RideRecap {...measured} />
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
      drafted={DRAFTED}
      onSave={session => ride.save(session, measured.samples)}
      onSaved={showSaved}
      above={above}
      below={below}
    />
  );
};

export default ReviewForm;

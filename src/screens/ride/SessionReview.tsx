import {useState, type ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useRide} from '../../contexts/RideContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getLastRecordedDiscipline} from '../../store/reports/precedent';
import {useHorsePick} from '../session/useHorsePick';
import DiscardRide from './review/DiscardRide';
import ReviewForm, {REVIEW_TITLE} from './review/ReviewForm';

const SessionReview = ({
  navigation,
}: ScreenProps<'SessionReview'>): ReactElement => {
  // Held on to, so that the form stays in view between Save and the next screen.
  const [ride] = useState(useRide());
  const {horse, field} = useHorsePick(ride?.horseId);
  const last = useLiveQuery(getLastRecordedDiscipline, horse?.id ?? '');

  if (ride && horse) {
    return last === undefined ? (
      <Loading />
    ) : (
      <ReviewForm
        ride={ride}
        horse={horse}
        horseField={field}
        usualDiscipline={last ?? horse.mainDiscipline}
      />
    );
  }
  return (
    <Screen title={REVIEW_TITLE} onBack={navigation.goBack}>
      {ride ? (
        <EmptyState
          icon="horse-variant"
          title="This ride needs a horse"
          hint="Its horse was deleted. The ride is kept until you add another.">
          <Button
            label="Add horse"
            onPress={() => navigation.navigate('HorseForm')}
          />
          <DiscardRide ride={ride} onDiscarded={navigation.goBack} />
        </EmptyState>
      ) : (
        <EmptyState icon="check-circle-outline" title="No ride to review" />
      )}
    </Screen>
  );
};

export default SessionReview;

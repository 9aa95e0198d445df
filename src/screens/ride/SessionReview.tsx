import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/Screen';
import {useRide} from '../../contexts/RideContext';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import DiscardRide from './review/DiscardRide';
import ReviewForm, {REVIEW_TITLE} from './review/ReviewForm';

const SessionReview = ({
  navigation,
}: ScreenProps<'SessionReview'>): ReactElement => {
  // Held on to, so that the form stays in view between Save and the next screen.
  const [ride] = useState(useRide());
  // A horse that has turned read-only since Start still takes its ride.
  const horses = useStable().horses.filter(
    ({id, access}) => access === 'write' || id === ride?.horseId,
  );

  if (ride && horses.length > 0) {
    return <ReviewForm ride={ride} horses={horses} />;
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

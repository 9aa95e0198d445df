import {memo, useState} from 'react';
import type {ReactElement} from 'react';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import type {RidePhase} from '../../../training/ride/ride';
import ControlRow from './ControlRow';
import FinishDialog from './FinishDialog';
import RoundControl from './RoundControl';

type Props = {ride: OpenRide; phase: RidePhase};

const RideControls = ({ride, phase}: Props): ReactElement => {
  const [asking, setAsking] = useState(false);
  const middle =
    phase === 'riding' ? (
      <RoundControl
        label="Pause"
        icon="pause"
        tone="navy"
        main
        onPress={ride.pause}
      />
    ) : (
      <RoundControl
        label="Resume"
        icon="play"
        tone={phase === 'paused' ? 'green' : undefined}
        main
        onPress={ride.resume}
      />
    );
  const right =
    phase === 'recovery' ? (
      <RoundControl
        label="Skip recovery"
        icon="skip-next"
        tone="navy"
        onPress={ride.skipRecovery}
      />
    ) : (
      <RoundControl
        label="Finish"
        icon="stop"
        tone="red"
        onPress={phase === 'review' ? ride.finish : () => setAsking(true)}
      />
    );
  return (
    <>
      <ControlRow horseId={ride.horseId} middle={middle} right={right} />
      {asking && <FinishDialog ride={ride} onClose={() => setAsking(false)} />}
    </>
  );
};

export default memo(RideControls);

import {useState} from 'react';
import type {ReactElement} from 'react';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import TrimEditor from './TrimEditor';

/** Trimming in Review. Nothing is cut until the ride is saved, so it can be undone here. */
const TrimUnsaved = ({ride}: {ride: OpenRide}): ReactElement => {
  const [samples] = useState(ride.samples);
  const [state] = useState(ride.state.get);
  return (
    <TrimEditor
      samples={samples}
      start={state}
      kept={state.trim}
      onTrim={span => {
        ride.trim(span);
        return true;
      }}
    />
  );
};

export default TrimUnsaved;

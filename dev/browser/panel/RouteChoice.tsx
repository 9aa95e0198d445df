import {useState} from 'react';
import type {ReactElement} from 'react';
import {plainMessage} from '../../../src/training/PlainError';
import {readRecording} from '../../routes/readRecording';
import {ROUTES} from '../../routes/routes';
import type {Conditions} from '../../standIns/conditions';
import type {Controls} from '../../standIns/standIns';
import Choice from './Choice';

type Route = Conditions['route'];
type Props = {route: Route; set: Controls['set']};

const NAMED = Object.fromEntries(
  Object.entries(ROUTES).map(([name, {label}]) => [name, label]),
);

const wordsFor = (error: unknown): string =>
  error instanceof DOMException && error.name === 'QuotaExceededError'
    ? 'This ride is too long for the panel, which keeps about 40,000 points.'
    : plainMessage(error);

const RouteChoice = ({route, set}: Props): ReactElement => {
  const [failure, setFailure] = useState('');

  const load = async (file: File): Promise<void> => {
    setFailure('');
    const recording = await readRecording(
      new Uint8Array(await file.arrayBuffer()),
    );
    const hasPulse = recording.segments.flat().some(({bpm}) => bpm);
    set({route: recording, pulse: hasPulse ? 'route' : 'steady'});
  };

  const named = typeof route === 'string';
  return (
    <>
      <Choice<string>
        label="Route"
        options={named ? NAMED : {...NAMED, file: 'The loaded file'}}
        value={named ? route : 'file'}
        onChange={name => set({route: name as Route})}
      />
      <label>
        Load a GPX file
        <input
          type="file"
          onClick={({currentTarget}) => (currentTarget.value = '')}
          onChange={({target}) => {
            const file = target.files?.[0];
            if (file) {
              load(file).catch(error => setFailure(wordsFor(error)));
            }
          }}
        />
      </label>
      {failure && <p role="alert">{failure}</p>}
    </>
  );
};

export default RouteChoice;

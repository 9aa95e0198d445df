import type {ReactElement} from 'react';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getSession, saveSession} from '../../store/sessions';
import NotEditable from '../frame/NotEditable';
import SessionForm from './SessionForm';

const TITLE = 'Edit session';

const EditSession = ({
  navigation,
  route,
}: ScreenProps<'EditSession'>): ReactElement => {
  const store = useStore();
  const {horses} = useStable();
  const session = useLiveQuery(getSession, route.params.sessionId);

  return session ? (
    <SessionForm
      title={TITLE}
      horseName={horses.find(({id}) => id === session.horseId)?.name}
      session={session}
      measured={session.samplesRevision !== null}
      onSave={edited => store.write(db => saveSession(db, edited))}
      onSaved={() => navigation.goBack()}
    />
  ) : (
    <NotEditable title={TITLE} noun="session" record={session} />
  );
};

export default EditSession;

import type {ReactElement} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useLiveQuery} from '../../contexts/useLiveQuery';
import type {ScreenProps} from '../../routes';
import {getSession, saveSession} from '../../store/sessions';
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
    <Screen title={TITLE} onBack={navigation.goBack}>
      {session === null ? (
        <EmptyState
          icon="delete-outline"
          title="This session has been deleted"
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default EditSession;

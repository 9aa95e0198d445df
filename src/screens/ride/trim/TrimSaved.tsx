import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import Banner from '../../../components/feedback/Banner';
import Loading from '../../../components/feedback/Loading';
import Screen from '../../../components/Screen';
import {useConfirm} from '../../../contexts/DialogContext';
import {useStore} from '../../../contexts/StoreContext';
import {useLiveQuery} from '../../../contexts/useLiveQuery';
import {useSamples} from '../../../contexts/useSamples';
import {packSamples} from '../../../formats/packedSamples';
import {getSession, saveSession} from '../../../store/sessions';
import type {Session} from '../../../training/records/session';
import {trimmedSession} from '../../../training/ride/rideSession';
import type {Span} from '../../../training/ride/ridingTime';
import NotEditable from '../../frame/NotEditable';
import TrimEditor, {TRIM_TITLE} from './TrimEditor';

const Notice = ({children}: PropsWithChildren): ReactElement => (
  <Screen title={TRIM_TITLE} onBack={useNavigation().goBack}>
    {children}
  </Screen>
);

const TrimStored = ({session}: {session: Session}): ReactElement => {
  const store = useStore();
  const confirm = useConfirm();
  const loaded = useSamples(session);
  if (loaded.state !== 'ready') {
    return (
      <Notice>
        {loaded.state === 'missing' ? (
          <Banner
            message={loaded.message}
            action={{label: 'Try again', onPress: loaded.retry}}
          />
        ) : (
          <Loading />
        )}
      </Notice>
    );
  }

  const trim = async (span: Span): Promise<boolean> => {
    const agreed = await confirm({
      title: 'Trim this ride?',
      message: 'What you cut is deleted for good, and all figures follow.',
      yes: 'Trim',
      destructive: true,
    });
    if (agreed) {
      const kept = trimmedSession(session, loaded.samples, span);
      await store.write(db =>
        saveSession(db, kept.session, packSamples(kept.samples)),
      );
    }
    return agreed;
  };
  return (
    <TrimEditor
      key={session.samplesRevision}
      samples={loaded.samples}
      start={session}
      kept={null}
      onTrim={trim}
    />
  );
};

const TrimSaved = ({sessionId}: {sessionId: string}): ReactElement => {
  const session = useLiveQuery(getSession, sessionId);
  return session ? (
    <TrimStored session={session} />
  ) : (
    <NotEditable title={TRIM_TITLE} noun="session" record={session} />
  );
};

export default TrimSaved;

import type {ReactElement, ReactNode} from 'react';
import BoundTextField from '../../components/form/BoundTextField';
import {useEntryForm} from '../../components/form/useEntryForm';
import {useStable} from '../../contexts/StableContext';
import {
  sessionEntryOf,
  sessionEntrySchema,
} from '../../training/entries/sessionEntry';
import type {SessionEntry} from '../../training/entries/sessionEntry';
import type {Session} from '../../training/records/session';
import FormScreen from '../frame/FormScreen';
import {useDraft} from '../frame/useDraft';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import TimingFields from './TimingFields';
import WorkFields from './WorkFields';

type Props = {
  title: string;
  horseName?: string;
  /** When it changes, as by a trim, the fields not yet edited follow. */
  session: Session;
  /** Whether its duration comes from samples. */
  measured?: boolean;
  /** The fields that are kept on the phone until the session is saved or released. */
  drafted?: readonly (keyof SessionEntry)[];
  onSave: (session: Session) => Promise<unknown>;
  /** Leaves the screen after a save. */
  onSaved: (session: Session) => unknown;
  above?: ReactNode;
  /** More buttons. After `release`, leaving the edited form asks no question. */
  below?: (release: () => void) => ReactNode;
};

/** The form of Manual Log, Session Review and Edit Session. */
const SessionForm = ({
  title,
  horseName,
  session,
  measured = false,
  drafted,
  onSave,
  onSaved,
  above,
  below,
}: Props): ReactElement => {
  const {units} = useStable().profile;
  const form = useEntryForm(
    sessionEntryOf(session, units),
    sessionEntrySchema(session, units, Date.now),
  );
  const forget = useDraft(session.id, form, drafted);
  const letLeave = useLeaveGuard(
    Object.keys(form.formState.dirtyFields).some(
      edited => !drafted?.some(name => name === edited),
    ),
  );
  const release = (): void => {
    forget();
    letLeave();
  };

  const save = async (checked: Session): Promise<void> => {
    await onSave(checked);
    release();
    await onSaved(checked);
  };

  return (
    <FormScreen title={title} subtitle={horseName} form={form} onSave={save}>
      {above}
      <TimingFields control={form.control} units={units} measured={measured} />
      <WorkFields control={form.control} />
      <BoundTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      {below?.(release)}
    </FormScreen>
  );
};

export default SessionForm;

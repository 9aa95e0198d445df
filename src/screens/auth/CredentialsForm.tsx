import {useState} from 'react';
import type {ReactElement} from 'react';
import type {ZodType} from 'zod';
import {SlowServerError} from '../../cloud/failures';
import Button from '../../components/Button';
import Banner from '../../components/feedback/Banner';
import BoundTextField from '../../components/form/BoundTextField';
import CheckField from '../../components/form/CheckField';
import {useEntryForm} from '../../components/form/useEntryForm';
import {usePress} from '../../components/usePress';
import type {Tone} from '../../theme';
import {MIN_PASSWORD_LENGTH} from '../../training/entries/credentials';
import type {Credentials} from '../../training/entries/credentials';
import {plainMessage} from '../../training/PlainError';

type Props = {
  schema: ZodType<Credentials, Credentials>;
  /** The account's email, when only its password is wanted. */
  email?: string;
  /** Which password it asks for, if any. */
  asks?: 'current-password' | 'new-password';
  action: string;
  tone?: Tone;
  onSend: (credentials: Credentials) => Promise<void>;
};

const CredentialsForm = ({
  schema,
  email = '',
  asks,
  action,
  tone,
  onSend,
}: Props): ReactElement => {
  const form = useEntryForm({email, password: ''}, schema);
  const [failure, setFailure] = useState<unknown>(null);
  const [revealed, setRevealed] = useState(false);
  const {press: send, busy} = usePress(
    form.handleSubmit(credentials => {
      setFailure(null);
      return onSend(credentials).catch(setFailure);
    }),
  );

  return (
    <>
      {!email && (
        <BoundTextField
          control={form.control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={asks ? 'next' : 'send'}
          onSubmitEditing={asks ? () => form.setFocus('password') : send}
        />
      )}
      {asks && (
        <>
          <BoundTextField
            control={form.control}
            name="password"
            label="Password"
            hint={
              asks === 'new-password'
                ? `At least ${MIN_PASSWORD_LENGTH} characters.`
                : undefined
            }
            secureTextEntry={!revealed}
            autoComplete={asks}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={send}
          />
          <CheckField
            label="Show what I type"
            value={revealed}
            onChange={setRevealed}
          />
        </>
      )}
      {failure !== null && (
        <Banner tone="red" message={plainMessage(failure)} />
      )}
      <Button
        label={failure instanceof SlowServerError ? 'Try again' : action}
        tone={tone}
        busy={busy}
        onPress={send}
      />
    </>
  );
};

export default CredentialsForm;

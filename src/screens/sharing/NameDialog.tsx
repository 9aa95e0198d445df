import type {ReactElement} from 'react';
import {z} from 'zod';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import BoundTextField from '../../components/form/BoundTextField';
import {useEntryForm} from '../../components/form/useEntryForm';
import {usePress} from '../../components/usePress';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {saveProfile} from '../../store/profile';
import {name} from '../../training/records/fields';

const SCHEMA = z.object({displayName: name});

/** `onClose` gets the saved name, or null if the rider cancels. */
const NameDialog = ({
  onClose,
}: {
  onClose: (displayName: string | null) => void;
}): ReactElement => {
  const store = useStore();
  const {profile} = useStable();
  const form = useEntryForm({displayName: profile.displayName ?? ''}, SCHEMA);
  const save = usePress(
    form.handleSubmit(async choice => {
      await store.write(db => saveProfile(db, choice));
      onClose(choice.displayName);
    }),
  );
  return (
    <Dialog title="What should others call you?" onClose={() => onClose(null)}>
      <AppText centred>
        People in a shared log see this name. They never see your email address.
      </AppText>
      <BoundTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={save.press}
      />
      <Button
        label="Save name"
        tone="teal"
        busy={save.busy}
        onPress={save.press}
      />
      <Button
        label="Cancel"
        tone="teal"
        look="outlined"
        onPress={() => onClose(null)}
      />
    </Dialog>
  );
};

export default NameDialog;

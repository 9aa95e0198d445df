import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

const PrivacyDialog = ({onClose}: {onClose: () => void}): ReactElement => (
  <Dialog title="Privacy" onClose={onClose}>
    <AppText>
      Canterline keeps your email address, display name and log, with its GPS
      tracks and photos, on this phone and on Google's Firebase servers.
    </AppText>
    <AppText>
      Other riders see a horse's log only if you invite them. The app has no
      advertising and no analytics.
    </AppText>
    <AppText>
      The store handles payment. Canterline keeps only which store sold your
      subscription and when each period ends.
    </AppText>
    <AppText>
      In Settings you can export your log, or delete your account with all its
      data.
    </AppText>
    <Button label="Close" tone="teal" onPress={onClose} />
  </Dialog>
);

export default PrivacyDialog;

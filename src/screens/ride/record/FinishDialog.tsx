import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import type {Navigation} from '../../../routes';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import {target} from '../../../theme';
import {MIN_DURATION_SEC} from '../../../training/records/session';

type Props = {ride: OpenRide; onClose: () => void};

const FinishDialog = ({ride, onClose}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  // Settled on opening, so that a button never changes its meaning under the thumb.
  const [short] = useState(ride.live.get().durationSec < MIN_DURATION_SEC);

  const finish = (): void => {
    onClose();
    ride.finish();
  };
  const discard = async (): Promise<void> => {
    await ride.discard();
    navigation.goBack();
  };

  return (
    <Dialog
      title={short ? 'Under a minute' : 'Finish the ride?'}
      onClose={onClose}>
      <AppText centred>
        {short
          ? 'A ride this short cannot be saved.'
          : 'You can resume until you save.'}
      </AppText>
      <Button
        label={short ? 'Discard' : 'Finish ride'}
        tone="red"
        style={styles.button}
        onPress={short ? discard : finish}
      />
      <Button
        label="Continue"
        look="outlined"
        style={styles.button}
        onPress={onClose}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({button: {minHeight: target.glove}});

export default FinishDialog;

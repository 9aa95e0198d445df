import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import {useObserved} from '../../../contexts/useObserved';
import type {Navigation} from '../../../routes';
import type {OpenRide} from '../../../tasks/recorder/OpenRide';
import {target} from '../../../theme';
import {MIN_DURATION_SEC} from '../../../training/records/session';

type Props = {ride: OpenRide; onClose: () => void};

const FinishDialog = ({ride, onClose}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const stillShort = useObserved(ride.live).durationSec < MIN_DURATION_SEC;
  const [short] = useState(stillShort);
  // Left open in a pocket, it must not go on offering to discard what has become a ride.
  useEffect(() => {
    if (short && !stillShort) {
      onClose();
    }
  }, [short, stillShort, onClose]);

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

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import {useRide} from '../../contexts/RideContext';
import type {Navigation} from '../../routes';
import {target} from '../../theme';

/** Both ways to add a session for the chosen horse. */
const StartButtons = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <Columns>
      <Button
        label={useRide() ? 'Open ride' : 'Start ride'}
        icon="play"
        style={styles.button}
        onPress={() => navigation.navigate('RecordRide')}
      />
      <Button
        label="Log manually"
        icon="pencil"
        look="outlined"
        style={styles.button}
        onPress={() => navigation.navigate('ManualLog')}
      />
    </Columns>
  );
};

const styles = StyleSheet.create({button: {minHeight: target.glove}});

export default StartButtons;

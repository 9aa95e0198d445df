import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Navigation} from '../../../routes';
import RoundControl from './RoundControl';

type Props = {horseId: string; middle: ReactNode; right?: ReactNode};

/** The round controls. Each keeps its place from Start to Finish, so a thumb finds it unseen. */
const ControlRow = ({horseId, middle, right}: Props): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <RoundControl
          label="Sensor"
          icon="heart-pulse"
          onPress={() => navigation.navigate('SensorPairing', {horseId})}
        />
      </View>
      <View style={styles.place}>{middle}</View>
      <View style={styles.place}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  place: {flex: 1},
});

export default ControlRow;

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import {space} from '../../../theme';
import {mayAddHorse} from '../../../training/premium';

/** Both ways to get a horse onto the list. */
const AddButtons = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {horses, premium} = useStable();
  return (
    <View style={styles.buttons}>
      <Button
        label="Add horse"
        icon="plus"
        style={styles.button}
        onPress={() =>
          mayAddHorse(horses, premium)
            ? navigation.navigate('HorseForm')
            : navigation.navigate('Paywall', {toAddHorse: true})
        }
      />
      <Button
        label="Join shared log"
        look="outlined"
        tone="teal"
        style={styles.button}
        onPress={() => navigation.navigate('JoinLog')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  button: {flexGrow: 1, flexShrink: 1},
});

export default AddButtons;

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import {mayAddHorse} from '../../../training/premium';

/** Both ways to get a horse onto the list. */
const AddButtons = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const {horses, premium} = useStable();
  return (
    <Columns minWidth={130}>
      <Button
        label="Add horse"
        icon="plus"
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
        onPress={() => navigation.navigate('JoinLog')}
      />
    </Columns>
  );
};

export default AddButtons;

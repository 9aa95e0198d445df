import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import type {Navigation} from '../../routes';

/** The header icons of the five tabs. */
const TabActions = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <IconButton
        icon="barn"
        label="Horses"
        onPress={() => navigation.navigate('Horses')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
};

export default TabActions;

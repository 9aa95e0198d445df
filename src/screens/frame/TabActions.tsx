import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import IconButton from '../../components/IconButton';
import type {Navigation} from '../../routes';
import UnreadDot from '../sharing/feed/UnreadDot';

/** The header icons of the five tabs. */
const TabActions = (): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <>
      <View>
        <IconButton
          icon="barn"
          label="Horses"
          onPress={() => navigation.navigate('Horses', undefined, {pop: true})}
        />
        <UnreadDot />
      </View>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
};

export default TabActions;

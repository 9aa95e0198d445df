import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Button from '../../components/Button';
import type {Navigation} from '../../routes';

const TrimButton = ({sessionId}: {sessionId: string}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      label="Trim"
      icon="content-cut"
      look="outlined"
      onPress={() => navigation.navigate('TrimSession', {sessionId})}
    />
  );
};

export default TrimButton;

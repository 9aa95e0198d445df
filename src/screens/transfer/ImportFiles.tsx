import type {ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import type {ScreenProps} from '../../routes';
import ImportSteps from './import/ImportSteps';

const ImportFiles = ({
  navigation,
}: ScreenProps<'ImportFiles'>): ReactElement => {
  const writable = useStable().horses.filter(({access}) => access === 'write');
  return writable.length > 0 ? (
    <ImportSteps horses={writable} />
  ) : (
    <Screen title="Import" onBack={navigation.goBack}>
      <EmptyState
        icon="horse-variant"
        title="Add a horse first"
        hint="Imported sessions go into the log of a horse of your own.">
        <Button
          label="Add horse"
          onPress={() => navigation.navigate('HorseForm')}
        />
      </EmptyState>
    </Screen>
  );
};

export default ImportFiles;

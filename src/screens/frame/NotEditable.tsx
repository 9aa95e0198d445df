import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import Loading from '../../components/feedback/Loading';
import Screen from '../../components/Screen';
import type {StabledHorse} from '../../training/premium';
import LapsedBanner from '../horses/LapsedBanner';

type Props = {
  title: string;
  horse?: StabledHorse;
  noun: string;
  /** Undefined while it loads. */
  record: unknown;
};

/** Stands in for a form whose record is loading or deleted, or whose horse has turned read-only. */
const NotEditable = ({title, horse, noun, record}: Props): ReactElement => {
  const navigation = useNavigation();
  return (
    <Screen title={title} subtitle={horse?.name} onBack={navigation.goBack}>
      {horse && <LapsedBanner horse={horse} />}
      {record === undefined && <Loading />}
      {record === null && (!horse || horse.access === 'write') && (
        <EmptyState
          icon="delete-outline"
          title={`This ${noun} has been deleted`}
        />
      )}
    </Screen>
  );
};

export default NotEditable;

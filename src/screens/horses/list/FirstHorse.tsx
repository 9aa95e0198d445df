import type {ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import AddButtons from './AddButtons';

/** The Add Horse prompt. */
const FirstHorse = (): ReactElement => (
  <EmptyState
    icon="horse-variant"
    title="Add your first horse"
    hint="Start a training log for your own horse, or join one with a rider's invite code.">
    <AddButtons />
  </EmptyState>
);

export default FirstHorse;

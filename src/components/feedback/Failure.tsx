import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../theme';
import {PlainError} from '../../training/PlainError';
import Button from '../Button';
import EmptyState from './EmptyState';

type Props = {
  error: unknown;
  resetErrorBoundary: () => void;
  children?: ReactNode;
};

/** What an error boundary shows in place of what failed. */
const Failure = ({
  error,
  resetErrorBoundary,
  children,
}: Props): ReactElement => (
  <ScrollView contentContainerStyle={styles.page}>
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be shown"
      hint={
        error instanceof PlainError
          ? error.message
          : 'Nothing that you saved or recorded is lost.'
      }>
      <Button label="Try again" onPress={resetErrorBoundary} />
      {children}
    </EmptyState>
  </ScrollView>
);

const styles = StyleSheet.create({page: {flexGrow: 1, padding: space.gutter}});

export default Failure;

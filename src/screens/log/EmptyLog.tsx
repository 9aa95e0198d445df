import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import {space} from '../../theme';
import OnceDownloaded from '../account/OnceDownloaded';
import StartButtons from '../session/StartButtons';

type Props = {
  horseIds: string[];
  mayAdd: boolean;
  /** Given when filters are what hides the sessions. */
  onClearFilters?: () => void;
};

const EmptyLog = ({horseIds, mayAdd, onClearFilters}: Props): ReactElement => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.page}>
    <OnceDownloaded horseIds={horseIds}>
      {onClearFilters ? (
        <EmptyState icon="magnify" title="No sessions match">
          <Button
            label="Clear filters"
            look="outlined"
            onPress={onClearFilters}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="notebook-outline" title="No sessions yet">
          {mayAdd && <StartButtons />}
        </EmptyState>
      )}
    </OnceDownloaded>
  </ScrollView>
);

const styles = StyleSheet.create({
  page: {flexGrow: 1, paddingHorizontal: space.gutter},
});

export default EmptyLog;

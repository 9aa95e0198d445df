import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '../components/feedback/EmptyState';
import {colors, space} from '../theme';

/** Stands in place of the app in a build that names no Firebase project. */
const SetupNeeded = ({missing}: {missing: string[]}): ReactElement => (
  <View style={styles.page}>
    <EmptyState
      icon="cloud-cog-outline"
      title="This build has no Firebase project"
      hint={`firebase.config.json lacks ${missing.join(', ')}. Fill it in as docs/releasing.md describes, then build again.`}
    />
  </View>
);

const styles = StyleSheet.create({
  page: {flex: 1, padding: space.gutter, backgroundColor: colors.white},
});

export default SetupNeeded;

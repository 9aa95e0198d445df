import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import AppText from '../AppText';

const Loading = ({message}: {message?: string}): ReactElement => (
  <View style={styles.loading}>
    <ActivityIndicator size="large" color={colors.navy} aria-label="Loading" />
    {message !== undefined && <AppText centred>{message}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  loading: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    padding: space.gutter,
  },
});

export default Loading;

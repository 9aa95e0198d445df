import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig} from 'react-native-toast-message';
import {radius, shadow, space, target} from '../../theme';
import Banner from './Banner';

const LAYOUTS: ToastConfig = {
  success: ({text1, isVisible}) =>
    isVisible && (
      <View style={styles.toast}>
        <Banner tone="green" icon="check-circle" message={text1 ?? ''} />
      </View>
    ),
  error: ({text1, isVisible}) =>
    isVisible && (
      <View style={styles.toast}>
        <Banner tone="red" message={text1 ?? ''} />
      </View>
    ),
};

/** Draws what `notices.ts` shows, under the header so that its buttons stay in reach. */
const Toasts = (): ReactElement => (
  <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + target.glove} />
);

const styles = StyleSheet.create({
  toast: {
    ...shadow,
    alignSelf: 'stretch',
    marginHorizontal: space.gutter,
    borderRadius: radius.card,
  },
});

export default Toasts;

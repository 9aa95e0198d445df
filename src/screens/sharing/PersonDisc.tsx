import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {colors, disc} from '../../theme';

/** A person's initial, where a horse would have its photo. */
const PersonDisc = ({name}: {name: string}): ReactElement => (
  <View aria-hidden style={styles.disc}>
    <AppText variant="heading" color={colors.white} allowFontScaling={false}>
      {Array.from(name)[0]?.toUpperCase()}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  disc: {...disc(40), alignSelf: 'flex-start', backgroundColor: colors.teal},
});

export default PersonDisc;

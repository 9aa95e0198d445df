import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ScrollingPage from '../../components/ScrollingPage';
import {colors, disc, space} from '../../theme';

type Props = {title: string; line: string; children: ReactNode};

/** The centred page of the screens before sign-in. */
const Greeting = ({title, line, children}: Props): ReactElement => (
  <ScrollingPage contentStyle={styles.page}>
    <View style={styles.head}>
      <View style={styles.mark}>
        <Icon name="horse-variant-fast" size={44} color={colors.white} />
      </View>
      <AppText variant="figure" role="heading" color={colors.navy} centred>
        {title}
      </AppText>
      <AppText color={colors.muted} centred>
        {line}
      </AppText>
    </View>
    {children}
  </ScrollingPage>
);

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    padding: space.gutter,
  },
  head: {alignItems: 'center', gap: space.xs, marginBottom: space.s},
  mark: {...disc(72), backgroundColor: colors.navy},
});

export default Greeting;

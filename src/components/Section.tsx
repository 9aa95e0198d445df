import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';

type Props = {title: string; action?: ReactNode; children: ReactNode};

const Section = ({title, action, children}: Props): ReactElement => (
  <View style={styles.section}>
    <View style={styles.head}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 10, marginTop: space.xs},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  title: {flex: 1},
});

export default Section;

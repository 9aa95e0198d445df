import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconDisc from '../../components/badges/IconDisc';
import Card from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {space} from '../../theme';

const BENEFITS: {icon: IconName; title: string; detail: string}[] = [
  {
    icon: 'horse-variant',
    title: 'All your horses',
    detail: 'A log and goals for each',
  },
  {
    icon: 'account-multiple-outline',
    title: 'Share with your instructor',
    detail: 'They join for free',
  },
  {
    icon: 'chart-bar',
    title: 'Training hours per week',
    detail: 'The last 12 weeks at a glance',
  },
  {
    icon: 'heart-pulse',
    title: 'Training intensity',
    detail: 'Time in each heart rate zone',
  },
];

const Benefits = (): ReactElement => (
  <Card style={styles.list}>
    {BENEFITS.map(({icon, title, detail}) => (
      <View key={title} style={styles.benefit}>
        <IconDisc icon={icon} tone="teal" />
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small">{detail}</AppText>
        </View>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  list: {gap: space.m},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
});

export default Benefits;

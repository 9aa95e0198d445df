import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TAB_ROUTES} from '../routes';
import type {TabRoute} from '../routes';
import {colors, disc, radius, shadow} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import type {IconName} from './Icon';
import Touchable from './Touchable';

const TABS: Record<TabRoute, {label: string; icon: IconName}> = {
  HorseHome: {label: 'Horse', icon: 'horse-variant'},
  Log: {label: 'Log', icon: 'notebook-outline'},
  Schedule: {label: 'Schedule', icon: 'calendar-week'},
  Goals: {label: 'Goals', icon: 'bullseye-arrow'},
  Insights: {label: 'Insights', icon: 'chart-line'},
};

type Props = {current: TabRoute; onSelect: (tab: TabRoute) => void};

const TabBar = ({current, onSelect}: Props): ReactElement => (
  <View role="tablist" style={styles.bar}>
    {TAB_ROUTES.map(tab => {
      const selected = tab === current;
      const color = selected ? colors.navy : colors.text;
      return (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={selected}
          onPress={() => onSelect(tab)}
          style={styles.tab}>
          <View style={[styles.disc, selected && styles.selected]}>
            <Icon name={TABS[tab].icon} color={color} />
          </View>
          <AppText
            variant="caption"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={styles.label}>
            {TABS[tab].label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    ...shadow,
    flexDirection: 'row',
    minHeight: 63,
    marginHorizontal: 10,
    marginBottom: 15,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  disc: {...disc(40), overflow: 'hidden'},
  selected: {backgroundColor: colors.white},
  label: {fontWeight: '600'},
});

export default TabBar;

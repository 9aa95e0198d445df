import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import type {IconName} from '../Icon';

type Props = {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  /** The buttons that do it. */
  children?: ReactNode;
};

const EmptyState = ({icon, title, hint, children}: Props): ReactElement => (
  <View style={styles.empty}>
    <View style={styles.words}>
      <Icon name={icon} size={72} color={colors.edge} />
      <AppText variant="heading" role="heading" centred>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color={colors.muted} centred>
          {hint}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    paddingVertical: space.gutter,
  },
  words: {alignItems: 'center', gap: space.s, marginBottom: space.s},
});

export default EmptyState;

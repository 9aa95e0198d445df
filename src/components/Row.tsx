import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../theme';
import type {Tone} from '../theme';
import AppText from './AppText';
import IconDisc from './badges/IconDisc';
import Icon from './Icon';
import type {IconName} from './Icon';
import Touchable from './Touchable';
import {useCramped} from './useCramped';
import type {PressHandler} from './usePress';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a picture. */
  leading?: ReactNode;
  /** A figure on the right. A row that can be pressed shows a chevron without one. */
  trailing?: ReactNode;
  /** A control of its own on the right, outside the row's touch area. */
  action?: ReactNode;
  onPress?: PressHandler;
  /** Under the detail: tags, a bar. */
  children?: ReactNode;
};

/** A white list card. */
const Row = ({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  action,
  onPress,
  children,
}: Props): ReactElement => {
  const cramped = useCramped();
  const content = (
    <>
      {!cramped && (icon ? <IconDisc icon={icon} tone={tone} /> : leading)}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="small">{detail}</AppText> : null}
        {cramped && <View style={styles.under}>{trailing}</View>}
        {children}
      </View>
      {(!cramped && trailing) ||
        (onPress && !action && (
          <Icon name="chevron-right" color={colors.edge} />
        ))}
    </>
  );
  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
  },
  under: {alignSelf: 'flex-start'},
  text: {flex: 1, gap: 2},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.s,
  },
});

export default Row;

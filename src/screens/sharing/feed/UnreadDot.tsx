import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, disc} from '../../../theme';
import {showUnread} from '../../../training/news';
import {useUnreadCounts} from './useUnreadCounts';

/** Sits on the corner of an icon button while anything is unread. */
const UnreadDot = (): ReactNode => {
  const news = showUnread(useUnreadCounts());
  return (
    news !== '' && (
      <View accessible role="img" aria-label={news} style={styles.dot} />
    )
  );
};

const styles = StyleSheet.create({
  dot: {
    ...disc(14),
    position: 'absolute',
    top: 6,
    right: 4,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.green,
    pointerEvents: 'none',
  },
});

export default UnreadDot;

import type {ReactElement, ReactNode, RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScrollView} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import ScrollingPage from './ScrollingPage';

type Props = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Before the title, such as a picture. */
  leading?: ReactNode;
  /** Icon buttons on the right of the header. */
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself or fills the screen. It gets no gutter. */
  fixed?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
};

const Screen = ({
  title,
  subtitle,
  onBack,
  leading,
  actions,
  footer,
  fixed,
  scrollRef,
  children,
}: Props): ReactElement => (
  <View style={styles.fill}>
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {leading}
      <View style={styles.fill}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="small"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
    <View style={styles.fill}>
      {fixed ? (
        children
      ) : (
        <ScrollingPage scrollRef={scrollRef} contentStyle={styles.content}>
          {children}
        </ScrollingPage>
      )}
    </View>
    {footer && <View style={styles.footer}>{footer}</View>}
  </View>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 60,
    paddingVertical: space.xs,
    paddingLeft: space.gutter,
    paddingRight: 10,
  },
  headerWithBack: {paddingLeft: space.s},
  actions: {flexDirection: 'row'},
  content: {
    flexGrow: 1,
    gap: space.card,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.gutter,
  },
  footer: {gap: space.s, paddingHorizontal: space.gutter, paddingVertical: 10},
});

export default Screen;

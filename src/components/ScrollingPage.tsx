import {useCallback, useRef} from 'react';
import type {ReactElement, ReactNode, RefObject} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {LayoutChangeEvent, StyleProp, ViewStyle} from 'react-native';
import {space} from '../theme';
import {FocusedField} from './form/FocusedField';

type Props = {
  scrollRef?: RefObject<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** When the keyboard takes its room, it scrolls to the field that is being typed in. */
const ScrollingPage = ({
  scrollRef,
  contentStyle,
  children,
}: Props): ReactElement => {
  const ownRef = useRef<ScrollView>(null);
  const scroller = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const focused = useRef<View>(null);
  const height = useRef(0);

  const noteFocus = useCallback((field: View | null): void => {
    focused.current = field;
  }, []);

  const followField = ({nativeEvent: {layout}}: LayoutChangeEvent): void => {
    if (content.current && layout.height < height.current) {
      focused.current?.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({y: top - space.s}),
      );
    }
    height.current = layout.height;
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={followField}
      contentContainerStyle={styles.grown}>
      <View ref={content} collapsable={false} style={contentStyle}>
        <FocusedField value={noteFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({grown: {flexGrow: 1}});

export default ScrollingPage;

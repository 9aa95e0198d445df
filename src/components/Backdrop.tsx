import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors} from '../theme';
import {useViews} from './ViewsContext';

const WASH: [string, string] = [colors.white, colors.aqua];

/** The white-to-aqua wash. Its content stays clear of the system's bars and the keyboard. */
const Backdrop = ({children}: PropsWithChildren): ReactElement => {
  const {Gradient} = useViews();
  return (
    <Gradient colors={WASH} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default Backdrop;

import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {colors, radius, space} from '../theme';
import AppText from './AppText';

type Props = {
  title: string;
  /** Android's back button calls it. The content needs a button that does too. */
  onClose: () => void;
  children: ReactNode;
};

/** Shows while it is mounted. */
const Dialog = ({title, onClose, children}: Props): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    aria-label={title}
    onRequestClose={onClose}>
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <AppText variant="heading" role="heading" color={colors.navy} centred>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  content: {gap: space.m, padding: space.gutter},
});

export default Dialog;

import {useContext, useEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../theme';
import AppText from '../AppText';
import {FocusedField} from './FocusedField';
import {InvalidFields} from './InvalidFields';

export type FieldProps = {label: string; hint?: string; error?: string};

type Props = FieldProps & {
  /** Draws the white rounded box of an input around the children. */
  boxed?: boolean;
  /** On the right of the label. */
  aside?: ReactNode;
  children: ReactNode;
};

/** A label above a control, and its hint or error below. */
const Field = ({
  label,
  hint,
  error,
  boxed,
  aside,
  children,
}: Props): ReactElement => {
  const frame = useRef<View>(null);
  const invalidFields = useContext(InvalidFields);
  const noteFocus = useContext(FocusedField);
  const invalid = error !== undefined;

  useEffect(() => {
    const view = frame.current;
    if (invalid && view) {
      invalidFields?.add(view);
      return () => {
        invalidFields?.delete(view);
      };
    }
  }, [invalid, invalidFields]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <View style={styles.head}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {aside}
      </View>
      <View
        onFocus={() => boxed && noteFocus(frame.current)}
        onBlur={() => noteFocus(null)}
        style={boxed && [styles.box, invalid && styles.invalid]}>
        {children}
      </View>
      {invalid ? (
        <AppText
          variant="label"
          color={colors.red}
          role="alert"
          aria-live="polite">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="small">{hint}</AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: space.xs},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  label: {flex: 1},
  box: {
    minHeight: 52,
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  invalid: {borderColor: colors.red},
});

export default Field;

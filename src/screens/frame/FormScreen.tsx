import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import type {ScrollView} from 'react-native';
import Button from '../../components/Button';
import {InvalidFields} from '../../components/form/InvalidFields';
import Screen from '../../components/Screen';
import {space} from '../../theme';

type Props<Entry extends FieldValues, Checked> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Entry, unknown, Checked>;
  /** If it fails, the reason is shown and the form stays as it is. */
  onSave: (checked: Checked) => Promise<unknown>;
  children: ReactNode;
};

const topWithin = (view: View, outer: View): Promise<number> =>
  new Promise(resolve => view.measureLayout(outer, (_, top) => resolve(top)));

/** A form whose Save button stays in view. A refused Save scrolls to the first error. */
const FormScreen = <Entry extends FieldValues, Checked>({
  form,
  onSave,
  children,
  ...header
}: Props<Entry, Checked>): ReactElement => {
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const {submitCount} = form.formState;

  useEffect(() => {
    const outer = content.current;
    if (outer && invalidFields.size > 0) {
      Promise.all([...invalidFields].map(view => topWithin(view, outer))).then(
        tops => scroller.current?.scrollTo({y: Math.min(...tops)}),
      );
    }
  }, [submitCount, invalidFields]);

  return (
    <Screen
      {...header}
      onBack={navigation.goBack}
      scrollRef={scroller}
      footer={<Button label="Save" onPress={form.handleSubmit(onSave)} />}>
      <View ref={content} collapsable={false} style={styles.fields}>
        <InvalidFields value={invalidFields}>{children}</InvalidFields>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({fields: {gap: space.card}});

export default FormScreen;

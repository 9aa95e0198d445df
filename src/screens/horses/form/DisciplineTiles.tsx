import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import {DISCIPLINE_ICONS} from '../../../components/disciplineIcons';
import Field from '../../../components/form/Field';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {colors, radius, shadow, space} from '../../../theme';
import {DISCIPLINES} from '../../../training/disciplines';
import type {Discipline} from '../../../training/disciplines';
import {capitalised} from '../../../training/readouts';

type Props = {value: Discipline; onChange: (value: Discipline) => void};

const LABEL = 'Main discipline';

const DisciplineTiles = ({value, onChange}: Props): ReactElement => (
  <Field label={LABEL}>
    <View role="radiogroup" aria-label={LABEL} style={styles.tiles}>
      {DISCIPLINES.map(discipline => {
        const selected = discipline === value;
        const color = selected ? colors.white : colors.navy;
        return (
          <Touchable
            key={discipline}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(discipline)}
            style={[styles.tile, selected && styles.selected]}>
            <Icon name={DISCIPLINE_ICONS[discipline]} size={28} color={color} />
            <AppText variant="label" color={color}>
              {capitalised(discipline)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  tile: {
    ...shadow,
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  selected: {backgroundColor: colors.navy},
});

export default DisciplineTiles;

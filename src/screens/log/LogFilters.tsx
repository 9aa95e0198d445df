import {useState} from 'react';
import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import Chip from '../../components/choices/Chip';
import FilterChip from '../../components/choices/FilterChip';
import {
  disciplineFilters,
  horseOptions,
} from '../../components/choices/options';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {useToday} from '../../contexts/TodayContext';
import type {LogFilter} from '../../store/reports/log';
import {colors, radius, space, target, typeScale} from '../../theme';
import {showDayRange} from '../../training/readouts';
import type {Horse} from '../../training/records/horse';
import DatesDialog from './DatesDialog';

/** With no `horseId` the Log shows every horse. */
export type LogChoices = Omit<LogFilter, 'horseIds'> & {horseId: string | null};

type Props = {
  horses: Horse[];
  choices: LogChoices;
  onChange: (changes: Partial<LogChoices>) => void;
};

const LogFilters = ({horses, choices, onChange}: Props): ReactElement => {
  const today = useToday();
  const [choosingDates, setChoosingDates] = useState(false);
  return (
    <View>
      <View style={styles.search}>
        <Icon name="magnify" color={colors.edge} />
        <TextInput
          aria-label="Search notes"
          placeholder="Search notes"
          placeholderTextColor={colors.placeholder}
          value={choices.search}
          onChangeText={search => onChange({search})}
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={100}
          maxFontSizeMultiplier={2}
          style={styles.words}
        />
        {choices.search !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange({search: ''})}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {horses.length > 1 && (
          <FilterChip
            label="Horse"
            options={[
              {value: null, label: 'All horses'},
              ...horseOptions(horses),
            ]}
            value={choices.horseId}
            onChange={horseId => onChange({horseId})}
          />
        )}
        <FilterChip
          label="Discipline"
          options={disciplineFilters()}
          value={choices.discipline}
          onChange={discipline => onChange({discipline})}
        />
        <Chip
          opens
          label={choices.days ? showDayRange(choices.days, today) : 'Dates'}
          selected={choices.days !== null}
          onPress={() => setChoosingDates(true)}
        />
      </ScrollView>
      {choosingDates && (
        <DatesDialog
          value={choices.days}
          onChoose={days => {
            setChoosingDates(false);
            onChange({days});
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    paddingLeft: space.m,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.white,
  },
  words: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: target.thumb,
    paddingHorizontal: space.s,
    borderRadius: radius.input,
    color: colors.text,
  },
  chips: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.s,
  },
});

export default LogFilters;

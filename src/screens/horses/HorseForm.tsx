import {useState} from 'react';
import type {ReactElement} from 'react';
import {v4 as uuid} from 'uuid';
import {optionsOf} from '../../components/choices/options';
import Columns from '../../components/Columns';
import {DISCIPLINE_ICONS} from '../../components/disciplineIcons';
import BoundTextField from '../../components/form/BoundTextField';
import TileField from '../../components/form/TileField';
import {useBound} from '../../components/form/useBound';
import {useEntryForm} from '../../components/form/useEntryForm';
import Screen from '../../components/Screen';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import type {ScreenProps} from '../../routes';
import {deleteHorse, saveHorse} from '../../store/horses';
import {DISCIPLINES} from '../../training/disciplines';
import {
  horseEntryOf,
  horseEntrySchema,
} from '../../training/entries/horseEntry';
import {blankHorse} from '../../training/records/horse';
import type {Horse} from '../../training/records/horse';
import DeleteButton from '../frame/DeleteButton';
import FormScreen from '../frame/FormScreen';
import {startOver} from '../frame/moves';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import HeartFields from './form/HeartFields';
import PaceFields from './form/PaceFields';
import PhotoField from './form/PhotoField';
import LapsedBanner from './LapsedBanner';

const HorseForm = ({
  navigation,
  route,
}: ScreenProps<'HorseForm'>): ReactElement => {
  const store = useStore();
  const {horses, profile, choose} = useStable();
  const stored = horses.find(({id}) => id === route.params?.horseId);
  const [opened] = useState<Horse>(
    () =>
      stored ?? {
        ...blankHorse(uuid(), Date.now()),
        zoneLimits: profile.zoneLimits,
        ownerId: profile.id,
        updatedAt: 0,
      },
  );
  const horse = stored ?? opened;
  const form = useEntryForm(
    horseEntryOf(horse, profile.units),
    horseEntrySchema(horse, profile.units, new Date().getFullYear()),
  );
  const {control} = form;
  const mainDiscipline = useBound(control, 'mainDiscipline');
  const paceLimits = useBound(control, 'paceLimits');
  const [photo, setPhoto] = useState<string | null>();
  const release = useLeaveGuard(form.edited || photo !== undefined);

  const save = async (checked: Horse): Promise<void> => {
    await store.write(db => saveHorse(db, checked, photo));
    release();
    if (route.params) {
      navigation.goBack();
    } else {
      choose(checked.id);
      startOver(navigation, 'HorseHome');
    }
  };
  const deletion = stored && (
    <DeleteButton
      label="Delete horse"
      title={`Delete ${stored.name}?`}
      message="Its sessions, goals, plans and shares go too, on all your phones. This cannot be undone."
      deletion={db => deleteHorse(db, stored.id)}
      onDeleted={() => {
        release();
        startOver(navigation, 'Horses');
      }}
    />
  );

  return stored?.access === 'lapsed' ? (
    <Screen title={stored.name} onBack={navigation.goBack}>
      <LapsedBanner horse={stored} />
      {deletion}
    </Screen>
  ) : (
    <FormScreen
      title={route.params ? 'Edit horse' : 'Add horse'}
      form={form}
      onSave={save}>
      <PhotoField horse={horse} value={photo} onChange={setPhoto} />
      <BoundTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <Columns>
        <BoundTextField
          control={control}
          name="birthYear"
          label="Birth year"
          placeholder="Optional"
          inputMode="numeric"
        />
        <BoundTextField
          control={control}
          name="breed"
          label="Breed"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </Columns>
      <TileField
        label="Main discipline"
        options={optionsOf(DISCIPLINES)}
        icons={DISCIPLINE_ICONS}
        {...mainDiscipline}
      />
      <HeartFields control={control} />
      <PaceFields units={profile.units} {...paceLimits} />
      {deletion}
    </FormScreen>
  );
};

export default HorseForm;

import type {ReactElement} from 'react';
import Button from '../../components/Button';
import NumberRow from '../../components/form/NumberRow';
import {useBound} from '../../components/form/useBound';
import {useEntryForm} from '../../components/form/useEntryForm';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import type {ScreenProps} from '../../routes';
import {saveProfile} from '../../store/profile';
import {zoneEntrySchema} from '../../training/entries/zoneEntry';
import {DEFAULT_ZONE_LIMITS} from '../../training/records/profile';
import type {ProfileChoices} from '../../training/records/profile';
import FormScreen from '../frame/FormScreen';
import {useLeaveGuard} from '../frame/useLeaveGuard';
import ZoneRanges from './ZoneRanges';

const ZoneLimits = ({navigation}: ScreenProps<'ZoneLimits'>): ReactElement => {
  const store = useStore();
  const {profile, horses} = useStable();
  const form = useEntryForm(
    {zoneLimits: profile.zoneLimits.map(String)},
    zoneEntrySchema,
  );
  const typed = useBound(form.control, 'zoneLimits');
  const release = useLeaveGuard(form.edited);
  const {zoneLimits} =
    zoneEntrySchema.safeParse({zoneLimits: typed.value}).data ?? profile;

  const save = async (choices: Partial<ProfileChoices>): Promise<void> => {
    await store.write(db => saveProfile(db, choices));
    release();
    navigation.goBack();
  };

  return (
    <FormScreen title="Heart rate zones" form={form} onSave={save}>
      <NumberRow
        label="Where each zone begins (% of the maximum)"
        parts={['Z2', 'Z3', 'Z4', 'Z5']}
        hint="A change applies to all your horses, and to past sessions too."
        {...typed}
      />
      <Button
        label="Use the standard limits"
        look="link"
        onPress={() => typed.onChange(DEFAULT_ZONE_LIMITS.map(String))}
      />
      {horses
        .filter(horse => horse.share === null)
        .map(horse => (
          <ZoneRanges key={horse.id} horse={{...horse, zoneLimits}} />
        ))}
    </FormScreen>
  );
};

export default ZoneLimits;

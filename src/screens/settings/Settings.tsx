import type {ReactElement} from 'react';
import type {Option} from '../../components/choices/options';
import Segments from '../../components/choices/Segments';
import Field from '../../components/form/Field';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useAccount} from '../../contexts/AccountContext';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import type {ScreenProps} from '../../routes';
import {saveProfile} from '../../store/profile';
import type {Units} from '../../training/records/profile';
import AccountRows from '../account/AccountRows';
import PremiumRows from '../premium/PremiumRows';

const UNITS: Option<Units>[] = [
  {value: 'km', label: 'Kilometres'},
  {value: 'mi', label: 'Miles'},
];

const Settings = ({navigation}: ScreenProps<'Settings'>): ReactElement => {
  const store = useStore();
  const {account} = useAccount();
  const {profile} = useStable();
  return (
    <Screen
      title="Settings"
      subtitle={account?.email}
      onBack={navigation.goBack}>
      <Section title="Training">
        <Field label="Units">
          <Segments
            label="Units"
            options={UNITS}
            value={profile.units}
            onChange={units => store.write(db => saveProfile(db, {units}))}
          />
        </Field>
        <Row
          icon="heart-pulse"
          title="Heart rate zones"
          detail={`Z2 to Z5 begin at ${profile.zoneLimits.join('%, ')}%`}
          onPress={() => navigation.navigate('ZoneLimits')}
        />
      </Section>
      <Section title="Your data">
        <Row
          icon="tray-arrow-down"
          title="Import"
          detail="GPX, TCX, FIT or a spreadsheet"
          onPress={() => navigation.navigate('ImportFiles')}
        />
        <Row
          icon="tray-arrow-up"
          title="Export"
          detail="A horse's log, or everything"
          onPress={() => navigation.navigate('ExportData')}
        />
      </Section>
      <Section title="Account">
        <PremiumRows />
        <AccountRows />
      </Section>
    </Screen>
  );
};

export default Settings;

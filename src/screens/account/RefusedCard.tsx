import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import {useConfirm} from '../../contexts/DialogContext';
import {useStable} from '../../contexts/StableContext';
import {useStore} from '../../contexts/StoreContext';
import {useSync} from '../../contexts/SyncContext';
import type {Navigation} from '../../routes';
import {moveWork} from '../../store/sync/moveWork';
import type {RefusedWork} from '../../store/sync/refused';
import {colors, radius, space} from '../../theme';
import MoveDialog from '../horses/MoveDialog';
import {showContents, showExample, showReason} from './refusedWords';

/** What the server refused under one horse, and the ways to deal with it. */
const RefusedCard = ({work}: {work: RefusedWork}): ReactElement => {
  const navigation = useNavigation<Navigation>();
  const store = useStore();
  const sync = useSync();
  const confirm = useConfirm();
  const {horses, profile} = useStable();
  const [moving, setMoving] = useState(false);
  const {subjectId, refusal, counts, examples} = work;

  const horse = horses.find(({id}) => id === subjectId);
  const nameless = refusal === 'noHorse' ? 'A deleted horse' : 'Not accepted';
  const more = counts.reduce((sum, {count}) => sum + count, -examples.length);
  const targets = horses.filter(
    ({id, access}) => access === 'write' && id !== subjectId,
  );
  const movable =
    refusal === 'noHorse' && counts.some(({type}) => type !== 'horse');

  const discard = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Discard these changes?',
      message: `What you changed here (${showContents(counts)}) is lost for good. What the server has stays.`,
      yes: 'Discard',
      destructive: true,
    });
    if (agreed) {
      await sync.discard(work);
    }
  };

  return (
    <Card
      title={subjectId === profile.id ? 'Settings' : (horse?.name ?? nameless)}>
      <AppText>{showReason(work, horse?.name)}</AppText>
      <View style={styles.examples}>
        {examples.map(example => (
          <AppText key={example.id} variant="label" selectable>
            {showExample(example)}
          </AppText>
        ))}
        {more > 0 && <AppText variant="small">and {more} more</AppText>}
      </View>
      {movable && (
        <Button label="Move to another horse" onPress={() => setMoving(true)} />
      )}
      {horse && (refusal === 'lapsed' || refusal === 'noHorse') && (
        <Button
          label={refusal === 'lapsed' ? 'Renew Premium' : 'Get Premium'}
          tone="teal"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Columns minWidth={100}>
        {(horse || refusal !== 'noHorse') && (
          <Button
            label="Try again"
            look="outlined"
            onPress={() => sync.retry(work)}
          />
        )}
        <Button label="Discard" look="outlined" tone="red" onPress={discard} />
      </Columns>
      {moving && (
        <MoveDialog
          targets={targets}
          onMove={id => store.write(db => moveWork(db, subjectId, id))}
          onClose={() => setMoving(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  examples: {
    gap: space.xs,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});

export default RefusedCard;

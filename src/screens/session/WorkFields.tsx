import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {optionsOf} from '../../components/choices/options';
import Columns from '../../components/Columns';
import PickerField from '../../components/form/PickerField';
import ScoreField from '../../components/form/ScoreField';
import {useBound} from '../../components/form/useBound';
import {useConfirm} from '../../contexts/DialogContext';
import {aspectsOf, DISCIPLINES, WORK_KINDS} from '../../training/disciplines';
import type {Discipline} from '../../training/disciplines';
import {ratingsWithin} from '../../training/entries/sessionEntry';
import type {SessionEntry} from '../../training/entries/sessionEntry';
import {capitalised} from '../../training/readouts';
import type {Session} from '../../training/records/session';

type Props = {control: Control<SessionEntry, unknown, Session>};

/** What the work was and how it went. */
const WorkFields = ({control}: Props): ReactElement => {
  const confirm = useConfirm();
  const discipline = useBound(control, 'discipline');
  const effort = useBound(control, 'effort');
  const kind = useBound(control, 'kind');
  const ratings = useBound(control, 'ratings');

  const changeDiscipline = async (next: Discipline): Promise<void> => {
    const kept = ratingsWithin(ratings.value, next);
    const lost = Object.keys(ratings.value).filter(aspect => !(aspect in kept));
    const agreed =
      lost.length === 0 ||
      (await confirm({
        title: `Change to ${next}?`,
        message: `This drops what you rated for ${lost.join(', ')}.`,
        yes: 'Change',
        no: `Keep ${discipline.value}`,
      }));
    if (agreed) {
      ratings.onChange(kept);
      discipline.onChange(next);
    }
  };

  return (
    <>
      <Columns minWidth={130}>
        <PickerField
          label="Discipline"
          options={optionsOf(DISCIPLINES)}
          {...discipline}
          onChange={changeDiscipline}
        />
        <PickerField
          label="Kind of work"
          options={[{value: null, label: 'Not set'}, ...optionsOf(WORK_KINDS)]}
          {...kind}
        />
      </Columns>
      <Card>
        <ScoreField
          label="Effort"
          hint="The horse's: 1 is very easy, 10 is all out."
          max={10}
          {...effort}
        />
      </Card>
      <Card title="Ratings">
        <AppText variant="small">
          Rate what you worked on, and leave the rest.
        </AppText>
        {aspectsOf(discipline.value).map(aspect => (
          <ScoreField
            key={aspect}
            label={capitalised(aspect)}
            max={5}
            value={ratings.value[aspect] ?? null}
            onChange={score =>
              ratings.onChange(
                ratingsWithin(
                  {...ratings.value, [aspect]: score ?? undefined},
                  discipline.value,
                ),
              )
            }
          />
        ))}
      </Card>
    </>
  );
};

export default WorkFields;

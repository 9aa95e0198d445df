import {useState} from 'react';
import type {ReactElement} from 'react';
import {horseOptions} from '../../components/choices/options';
import Banner from '../../components/feedback/Banner';
import PickerField from '../../components/form/PickerField';
import {useStable} from '../../contexts/StableContext';
import type {Horse} from '../../training/records/horse';

type HorsePick = {
  /** Undefined when no horse is left that could take the session. */
  horse: Horse | undefined;
  /** Whether the horse that the session began with has been deleted. */
  orphaned: boolean;
  field: ReactElement;
};

/** The horse that a new session is saved for. One that has turned read-only meanwhile still takes it. */
export const useHorsePick = (firstId: string | undefined): HorsePick => {
  const horses = useStable().horses.filter(
    ({id, access}) => access === 'write' || id === firstId,
  );
  const [pickedId, pick] = useState(firstId);
  const horse = horses.find(({id}) => id === pickedId) ?? horses.at(0);
  const orphaned = horses.every(({id}) => id !== firstId);
  const outcome = horse ? `will be saved for ${horse.name}` : 'cannot be saved';

  const field = (
    <>
      {orphaned && (
        <Banner message={`This session's horse was deleted. It ${outcome}.`} />
      )}
      {horses.length > 1 && (
        <PickerField
          label="Horse"
          options={horseOptions(horses)}
          value={horse?.id}
          onChange={pick}
        />
      )}
    </>
  );
  return {horse, orphaned, field};
};

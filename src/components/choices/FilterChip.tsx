import {useState} from 'react';
import type {ReactElement} from 'react';
import Button from '../Button';
import Dialog from '../Dialog';
import Chip from './Chip';
import Chips from './Chips';
import type {ChoiceProps} from './options';

/** A chip that shows one filter's value and opens its choices. Null filters nothing. */
const FilterChip = <T,>(choice: ChoiceProps<T | null>): ReactElement => {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const picked = choice.options.find(
    ({value}) => value !== null && value === choice.value,
  );
  return (
    <>
      <Chip
        opens
        label={(picked ?? choice).label}
        selected={picked !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={choice.label} onClose={close}>
          <Chips
            {...choice}
            onChange={value => {
              close();
              choice.onChange(value);
            }}
          />
          <Button label="Cancel" look="outlined" onPress={close} />
        </Dialog>
      )}
    </>
  );
};

export default FilterChip;

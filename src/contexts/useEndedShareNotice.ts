import {useEffect, useRef} from 'react';
import {showNotice} from '../components/feedback/notices';
import type {StabledHorse} from '../training/premium';

/** Says why a shared horse has just gone from the phone. */
export const useEndedShareNotice = (
  horses: StabledHorse[] | undefined,
): void => {
  const earlier = useRef(horses);
  useEffect(() => {
    const gone = earlier.current?.find(
      ({id, share}) => share && horses?.every(horse => horse.id !== id),
    );
    earlier.current = horses;
    if (gone) {
      showNotice(`${gone.name} is no longer shared with you`);
    }
  }, [horses]);
};

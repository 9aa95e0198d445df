import {useEffect, useRef} from 'react';
import {showNotice} from '../components/feedback/notices';
import type {StabledHorse} from '../training/premium';

/** Says why a horse has just gone from the phone. */
export const useGoneHorseNotice = (
  horses: StabledHorse[] | undefined,
): void => {
  const earlier = useRef(horses);
  useEffect(() => {
    const gone = earlier.current?.find(({id}) =>
      horses?.every(horse => horse.id !== id),
    );
    earlier.current = horses;
    if (gone) {
      showNotice(
        `${gone.name} ${gone.share ? 'is no longer shared with you' : 'has been deleted'}`,
      );
    }
  }, [horses]);
};

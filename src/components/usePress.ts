import {useRef, useState} from 'react';
import {showProblem} from './feedback/notices';

export type PressHandler = () => unknown;

/**
 * Makes a handler safe to tap twice: while its promise is open, further presses
 * do nothing. A rejection is shown to the rider.
 */
export const usePress = (
  onPress: PressHandler,
): {press: () => void; busy: boolean} => {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const mark = (value: boolean): void => {
    running.current = value;
    setBusy(value);
  };
  const press = (): void => {
    const result = running.current ? null : onPress();
    if (result instanceof Promise) {
      mark(true);
      result.catch(showProblem).finally(() => mark(false));
    }
  };
  return {press, busy};
};

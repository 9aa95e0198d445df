import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../../contexts/DialogContext';

/**
 * Asks before an edited form is left, by any means. Call the returned function
 * after saving or deleting, and the screen leaves without a question.
 */
export const useLeaveGuard = (
  edited: boolean,
  onDiscard?: () => void,
): (() => void) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(edited, async ({data}) => {
    const leaves =
      released.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        yes: 'Discard',
        no: 'Keep editing',
        destructive: true,
      }));
    if (leaves) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    released.current = true;
  };
};

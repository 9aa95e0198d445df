import {useCallback, useState} from 'react';
import type {PropsWithChildren, ReactElement} from 'react';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import {requiredContext} from '../components/requiredContext';

type Question = {
  title: string;
  message: string;
  /** The label of the button that agrees. */
  yes: string;
  no?: string;
  destructive?: boolean;
};

/** Resolves to whether the rider agreed. */
type Confirm = (question: Question) => Promise<boolean>;

type Asked = Question & {resolve: (agreed: boolean) => void};

const [DialogContext, useConfirm] = requiredContext<Confirm>('DialogProvider');

const DialogProvider = ({children}: PropsWithChildren): ReactElement => {
  const [queue, setQueue] = useState<Asked[]>([]);
  const confirm = useCallback<Confirm>(
    question =>
      new Promise(resolve =>
        setQueue(earlier => [...earlier, {...question, resolve}]),
      ),
    [],
  );
  const asked = queue.at(0);
  const answer = (agreed: boolean): void => {
    setQueue(all => all.filter(other => other !== asked));
    asked?.resolve(agreed);
  };
  return (
    <DialogContext value={confirm}>
      {children}
      {asked && (
        <Dialog title={asked.title} onClose={() => answer(false)}>
          <AppText centred>{asked.message}</AppText>
          <Button
            label={asked.yes}
            tone={asked.destructive ? 'red' : 'navy'}
            onPress={() => answer(true)}
          />
          <Button
            label={asked.no ?? 'Cancel'}
            look="outlined"
            onPress={() => answer(false)}
          />
        </Dialog>
      )}
    </DialogContext>
  );
};

export {DialogProvider, useConfirm};

import {useState} from 'react';
import type {ReactNode} from 'react';
import {useStable} from '../../contexts/StableContext';
import NameDialog from './NameDialog';

type DisplayName = {
  /** Asks for the name if the account has none yet. Null if the rider cancels. */
  needName: () => Promise<string | null>;
  /** The screen renders this. */
  nameDialog: ReactNode;
};

export const useDisplayName = (): DisplayName => {
  const {displayName} = useStable().profile;
  const [nameDialog, setNameDialog] = useState<ReactNode>(null);
  const ask = (): Promise<string | null> =>
    new Promise<string | null>(resolve =>
      setNameDialog(<NameDialog onClose={resolve} />),
    ).finally(() => setNameDialog(null));
  return {needName: async () => displayName ?? ask(), nameDialog};
};

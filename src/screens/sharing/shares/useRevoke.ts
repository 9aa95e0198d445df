import {useConfirm} from '../../../contexts/DialogContext';
import {useServerRequests} from '../../../contexts/useServerRequests';

type Question = {title: string; message: string; yes: string};

/** Asks, and then ends a share or an invite. */
export const useRevoke = (): ((
  shareId: string,
  question: Question,
) => Promise<void>) => {
  const confirm = useConfirm();
  const {revokeShare} = useServerRequests();
  return async (shareId, question) => {
    if (await confirm({...question, destructive: true})) {
      await revokeShare(shareId);
    }
  };
};

import {showNotice} from '../../../components/feedback/notices';
import {useConfirm} from '../../../contexts/DialogContext';
import {useStore} from '../../../contexts/StoreContext';
import {undoImport} from '../../../store/imports';
import {showCount} from '../../../training/readouts';

/** Asks first, and resolves to whether the import was undone. */
export const useUndoImport = (): ((
  importId: string,
  sessionCount: number,
) => Promise<boolean>) => {
  const store = useStore();
  const confirm = useConfirm();
  return async (importId, sessionCount) => {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This deletes the ${showCount(sessionCount, 'session')} that it added, with any edits and comments made since. You can import the files again.`,
      yes: `Delete ${showCount(sessionCount, 'session')}`,
      destructive: true,
    });
    if (agreed) {
      await store.write(db => undoImport(db, importId));
      showNotice('Import undone');
    }
    return agreed;
  };
};

import type {PickedFile} from '../../src/device/Files';
import type {Store} from '../../src/store/Store';
import {createImporter} from '../../src/tasks/transfer/importer';
import {PlainError} from '../../src/training/PlainError';

const LISTED_PROBLEMS = 20;

/**
 * Runs the app's importer with nobody to ask: a question whose answer could
 * change a figure refuses the file, and so does a bad row.
 */
export const importFile = async (
  file: PickedFile,
  store: Store,
  horseId: string,
): Promise<void> => {
  const importer = createImporter(store);
  await importer.read([file], horseId);
  const harmless = importer
    .get()
    .files[0].findings?.questions.filter(question => question.harmless);
  if (harmless?.length) {
    const answers = Object.fromEntries(
      harmless.map(({key, options}) => [key, options[0].value]),
    );
    await importer.reread(0, {answers}, horseId);
  }
  await importer.save({horseId, discipline: 'hacking'});

  const {refusal, findings} = importer.get().files[0];
  const fault =
    refusal ??
    findings?.openPoint ??
    findings?.problems.slice(0, LISTED_PROBLEMS).join(' ');
  if (fault) {
    throw new PlainError(fault);
  }
};

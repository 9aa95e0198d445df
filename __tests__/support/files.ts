import {unpackSamples} from '../../src/formats/packedSamples';
import {unwatched} from '../../src/formats/Progress';
import {readFile} from '../../src/formats/readFile';
import {findSessions} from '../../src/store/sessions';
import {createImporter} from '../../src/tasks/transfer/importer';
import {PlainError} from '../../src/training/PlainError';
import {METRES_PER_DEGREE} from '../../src/training/ride/steps';

export const START = Date.parse('2026-09-12T08:00:00Z');
export const NOW = Date.parse('2026-12-01T10:00:00Z');

export const at = seconds => START + seconds * 1000;

/** A reading each second, both ends included, riding north at 2.5 m/s with a pulse of 120. */
export const stretch = (fromT, toT, change = () => ({})) =>
  Array.from({length: toT - fromT + 1}, (_, index) => {
    const t = fromT + index;
    return {
      at: at(t),
      lat: 50 + (2.5 * t) / METRES_PER_DEGREE,
      lon: -1.5,
      accuracyM: null,
      bpm: 120,
      distanceM: null,
      ...change(t),
    };
  });

/** Two minutes, a pause of one in which the horse is led on, and two more: 600 m in 240 s. */
export const PAUSED_RIDE = {segments: [stretch(0, 120), stretch(180, 300)]};

export const findIn = (content, choices) =>
  readFile(Buffer.from(content), NOW, choices);

/** The sessions of a file, each as one flat object, with its distance in whole metres. */
export const sessionsIn = async (content, choices) => {
  const {sessions, openPoint, problems} = await findIn(content, choices);
  if (openPoint || problems.length > 0) {
    throw new PlainError(openPoint ?? problems.join(' '));
  }
  return sessions.map(({start, figures, remarks, discipline, samples}) => ({
    ...start,
    ...figures,
    ...remarks,
    ...(samples && unpackSamples(samples)),
    discipline,
    distanceM: figures.distanceM && Math.round(figures.distanceM),
  }));
};

export const picked = (name, content) => ({
  name,
  size: Buffer.byteLength(content),
  read: async () => Buffer.from(content),
});

export const importInto = async (store, files, horseId = 'storm') => {
  const importer = createImporter(store, () => NOW);
  await importer.read(files, horseId);
  await importer.save({horseId, discipline: 'hacking'});
  return importer.get();
};

/** Oldest first. */
export const storedSessions = async store =>
  (await store.read(db => findSessions(db, undefined))).reverse();

/** An export with no signal, whose files end up in `shared` or `discarded`. */
export const exportingFrom = (store, changes = {}) => {
  const shared = [];
  const discarded = [];
  const startFile = async name => {
    const pieces = [];
    return {
      append: async bytes => pieces.push(Buffer.from(bytes)),
      share: async () => shared.push({name, bytes: Buffer.concat(pieces)}),
      discard: async () => discarded.push(name),
    };
  };
  return {
    store,
    files: {startFile},
    fetchSamples: () => Promise.reject(new PlainError('No signal.')),
    stage: () => unwatched,
    shared,
    discarded,
    ...changes,
  };
};

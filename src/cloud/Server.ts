import {PlainError} from '../training/PlainError';
import type {DocumentType, Fields, Part} from './documents';

export type ServerDocument = {
  id: string;
  path: string;
  fields: Fields;
  /** When the server took the write, in microseconds, so that it is exact as a cursor. */
  syncedAt: number;
};

/** The documents of one type whose fields equal the given values. */
export type Selection = {type: DocumentType; equal: Record<string, string>};

/** A place in a selection's order of change. With no path, just before that time. */
export type Position = {syncedAt: number; path: string | null};

/** A place in the order of sessions, the newest start first. */
export type SessionPosition = {startAt: number; id: string};

/** A malformed session with no start has no place in that order, and is not in the total. */
export type SessionCount = {total: number; someUndated: boolean};

/** All that one change writes. */
export type Upload = {
  /** `keepsRest` leaves the fields that only the server writes as they are. */
  document?: {path: string; fields: Fields; keepsRest?: boolean};
  parts?: Part[];
  profile?: Fields;
  addsHorse?: string;
  removesHorse?: string;
};

/** What a listener follows: one document, a whole selection, or a selection's latest change. */
export type Watched = {path: string} | {whole: Selection} | {latest: Selection};

/** The rules said no. They never say why. */
export class DeniedError extends PlainError {
  constructor(cause: unknown) {
    super('The server refused this.', cause);
  }
}

/** For a `catch` that expects a refusal: throws any other failure on. */
export const unlessDenied = (error: unknown): undefined => {
  if (!(error instanceof DeniedError)) {
    throw error;
  }
};

/** Firebase has no sign-in for the account that the app has open. */
export class SignedOutError extends PlainError {
  constructor() {
    super('Sign in again under Settings, Sync, to reach the server.');
  }
}

/** Firestore, for one account. Each call has a time limit, and fails with a `PlainError`. */
export interface Server {
  get(path: string): Promise<ServerDocument | null>;
  /** As `get`, with time for a large document. */
  download(path: string): Promise<ServerDocument | null>;
  listWhole(selection: Selection): Promise<ServerDocument[]>;
  listChanges(
    selection: Selection,
    after: Position,
    size: number,
  ): Promise<ServerDocument[]>;
  latestChange(selection: Selection): Promise<ServerDocument | null>;
  listSessions(
    selection: Selection,
    after: SessionPosition | null,
    size: number,
  ): Promise<ServerDocument[]>;
  countSessions(selection: Selection): Promise<SessionCount>;
  createAccount(profile: Fields): Promise<void>;
  /** Writes all or nothing, and sets the account's `syncedAt`, as the rules demand. */
  commit(uploads: Upload[]): Promise<void>;
  /** Reports the documents now and at each change. A refusal ends it. */
  listen(
    watched: Watched,
    onChange: (documents: ServerDocument[]) => void,
    onEnd: () => void,
  ): () => void;
  /** Fails the calls under way, which a lost network would leave hanging. */
  abandonCalls(): void;
  /** Makes the listeners connect now, not when their own back-off ends. */
  wakeListeners(): Promise<void>;
  /** Fails the calls under way, and each later one. */
  close(): void;
}

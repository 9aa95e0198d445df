/** The `demo-` prefix keeps Firebase's tools and SDKs away from any real project. */
export const PROJECT_ID = 'demo-canterline';

export const HOST = '127.0.0.1';

export const DEFAULT_PORT = 4700;

export type Ports = Record<
  | 'preview'
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'hub'
  | 'logging'
  | 'websocket'
  | 'eventarc'
  | 'tasks',
  number
>;

export const portsFrom = (preview: number): Ports => ({
  preview,
  auth: preview + 1,
  firestore: preview + 2,
  functions: preview + 3,
  hub: preview + 4,
  logging: preview + 5,
  websocket: preview + 6,
  eventarc: preview + 7,
  tasks: preview + 8,
});

import type {Auth} from 'firebase/auth';
import {getFunctions} from 'firebase/functions';
import {cloudAuth} from './auth';
import type {CloudAuth} from './auth';
import {caller} from './callables';
import type {Call} from './callables';
import {connectServer} from './connectServer';
import type {Server} from './Server';

export type Cloud = {
  auth: CloudAuth;
  call: Call;
  serverFor: (userId: string) => Server;
};

/** The entry point sets up `auth`, since how a sign-in is kept differs by platform. */
export const connectCloud = (auth: Auth): Cloud => ({
  auth: cloudAuth(auth),
  call: caller(getFunctions(auth.app)),
  serverFor: userId => connectServer(auth, userId),
});

import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type {Auth, UserCredential} from 'firebase/auth';
import {inPlainWords} from './failures';

export type Account = {userId: string; email: string};

/** Each call settles within 15 s, and fails with a `PlainError`. */
export interface CloudAuth {
  signIn(email: string, password: string): Promise<Account>;
  signUp(email: string, password: string): Promise<Account>;
  sendReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}

const accountOf = ({user}: UserCredential): Account => ({
  userId: user.uid,
  email: user.email ?? '',
});

export const cloudAuth = (auth: Auth): CloudAuth => ({
  signIn: (email, password) =>
    inPlainWords(signInWithEmailAndPassword(auth, email, password)).then(
      accountOf,
    ),
  signUp: (email, password) =>
    inPlainWords(createUserWithEmailAndPassword(auth, email, password)).then(
      accountOf,
    ),
  sendReset: email => inPlainWords(sendPasswordResetEmail(auth, email)),
  signOut: () => inPlainWords(signOut(auth)),
});

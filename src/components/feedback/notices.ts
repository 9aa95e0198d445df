import Toast from 'react-native-toast-message';
import {plainMessage} from '../../training/PlainError';

export const showNotice = (message: string): void =>
  Toast.show({type: 'success', text1: message, visibilityTime: 3000});

export const showProblem = (error: unknown): void =>
  Toast.show({type: 'error', text1: plainMessage(error), visibilityTime: 7000});

// What Hermes lacks and the libraries need. An entry point imports this before all else.
import 'react-native-get-random-values';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, {TextDecoder});

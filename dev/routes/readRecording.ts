import {contentOf} from '../../src/formats/fileContent';
import {unwatched} from '../../src/formats/Progress';
import {readRides} from '../../src/formats/rides/readRides';
import type {Recording} from '../../src/training/recording';

/** The first ride in a GPX, TCX or FIT file. */
export const readRecording = async (file: Uint8Array): Promise<Recording> =>
  (await readRides(await contentOf(file, unwatched), unwatched))[0].recording;

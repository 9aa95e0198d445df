/** Of every account in the emulators: the demo's and the tests'. */
export const TEST_PASSWORD = 'walk-trot-canter';

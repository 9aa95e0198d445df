/** Of every account in the emulators: the demo's and the tests'. */
export const TEST_PASSWORD = 'walk-trot-canter';

export const LOGINS = {
  newRider: {email: 'new@example.com', about: 'A new rider with no horse'},
  premium: {
    email: 'premium@example.com',
    about: 'A Premium rider with two horses and a season',
  },
  instructor: {
    email: 'instructor@example.com',
    about: 'An instructor with a dozen pupils',
  },
};

import {newRider} from '../../support/riders';

/** The phone's clock runs on from noon on Thursday 17 September 2026. */
export const setThursday = ({page}) =>
  page.clock.setSystemTime(new Date('2026-09-17T12:00'));

/** Opens Horse Home on that Thursday, for a new rider whose one horse has this log. */
export const openOnThursday = async (phone, log = {}, account = {}) => {
  const rider = await newRider({...account, horses: [log]});
  await setThursday(phone);
  await phone.openHorse(rider);
  return rider;
};

/**
 * A script taps faster than a hand, and the app would take two of its taps in one place
 * for a double tap. Run in a page, this dates them a second apart. A double click stays one.
 */
export const paceTaps = (): void => {
  let lateMs = 0;
  addEventListener(
    'click',
    tap => {
      lateMs += tap.detail < 2 ? 1000 : 0;
      Object.defineProperty(tap, 'timeStamp', {value: tap.timeStamp + lateMs});
    },
    {capture: true},
  );
};

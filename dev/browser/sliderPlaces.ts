/**
 * The slider's browser version takes its place to be 0 if it is drawn again while being
 * measured, and then misreads each tap. A scroll makes it measure anew, so each touch sends one.
 */
export const keepSlidersPlaced = (): void =>
  addEventListener('pointerdown', ({target}) =>
    (target as Element)
      .closest('[role=slider]')
      ?.dispatchEvent(new Event('scroll')),
  );

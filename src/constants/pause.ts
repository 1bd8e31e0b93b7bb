/** The pause before a launcher entry, a website or Borrow opens. A stored 0 is no pause. */
export const LAUNCH_DELAY_SECONDS = { min: 3, max: 30 };

/** These press whichever control has focus, and count only when none has. */
export const PRESS_KEYS = ['Space', 'Enter'];

/** What page-turner pedals send for "next page". */
export const COUNTING_KEYS = [...PRESS_KEYS, 'PageDown', 'ArrowRight', 'ArrowDown'];

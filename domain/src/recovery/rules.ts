/** The number of an account that has had to give its own up. */
export const NO_NUMBER = '';

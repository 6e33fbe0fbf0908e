/** Lets input and drawing have their turn in the middle of long work. */
export const pause = () => new Promise(resolve => setTimeout(resolve));

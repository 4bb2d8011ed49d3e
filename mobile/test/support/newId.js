let count = 0;

/** A valid id that sorts after every earlier one. */
export const newId = () => `00000000-0000-7000-8000-${String(++count).padStart(12, '0')}`;

// A browser hands files over from memory, and keeps no copy.
export const removeFileCopies = () => {};

/** The screen stays on while this holds a tag. */
export const awakeFor = new Set();

export const activateKeepAwakeAsync = async (tag) => void awakeFor.add(tag);

export const deactivateKeepAwake = async (tag) => void awakeFor.delete(tag);

// Expo keeps the screen on during development.
export const useKeepAwake = () => {};

beforeEach(() => awakeFor.clear());

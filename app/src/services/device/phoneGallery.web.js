// A browser has no gallery, and its camera does not offer the copy.
export const mayAddToGallery = async () => false;

export const setAsideForGallery = async () => async () => {};

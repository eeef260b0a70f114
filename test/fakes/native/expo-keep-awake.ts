/** The tags that keep the screen on. */
export const wakeLocks = new Set();

export const activateKeepAwakeAsync = async (tag) => void wakeLocks.add(tag);
export const deactivateKeepAwake = async (tag) => void wakeLocks.delete(tag);

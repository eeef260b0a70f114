// A page has no say over other programs' sound.

export const duckMusic = async (): Promise<boolean> => true;

export const restoreMusic = async (): Promise<boolean> => true;

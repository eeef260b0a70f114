/** Takes the words after the command's name, and returns the objects to print, one on each line. */
export type Command = (words: string[]) => Promise<unknown[]>;

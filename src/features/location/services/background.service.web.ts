// A browser has no "always": a page gets positions only while it is shown.

export function defineBackgroundTask(): void {}

export const isWokenByTask = async (): Promise<boolean> => false;

export const isAlwaysAllowed = async (): Promise<boolean> => false;

export async function stopBackgroundFixes(): Promise<void> {}

export async function startBackgroundFixes(): Promise<void> {}

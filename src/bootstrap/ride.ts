export function launchRide(_settingsLoaded: Promise<unknown>): void {}

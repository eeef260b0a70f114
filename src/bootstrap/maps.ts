export function launchMaps(): void {}

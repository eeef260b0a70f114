export function launchPlaces(): void {}

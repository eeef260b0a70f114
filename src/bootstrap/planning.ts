export function launchPlanning(): void {}

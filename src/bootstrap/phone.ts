export function launchPhone(): void {}

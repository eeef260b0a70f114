export const en = {
  channel: 'Next turn',
  figures: '{{distance}} left · arrival {{time}}',
  idle: 'No ride',
  idleHint: 'Ride your last route again',
  stale: 'Open the app to go on',
  button: { start: 'Start', stop: 'Stop', follow: 'Follow' },
  shortcut: { start: 'Start last route', stop: 'Stop ride', follow: 'Follow ride' },
};

export const de: typeof en = {
  channel: 'Nächste Abbiegung',
  figures: 'Noch {{distance}} · Ankunft {{time}}',
  idle: 'Keine Fahrt',
  idleHint: 'Fahr deine letzte Route noch einmal',
  stale: 'Öffne die App, um weiterzufahren',
  button: { start: 'Starten', stop: 'Beenden', follow: 'Folgen' },
  shortcut: { start: 'Letzte Route starten', stop: 'Fahrt beenden', follow: 'Fahrt folgen' },
};

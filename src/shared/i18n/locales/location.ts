export const en = {
  off: 'Location is switched off on this phone. Switch it on in the system settings.',
  denied: 'The app may not use your location. Allow it in the system settings.',
  noFix: 'Your position could not be found. Try again under open sky.',
  approximate: 'Your location is only approximate. Allow precise location in the system settings.',
  serviceTitle: 'Guidance is on',
  serviceBody: 'Your position is used until you stop the ride.',
};

export const de: typeof en = {
  off: 'Die Ortung ist auf diesem Gerät ausgeschaltet. Schalte sie in den Systemeinstellungen ein.',
  denied: 'Die App darf deinen Standort nicht verwenden. Erlaube es in den Systemeinstellungen.',
  noFix: 'Dein Standort wurde nicht gefunden. Versuch es unter freiem Himmel noch einmal.',
  approximate: 'Dein Standort ist nur ungefähr. Erlaube den genauen Standort in den Systemeinstellungen.',
  serviceTitle: 'Navigation läuft',
  serviceBody: 'Dein Standort wird verwendet, bis du die Fahrt beendest.',
};

export const en = {
  full: 'The storage is full. Free some space and try again.',
  writeFailed: 'The storage refused to write. It may be full.',
  readFailed: 'The storage could not be read. Nothing was changed.',
  damaged: 'Its stored data is damaged.',
  missing: 'It is no longer saved.',
};

export const de: typeof en = {
  full: 'Der Speicher ist voll. Schaffe Platz und versuche es noch einmal.',
  writeFailed: 'Der Speicher lässt sich nicht beschreiben. Vielleicht ist er voll.',
  readFailed: 'Der Speicher ließ sich nicht lesen. Es wurde nichts verändert.',
  damaged: 'Die gespeicherten Daten sind beschädigt.',
  missing: 'Der Eintrag ist nicht mehr gespeichert.',
};

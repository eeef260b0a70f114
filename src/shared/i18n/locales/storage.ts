export const en = {
  full: 'The storage is full. Free some space and try again.',
  writeFailed: 'The storage refused to write. It may be full.',
  readFailed: 'The storage could not be read. Nothing was changed.',
  damaged: 'Its stored data is damaged.',
  missing: 'It is no longer saved.',
  unreadable_one: '{{count}} entry cannot be read.',
  unreadable_other: '{{count}} entries cannot be read.',
  details: 'Details',
  unreadableTitle: 'Unreadable entries',
  unreadableHint:
    'They are kept until you delete them. If the storage was only busy, trying again brings them back.',
  couldNotDelete: 'Could not delete',
};

export const de: typeof en = {
  full: 'Der Speicher ist voll. Schaffe Platz und versuche es noch einmal.',
  writeFailed: 'Der Speicher lässt sich nicht beschreiben. Vielleicht ist er voll.',
  readFailed: 'Der Speicher ließ sich nicht lesen. Es wurde nichts verändert.',
  damaged: 'Die gespeicherten Daten sind beschädigt.',
  missing: 'Der Eintrag ist nicht mehr gespeichert.',
  unreadable_one: '{{count}} Eintrag ist nicht lesbar.',
  unreadable_other: '{{count}} Einträge sind nicht lesbar.',
  details: 'Details',
  unreadableTitle: 'Unlesbare Einträge',
  unreadableHint:
    'Sie bleiben erhalten, bis du sie löschst. War der Speicher nur belegt, bringt ein neuer Versuch sie zurück.',
  couldNotDelete: 'Löschen nicht möglich',
};

export const en = {
  searching: 'Searching',
  noResults: 'No results',
  tryPin: 'Check the spelling, or drop a pin on the map.',
  clear: 'Clear search',
  coordinates: 'Coordinates',
  offEarth:
    'These coordinates are out of range. Latitude comes first and goes up to 90, longitude up to 180.',
  openLink: 'Open this link',
  noLinksHere: 'Links open from the search on the Map. Here, type an address or coordinates.',
};

export const de: typeof en = {
  searching: 'Suche läuft',
  noResults: 'Keine Treffer',
  tryPin: 'Prüfe die Schreibweise oder setze eine Markierung auf der Karte.',
  clear: 'Suche leeren',
  coordinates: 'Koordinaten',
  offEarth: 'Diese Koordinaten gibt es nicht. Zuerst kommt die Breite bis 90, dann die Länge bis 180.',
  openLink: 'Diesen Link öffnen',
  noLinksHere: 'Links öffnest du über die Suche auf der Karte. Gib hier eine Adresse oder Koordinaten ein.',
};

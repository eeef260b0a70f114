export const en = {
  label: 'Map',
  credits: '© OpenMapTiles © OpenStreetMap contributors',
  rider: 'Your position',
  start: 'Start of the route',
  end: 'End of the route',
  startAndEnd: 'Start and end of the route',
  stop: 'Stop {{number}}: {{name}}',
  waypoint: 'Waypoint',
  noVectorTiles: 'The map style names no vector tiles.',
  noTileService: 'This build runs on local services, which have no map to download.',
};

export const de: typeof en = {
  label: 'Karte',
  credits: '© OpenMapTiles © OpenStreetMap-Mitwirkende',
  rider: 'Dein Standort',
  start: 'Start der Route',
  end: 'Ziel der Route',
  startAndEnd: 'Start und Ziel der Route',
  stop: 'Stopp {{number}}: {{name}}',
  waypoint: 'Wegpunkt',
  noVectorTiles: 'Der Kartenstil nennt keine Vektorkacheln.',
  noTileService: 'Diese Version nutzt lokale Dienste. Dort gibt es keine Karte zum Herunterladen.',
};

export const en = { tabs: { Map: 'Map', Library: 'Library', History: 'History', Settings: 'Settings' } };

export const de: typeof en = {
  tabs: { Map: 'Karte', Library: 'Routen', History: 'Fahrten', Settings: 'Optionen' },
};

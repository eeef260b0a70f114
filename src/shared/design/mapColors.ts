/** The base map stays pale and low in contrast, so that the route and the cycleways stand out. */
export const lightMapColors = {
  land: '#F3F2EC',
  wood: '#D3E3C8',
  grass: '#E4ECD6',
  town: '#ECE9E2',
  building: '#DEDAD1',
  water: '#AFD2E8',
  border: '#B3A4BD',
  rail: '#B0ADA8',
  casing: '#CDC7BB',
  street: '#FFFFFF',
  mainRoad: '#FDF0C8',
  motorway: '#F1D3AC',
  path: '#A89C88',
  track: '#A98C5C',
  cycleway: '#2B8C86',
  label: '#3F3D38',
  placeLabel: '#22211F',
  halo: '#FBFAF6',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#1B1F1D',
  wood: '#1C2B20',
  grass: '#1E261F',
  town: '#222624',
  building: '#2C312E',
  water: '#173347',
  border: '#6B5F78',
  rail: '#4E5350',
  casing: '#141715',
  street: '#474D49',
  mainRoad: '#68654F',
  motorway: '#6E5B43',
  path: '#6F6A5E',
  track: '#8A7650',
  cycleway: '#4DB6AC',
  label: '#D5D9D5',
  placeLabel: '#F5F5F5',
  halo: '#141715',
};

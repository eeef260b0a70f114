export { ElevationProfile } from './components/ElevationProfile';
export { NextClimb } from './components/NextClimb';

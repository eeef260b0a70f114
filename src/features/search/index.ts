export { AddressSearch } from './components/AddressSearch';
export { localGeocoder } from './services/localGeocoder.service';
export { createPhoton } from './services/photon.service';

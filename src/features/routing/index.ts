export { createBRouter } from './services/brouter.service';
export { localRouter } from './services/localRouter.service';
export { missingProfileText } from './services/profile.utils';
export {
  offerRoute,
  selectOfferedRoute,
  selectVariant,
  stopSearching,
  updateOffered,
  useOffer,
} from './store/offerStore';

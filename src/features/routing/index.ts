export { createBRouter } from './services/brouter.service';
export { localRouter } from './services/localRouter.service';
export { loopDirectionText } from './services/plannedRoute.utils';
export { missingProfileText } from './services/profile.utils';
export { findVariants, planningFailure } from './services/variants.service';
export {
  clearOffer,
  offerRoute,
  offerSearch,
  selectOfferedRoute,
  selectVariant,
  stopSearching,
  updateOffered,
  useOffer,
} from './store/offerStore';

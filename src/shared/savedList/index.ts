export { attempt } from './attempt';
export { SavedList } from './SavedList';

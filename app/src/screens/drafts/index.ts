export { DraftScreen } from './DraftDetail';
export { DraftsScreen } from './DraftsScreen';

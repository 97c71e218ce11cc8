export { CorrectScreen } from './CorrectScreen';
export { EditDraftScreen } from './EditDraftScreen';

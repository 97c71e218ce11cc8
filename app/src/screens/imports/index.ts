export { ImportScreen } from './ImportScreen';
export { ImportsScreen } from './ImportsScreen';
export { ImportAmountsScreen, ImportColumnsScreen } from './questions/ChangeScreens';

export { CheckupScreen } from './CheckupScreen';
export { SetupScreen } from './SetupScreen';

// First, since uuid and the passcode's salt need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { nativeDevice } from './src/device/native';

const Root = () => <App device={nativeDevice} />;

AppRegistry.registerComponent('EInvoice', () => Root);

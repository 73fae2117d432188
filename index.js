// uuid reads the global that this polyfill defines, so it is imported first.
import 'react-native-get-random-values';
import './global.css';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {createAppRuntime} from '@/app/startup/appRuntime';
import {createDeviceServices} from '@/device/createDeviceServices';
import {name as appName} from './app.json';

// Babel inlines this variable when the bundle is built.
const serverUrl = process.env.PLATEBOOK_SERVER_URL;
const runtime = createAppRuntime(createDeviceServices(serverUrl));

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);

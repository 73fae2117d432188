import 'react-native-get-random-values';
import '../../global.css';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {createDeviceServices} from '@/device/createDeviceServices';
import {name as appName} from '../../app.json';
import {DevMenu} from './DevMenu';

const deviceServices = createDeviceServices(process.env.PLATEBOOK_SERVER_URL);

function Root(): ReactElement {
  return <DevMenu services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);

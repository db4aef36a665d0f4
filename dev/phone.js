// uuid reads crypto.getRandomValues, so this polyfill must load first.
import 'react-native-get-random-values';
import '../global.css';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/lib/nativeServices';
import { name as appName } from '../app.json';
import { createSampleControllers } from './samples/sampleMachines';
import { createSimulation } from './simulation';

// Simulated machines, with the phone's real storage, files and haptics.
const { bluetooth, controllerLink } = createSimulation(createSampleControllers());
const services = { ...createNativeServices(), bluetooth, controllerLink };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

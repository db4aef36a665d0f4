import '../../global.css';
import './preview.css';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import type { Services } from '@/services/services';
import { FaultyStorage } from '../fakes/FaultyStorage';
import { applyConditions, isCondition } from '../scenarios/conditions';
import { applyNamedEvent } from '../scenarios/events';
import { createSimulation } from '../simulation';
import { BrowserFileService } from './BrowserFileService';
import { DevPanel } from './DevPanel';
import { emulateNativeMeasurement } from './emulateNativeMeasurement';
import { loadControllers } from './persistControllers';

const browserStorage = createAsyncStorage('washwright');
const storage = new FaultyStorage(browserStorage);
const simulation = createSimulation(loadControllers());
const files = new BrowserFileService();

const services: Services = {
  controllerLink: simulation.controllerLink,
  bluetooth: simulation.bluetooth,
  storage,
  files,
  haptics: { triggerFeedback: type => console.info(`Haptic feedback: type=${type}`) },
  keepAwake: { setEnabled: isEnabled => console.info(`Keep awake: isEnabled=${isEnabled}`) },
};

const urlParams = new URLSearchParams(location.search);
const scenarioNames = urlParams.get('scenario')?.split(',').filter(Boolean) ?? [];
const eventContext = {
  simulation,
  storage: browserStorage,
  seed: Number(urlParams.get('seed') ?? 1),
};
const conditions = new Set(scenarioNames.filter(isCondition));

applyConditions(conditions, simulation, storage);
for (const name of scenarioNames.filter(scenarioName => !isCondition(scenarioName))) {
  await applyNamedEvent(name, eventContext);
}

emulateNativeMeasurement();
createRoot(document.getElementById('phone') as HTMLElement).render(<App services={services} />);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <DevPanel
    eventContext={eventContext}
    initialConditions={conditions}
    storage={storage}
    files={files}
  />
);

import '../../global.css';
import './preview.css';
import {createRoot} from 'react-dom/client';
import {App} from '@/app/App';
import {createAppRuntime} from '@/app/startup/appRuntime';
import {createDevApi} from './devApi';
import {Panel} from './panel/Panel';
import {createBrowserServices} from './services/createBrowserServices';
import {loadConditionsStore} from './storedConditions';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'A';
const conditions = loadConditionsStore();
const runtime = createAppRuntime(
  await createBrowserServices(phoneName, conditions),
);

globalThis.platebookDev = createDevApi(runtime, conditions);

createRoot(document.body).render(
  <>
    <main id="app">
      <App runtime={runtime} />
    </main>
    <Panel phoneName={phoneName} conditions={conditions} />
  </>,
);

import {render} from '@testing-library/react-native';
import {App} from '@/app/App';
import {createAppRuntime} from '@/app/startup/appRuntime';
import type {Services} from '@/shared/services/services';

/** Renders the whole app with React Native's components, as opposed to react-native-web's. */
export function renderApp(services: Services) {
  return render(<App runtime={createAppRuntime(services)} />);
}

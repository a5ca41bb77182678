import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { API_PORT } from '../ports';
import { installFragmentHistory } from './fragmentHistory';
import { createPreviewServices } from './standIns';

const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
const services = createPreviewServices();

installFragmentHistory();
registerRootComponent(() => <App services={services} apiUrl={apiUrl} />);

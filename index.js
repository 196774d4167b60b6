import './src/services/installRandomValues';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);

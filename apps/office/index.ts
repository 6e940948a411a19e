import './src/services/configure-zod';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);

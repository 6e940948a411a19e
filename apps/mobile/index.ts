import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { App } from './src/App';

// zod would compile a much-used schema with `new Function`, which the content policy forbids.
z.config({ jitless: true });

registerRootComponent(App);

// npm runs this after an install in a clone, before packing, and for an install from a git URL.
import installHooks from 'husky';
import { ensureBuilt } from './build/parts';

installHooks();
await ensureBuilt();

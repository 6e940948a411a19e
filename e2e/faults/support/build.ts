import { ensureBuilt } from '../../../scripts/build/parts';

export default function buildServer(): Promise<void> {
  return ensureBuilt(['server']);
}

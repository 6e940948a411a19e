import { fleetRows } from './fleet.rows';
import { testRows } from './play';

testRows(fleetRows);

import { tripRows } from './trip.rows';
import { testRows } from './play';

testRows(tripRows);

import { sessionRows } from './session.rows';
import { testRows } from './play';

testRows(sessionRows);

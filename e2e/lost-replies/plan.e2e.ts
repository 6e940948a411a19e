import { planRows } from './plan.rows';
import { testRows } from './play';

testRows(planRows);

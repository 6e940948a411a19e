import { accountRows } from './account.rows';
import { testRows } from './play';

testRows(accountRows);

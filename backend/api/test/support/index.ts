export { busWithPhone, Phone } from './phone';
export { freshSettings, onPostgres, scratchFolder } from './settings';
export { OFFICE_KEY, SERVER_SECRET } from './templates';
export { startOwn, TestApi, useApi, withoutSweeps } from './test-api';
export { MONDAY_MORNING, TestClock } from './test-clock';

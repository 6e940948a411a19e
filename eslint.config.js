export { default } from '@school-transport/config/eslint/index.js';

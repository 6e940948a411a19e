export type { BoardView, ChildState } from './board-view';
export type { RegisterState } from './journal';
export type { Entry } from './queue';
export { Register, UnsentActionsError } from './register';
export type { TapResult } from './taps';

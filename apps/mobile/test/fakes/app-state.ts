import type { AppStateStatus } from 'react-native';

type Listener = (state: AppStateStatus) => void;

export class FakeAppState {
  currentState: AppStateStatus = 'active';
  private readonly listeners = new Set<Listener>();

  addEventListener(event: string, listener: Listener) {
    if (event === 'change') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  moveTo(state: AppStateStatus) {
    this.currentState = state;
    this.listeners.forEach((listener) => listener(state));
  }

  forgetListeners() {
    this.listeners.clear();
    this.currentState = 'active';
  }
}

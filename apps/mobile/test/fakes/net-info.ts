type Listener = (state: { isConnected: boolean }) => void;

/** What the phone says about its network, which need not be the truth. */
export class FakeNetInfo {
  private isConnected = true;
  private readonly listeners = new Set<Listener>();

  report(isConnected: boolean) {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener({ isConnected }));
  }

  forgetListeners() {
    this.listeners.clear();
  }

  reset() {
    this.isConnected = true;
  }

  readonly module = {
    __esModule: true,
    default: {
      configure: jest.fn(),
      addEventListener: (listener: Listener) => {
        this.listeners.add(listener);
        listener({ isConnected: this.isConnected });
        return () => this.listeners.delete(listener);
      },
    },
  };
}

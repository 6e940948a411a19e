export interface NotifierMessage {
  title: string;
  body: string;
}

/** Where push messages would come from. The hint socket is a separate thing, and carries no text. */
export interface Notifier {
  register(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: NotifierMessage) => void): () => void;
}

/** A notifier with no push service: it delivers only the messages that the app itself raises. */
export class LocalNotifier implements Notifier {
  private readonly handlers = new Set<(message: NotifierMessage) => void>();

  register(): Promise<void> {
    return Promise.resolve();
  }

  onMessage(handler: (message: NotifierMessage) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  raise(message: NotifierMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}

export const notifier = new LocalNotifier();

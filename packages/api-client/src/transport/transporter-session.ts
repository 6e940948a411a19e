import { API_ERRORS, type TokenPair } from '@school-transport/types';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { bearer } from './channel';
import { ApiFailure, failureOf, hasCode } from './failure';

/** Where the app keeps a transporter's tokens. */
export interface CredentialStore {
  /** Must not be async, or a sign-in or sign-out could come between this and a `save`. */
  read(): TokenPair | null;
  /** Takes a refreshed pair. `read` must give it at once, even while it is still being written. */
  save(tokens: TokenPair): void | Promise<void>;
  /** The server refused the refresh token: delete the tokens and leave the signed-in screens. */
  onSessionEnded(): void | Promise<void>;
}

function sessionOver(): ApiFailure {
  const [status, message] = API_ERRORS.no_session;
  return new ApiFailure('unauthorized', message, { status, code: 'no_session' });
}

/** Keeps a transporter signed in, and keeps one sign-in's late replies away from the next. */
export class TransporterSession {
  /** The Authorization headers of one sign-in: its first, and those that refreshing led to. */
  private ownHeaders = new Set<string>();
  private renewal: { of: string; done: Promise<void> } | null = null;

  constructor(
    private readonly store: CredentialStore,
    private readonly refresh: (refreshToken: string) => Promise<TokenPair>,
  ) {}

  /** Retries go through `plain`, which has no interceptors, so a request is repeated only once. */
  intercept(http: AxiosInstance, plain: AxiosInstance): AxiosInstance {
    http.interceptors.request.use((request) => {
      const tokens = this.store.read();
      if (!tokens) throw sessionOver();
      request.headers.Authorization = bearer(tokens.accessToken);
      return request;
    });
    http.interceptors.response.use(async (first) => {
      const sent = String(first.config.headers.Authorization);
      const expired = first.status === 401 && hasCode(failureOf(first), 'no_session');
      const response = expired ? await this.retry(first, sent, plain) : first;
      this.tokensAfter(sent);
      return response;
    });
    return http;
  }

  private async retry(
    { config }: AxiosResponse,
    sent: string,
    plain: AxiosInstance,
  ): Promise<AxiosResponse> {
    const tokens = this.tokensAfter(sent);
    if (bearer(tokens.accessToken) === sent) await this.renewOnce(sent, tokens);
    config.headers.Authorization = bearer(this.tokensAfter(sent).accessToken);
    return plain.request(config);
  }

  /** The present tokens of the sign-in that `sent` belongs to. Throws if that sign-in is over. */
  private tokensAfter(sent: string): TokenPair {
    const tokens = this.store.read();
    if (!tokens) throw sessionOver();
    const present = bearer(tokens.accessToken);
    if (present === sent || (this.ownHeaders.has(sent) && this.ownHeaders.has(present)))
      return tokens;
    throw sessionOver();
  }

  private renewOnce(sent: string, tokens: TokenPair): Promise<void> {
    if (this.renewal?.of !== sent) {
      const done = this.renew(sent, tokens).finally(() => {
        if (this.renewal?.done === done) this.renewal = null;
      });
      this.renewal = { of: sent, done };
    }
    return this.renewal.done;
  }

  private async renew(sent: string, { refreshToken }: TokenPair): Promise<void> {
    const outcome = await this.refresh(refreshToken).catch((failure: ApiFailure) => failure);
    this.tokensAfter(sent);
    if (outcome instanceof ApiFailure) {
      if (outcome.kind === 'unreachable') throw outcome;
      await this.store.onSessionEnded();
      throw sessionOver();
    }
    if (!this.ownHeaders.has(sent)) this.ownHeaders = new Set([sent]);
    this.ownHeaders.add(bearer(outcome.accessToken));
    await this.store.save(outcome);
  }
}

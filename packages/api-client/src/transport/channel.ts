import { API_ERRORS, API_PREFIX, APP_VERSION, APP_VERSION_HEADER } from '@school-transport/types';
import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { ApiFailure, failureOf, noAnswer, unreadable, type Issue } from './failure';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface Endpoint {
  /** The server's origin, such as `https://bus.example.org`. */
  baseUrl: string;
  adapter?: AxiosAdapter;
  /** Called whenever the server says that this app is too old for it. */
  onTooOld?: () => void;
}

interface Schema<Reply> {
  safeParse(
    data: unknown,
  ): { success: true; data: Reply } | { success: false; error: { issues: Issue[] } };
}

export function createHttp({ baseUrl, adapter, onTooOld }: Endpoint): AxiosInstance {
  const baseURL = baseUrl.replace(/\/$/, '') + API_PREFIX;
  const headers = { [APP_VERSION_HEADER]: String(APP_VERSION) };
  const http = axios.create({ baseURL, adapter, headers, validateStatus: () => true });
  http.interceptors.response.use((response) => {
    if (response.status === API_ERRORS.update_required[0]) onTooOld?.();
    return response;
  });
  return http;
}

export function bearer(token: string): string {
  return `Bearer ${token}`;
}

/** Makes calls that end either in a reply checked against its schema or in an `ApiFailure`. */
export class Channel {
  constructor(
    private readonly http: AxiosInstance,
    private readonly headers: Record<string, string> = {},
  ) {}

  withToken(token: string): Channel {
    return this.withHeaders({ Authorization: bearer(token) });
  }

  withHeaders(headers: Record<string, string>): Channel {
    return new Channel(this.http, { ...this.headers, ...headers });
  }

  get<Reply>(url: string, schema: Schema<Reply>, params?: object): Promise<Reply> {
    return this.ask({ method: 'get', url, params }, schema);
  }

  post<Reply>(url: string, schema: Schema<Reply>, data: object = {}): Promise<Reply> {
    return this.ask({ method: 'post', url, data }, schema);
  }

  /** For the routes that answer 204, with no body. */
  async tell(method: 'post' | 'delete', url: string, data?: object): Promise<void> {
    const response = await this.exchange({ method, url, data });
    if (response.status !== 204) throw failureOf(response);
  }

  /** Any other request. Its `timeout` replaces the usual one, and 0 sets none. */
  async ask<Reply>(request: AxiosRequestConfig, schema: Schema<Reply>): Promise<Reply> {
    const response = await this.exchange(request);
    if (response.status !== 200) throw failureOf(response);
    const reply = schema.safeParse(response.data);
    if (!reply.success) throw unreadable(reply.error.issues);
    return reply.data;
  }

  private async exchange(request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    // axios's own timeout misses some stalled connections, and Hermes has no AbortSignal.timeout.
    const deadline = new AbortController();
    const { timeout = REQUEST_TIMEOUT_MS } = request;
    const timer = timeout > 0 ? setTimeout(() => deadline.abort(), timeout) : undefined;
    try {
      return await this.http.request({
        ...request,
        headers: { ...request.headers, ...this.headers },
        signal: deadline.signal,
      });
    } catch (error) {
      throw error instanceof ApiFailure ? error : noAnswer();
    } finally {
      clearTimeout(timer);
    }
  }
}

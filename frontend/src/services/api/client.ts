import {
  refusalReply,
  toRequest,
  type Endpoint,
  type InputOf,
  type RefusalCode,
  type ReplyOf,
} from '@dagsro/contract';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;
/** The server counts as unreachable when a GET is pending this long and no other response has arrived. */
const SLOW_RESPONSE_MS = 4_000;

interface ClientHandlers {
  onReachability(reachable: boolean): void;
  onRefusal(code: RefusalCode): void;
}

function toApiError(response: AxiosResponse | undefined): ApiError {
  const refusal = refusalReply.safeParse(response?.data).data;
  if (refusal) return new ApiError(refusal.code, refusal.fields);
  // Without a refusal body, the response is missing or comes from a proxy.
  return new ApiError(response?.status === 413 ? 'TOO_LARGE' : 'NO_CONNECTION');
}

export type Client = ReturnType<typeof createClient>;

/** The HTTP client of one session. When `signal` aborts, it cancels its requests and stops calling `handlers`. */
export function createClient(
  serverUrl: string,
  token: string | null,
  signal: AbortSignal,
  handlers: ClientHandlers,
) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  let responseCount = 0;

  function reportReachability(reachable: boolean): void {
    if (reachable) responseCount += 1;
    if (!signal.aborted) handlers.onReachability(reachable);
  }

  /** Sends any request to the server. Rejects with an ApiError. */
  async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    try {
      const { data } = await http.request<Reply>({ signal, ...config });
      // A captive portal also responds with 200, but not with JSON.
      if (typeof data !== 'object') throw new ApiError('NO_CONNECTION');
      reportReachability(true);
      return data;
    } catch (cause) {
      if (isCancel(cause)) throw new ApiError('NO_CONNECTION');
      const error = toApiError(isAxiosError(cause) ? cause.response : undefined);
      reportReachability(error.code !== 'NO_CONNECTION' && error.code !== 'UNAVAILABLE');
      if (error.code !== 'NO_CONNECTION' && !signal.aborted) handlers.onRefusal(error.code);
      throw error;
    }
  }

  async function callEndpoint<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>> {
    const { url, body } = toRequest(endpoint, input);
    const initialResponseCount = responseCount;
    const slowResponseTimer = setTimeout(() => {
      if (endpoint.method === 'GET' && responseCount === initialResponseCount) reportReachability(false);
    }, SLOW_RESPONSE_MS);
    try {
      return await request<ReplyOf<E>>({ method: endpoint.method, url, data: body });
    } finally {
      clearTimeout(slowResponseTimer);
    }
  }

  return { request, callEndpoint };
}

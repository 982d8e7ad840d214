import { toRequest, type Endpoint, type InputOf, type RefusalReply, type ReplyOf } from '@dagsro/contract';

export type ApiClient = ReturnType<typeof apiClient>;

/** Calls a running server over HTTP, as the holder of the token. */
export function apiClient(serverUrl: string, token?: string) {
  /** The status and the body, whatever they are. */
  async function attempt<E extends Endpoint>(endpoint: E, input: InputOf<E> = {} as InputOf<E>) {
    const { url, body } = toRequest(endpoint, input);
    const response = await fetch(serverUrl + url, {
      method: endpoint.method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: (await response.json()) as ReplyOf<E> & Partial<RefusalReply> };
  }

  /** The reply. A refusal throws. */
  async function call<E extends Endpoint>(endpoint: E, input?: InputOf<E>): Promise<ReplyOf<E>> {
    const { status, body } = await attempt(endpoint, input);
    if (status !== 200)
      throw new Error(`${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return { attempt, call };
}

import {
  errorBody,
  pathOf,
  PROFILE_HEADER,
  type BodyInput,
  type Endpoint,
  type Params,
  type QueryInput,
  type Reply,
} from '@creative-network/contract';
import { create, isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import { serverUrl } from '../device/serverUrl';
import { ApiError } from './apiError';
import { checkConnection } from './online';
import { activeProfileId, dropSession, sessionToken } from './sessionState';

const TIMEOUT_MS = 20_000;

/** Needed only when something in it is. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type Args<E extends Endpoint> = Part<'params', Params<E>> &
  Part<'query', QueryInput<E>> &
  Part<'body', E extends { upload: true } ? FormData : BodyInput<E>>;

/** What follows the endpoint in a call. The arguments can be left out when the endpoint needs none. */
export type ArgsAnd<Given, Options> =
  Record<never, never> extends Given ? [args?: Given, options?: Options] : [args: Given, options?: Options];

export interface AnyArgs {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface CallOptions extends Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'> {
  /** Act as this profile instead of the active one. */
  profileId?: string | null;
  token?: string;
}

const http = create({ baseURL: serverUrl, paramsSerializer: { indexes: null } });

function toApiError({ response }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(0, { code: 'network', message: "Can't reach the server. Check your connection." });
  }
  const refusal = errorBody.safeParse(response.data);
  return new ApiError(
    response.status,
    refusal.data ?? {
      code: 'unavailable',
      message: `The server answered with an error (${response.status})`,
    },
  );
}

export async function send(
  endpoint: Endpoint,
  args: AnyArgs = {},
  options: CallOptions = {},
): Promise<unknown> {
  const { profileId = activeProfileId(), token = sessionToken(), ...transfer } = options;
  try {
    const response = await http.request<unknown>({
      ...transfer,
      method: endpoint.method,
      url: pathOf(endpoint, args.params),
      params: args.query,
      data: args.body ?? (endpoint.body && {}),
      // On Android a timeout covers the whole transfer, so an upload watches its own progress instead.
      timeout: endpoint.upload ? 0 : TIMEOUT_MS,
      headers: {
        ...(token && endpoint.access !== 'public' && { Authorization: `Bearer ${token}` }),
        ...(profileId && !endpoint.access && { [PROFILE_HEADER]: profileId }),
        // Left unset, axios labels every POST as a URL-encoded form.
        ...(!endpoint.body && { 'Content-Type': endpoint.upload ? 'multipart/form-data' : false }),
      },
    });
    return response.status === 204 ? undefined : response.data;
  } catch (failure) {
    if (!isAxiosError(failure) || options.signal?.aborted) throw failure;
    const error = toApiError(failure);
    if (error.code === 'network') checkConnection();
    if (error.status === 401 && token && token === sessionToken()) dropSession();
    throw error;
  }
}

/** Calls an endpoint of the contract. It rejects with an `ApiError`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[args, options]: ArgsAnd<Args<E>, CallOptions>
): Promise<Reply<E>> {
  return send(endpoint, args as AnyArgs, options) as Promise<Reply<E>>;
}

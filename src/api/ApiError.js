import { AxiosError } from 'axios';

/**
 * A failed request. `code` is the server's error code, or `timeout`,
 * `network_error`, `cancelled` or `server_error` when the response carried
 * none. `fields` maps field names to validation messages, and `body` is the
 * whole response body.
 */
class ApiError extends Error {
  constructor({ code, message, status = null, fields = {}, body = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.body = body;
  }
}

const TRANSPORT_ERROR_CODES = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ETIMEDOUT]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'cancelled',
};

/** React Native on Android reports an exceeded `timeout` as a network error. */
function hasExceededTimeout({ sentAt, timeout }) {
  return Date.now() - sentAt >= timeout;
}

export function convertAxiosError({ code, message, response, config = {} }) {
  if (!response) {
    return new ApiError({
      code:
        TRANSPORT_ERROR_CODES[code] ?? (hasExceededTimeout(config) ? 'timeout' : 'network_error'),
      message,
    });
  }
  return new ApiError({
    code: 'server_error',
    message,
    ...response.data?.error,
    status: response.status,
    body: response.data,
  });
}

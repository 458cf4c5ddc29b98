import axios from 'axios';
import AppError from 'domain/AppError';

const REQUEST_TIMEOUT_MS = 10000;

const toCamelCase = code =>
  code.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());

const toAppError = ({config, response, message}) => {
  const description = `${config?.method} ${config?.url} failed: ${message}`;
  /** @type {import('./schema').components['schemas']['ErrorResponse'] | undefined} */
  const body = response?.data;
  // A response without our error shape comes from a proxy or a captive portal.
  if (typeof body?.code !== 'string' || response.status >= 500) {
    return new AppError('serverUnreachable', description);
  }
  return new AppError(toCamelCase(body.code), description, {
    retryAfterSeconds: body.retryAfterSeconds,
  });
};

/** Requests resolve with the response body, and reject with an AppError. */
const createHttpClient = ({baseUrl, adapter}) => {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  client.interceptors.response.use(
    response => response.data,
    error => Promise.reject(toAppError(error)),
  );
  return client;
};

export default createHttpClient;

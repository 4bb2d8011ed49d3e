import { create, isCancel } from 'axios';
import { recheckConnection } from '../network';
import { API_URL } from './address';
import { ApiError } from './ApiError';

const TIMEOUT_MS = 20_000;

/** An axios instance with no sign-in, which resolves with the body and rejects with an ApiError. */
export const http = create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

http.interceptors.response.use(
  (response) => response.data,
  (error) => {
    if (isCancel(error) || !error.isAxiosError) throw error;
    if (!error.response) recheckConnection();
    throw ApiError.from(error.response);
  },
);

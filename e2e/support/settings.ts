export const API_PORT = Number(process.env.E2E_API_PORT ?? 8600);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8605);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A database of the suite's own, on the server that DATABASE_URL names. */
export const DATABASE_URL = new URL(
  `/pegwise_e2e_${API_PORT}`,
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432',
).href;

/** Set by `npm run capture:screenshots`. */
export const IS_CAPTURING = process.env.CAPTURE_SCREENSHOTS === '1';

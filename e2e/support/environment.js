// The defaults differ from those of `npm run dev`, so both can run at once.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5174';
const SERVER_PORT = process.env.SERVER_PORT ?? '8001';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = `/foxleaf_e2e_${SERVER_PORT}`;

module.exports = {
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
  SERVER_ENVIRONMENT: {
    PREVIEW_PORT,
    SERVER_PORT,
    DATABASE_URL: databaseUrl.href,
  },
};

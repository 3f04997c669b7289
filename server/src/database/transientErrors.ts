import pg from 'pg';

// SQLSTATE classes and codes: connection exception, transaction rollback (deadlock), insufficient resources,
// operator intervention (shutdown, cancellation), and a write to a primary that a failover has made read-only.
const TRANSIENT_SQL_STATE = /^(08|40|53|57|25006)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// The errors that pg creates for a lost connection and a pool timeout have no code.
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** True for a deadlock and for a lost, refused or timed-out connection: failures that a retry can overcome. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    // FATAL means that PostgreSQL has closed the connection.
    return error.severity === 'FATAL' || TRANSIENT_SQL_STATE.test(error.code ?? '');
  }
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODES.has(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION_STATE = '23503';
const UNIQUE_VIOLATION_STATE = '23505';
/** The SQLSTATE classes connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;
const NETWORK_SYSTEM_CALLS: unknown[] = ['connect', 'getaddrinfo'];
const NETWORK_ERROR_CODES: unknown[] = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** node-postgres reports these connection failures without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(SASL:|Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function getSqlState(error: unknown): string | undefined {
  const driverError = getDriverError(error);
  return driverError instanceof DatabaseError ? driverError.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === FOREIGN_KEY_VIOLATION_STATE;
}

export function isUniqueViolation(error: unknown): boolean {
  return getSqlState(error) === UNIQUE_VIOLATION_STATE;
}

/** Returns whether `error` means that PostgreSQL is unreachable, so a later retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  const driverError = getDriverError(error);
  if (driverError instanceof DatabaseError) {
    return (
      driverError.severity === 'FATAL' || UNAVAILABLE_STATE_PATTERN.test(driverError.code ?? '')
    );
  }
  if (!(driverError instanceof Error)) {
    return false;
  }
  return (
    ('syscall' in driverError && NETWORK_SYSTEM_CALLS.includes(driverError.syscall)) ||
    ('code' in driverError && NETWORK_ERROR_CODES.includes(driverError.code)) ||
    CONNECTION_MESSAGE_PATTERN.test(driverError.message)
  );
}

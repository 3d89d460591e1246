const SQLITE = /^SQLITE_(BUSY|LOCKED|IOERR|FULL|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
const NETWORK = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|ENOENT|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
/** Connection, login, deadlock, resource, shutdown and disk errors; a standby; a database that is gone or closed. */
const POSTGRES = /^((08|28|40|53|57|58)\w{3}|25006|25P03|3D000|55000)$/;
/** The driver gives these no code. */
const POSTGRES_DRIVER = /Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Whether the database could not be used just now, as against a fault in our own query. */
export function isOutage({ code = "", message }: { code?: string; message: string }): boolean {
  return [SQLITE, NETWORK, POSTGRES].some((codes) => codes.test(code)) || POSTGRES_DRIVER.test(message);
}

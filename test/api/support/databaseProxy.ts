import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** Starts a loopback TCP proxy to the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets = new Set();
  const faults = {
    isRefusing: false,
    /** A connection is closed when it sends this text. */
    disconnectOn: null,
  };

  const server = createServer({ noDelay: true }, downstream => {
    if (faults.isRefusing) {
      downstream.destroy();
      return;
    }
    const upstream = connect(target);
    const closeBoth = () => {
      sockets.delete(downstream);
      downstream.destroy();
      upstream.destroy();
    };
    sockets.add(downstream);
    upstream.on('error', closeBoth).on('close', closeBoth).pipe(downstream);
    downstream.on('error', closeBoth).on('close', closeBoth);
    downstream.on('data', chunk =>
      faults.disconnectOn && chunk.includes(faults.disconnectOn)
        ? closeBoth()
        : upstream.write(chunk),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.search = '';
  const closeConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    url: url.toString(),
    faults,
    closeConnections,
    async close() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}

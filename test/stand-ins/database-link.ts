import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

/** The network between a server and its test database, which can be made to pass nothing. */
export async function aDatabaseLink(databaseUrl: string) {
  const { host, port, user = '', password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let isStalled = false;

  function pass(from: Socket, to: Socket) {
    sockets.push(from);
    from.on('data', (bytes) => isStalled || to.write(bytes));
    from.on('end', () => isStalled || to.end()).on('error', () => to.destroy());
  }

  const link = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    pass(near, far);
    pass(far, near);
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    link.close();
    for (const socket of sockets) socket.destroy();
  });

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgres://${login}@127.0.0.1:${(link.address() as AddressInfo).port}/${database}`,
    stall: () => (isStalled = true),
  };
}

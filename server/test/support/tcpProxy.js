import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a loopback proxy whose address stays the same while its target stops and restarts. */
export async function startTcpProxy() {
  let targetUrl = null;
  const sockets = new Set();

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('close', () => sockets.delete(source));
    source.on('error', () => destination.destroy());
    source.pipe(destination);
  }

  const proxyServer = createServer((socket) => {
    if (!targetUrl) {
      socket.resetAndDestroy();
      return;
    }
    const { hostname, port } = new URL(targetUrl);
    const targetSocket = connect(port, hostname);
    forwardData(socket, targetSocket);
    forwardData(targetSocket, socket);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  /** Cuts the open connections, and resets new ones until the next `setTarget`. */
  function removeTarget() {
    targetUrl = null;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    host: `127.0.0.1:${proxyServer.address().port}`,
    setTarget(url) {
      targetUrl = url;
    },
    removeTarget,
    stop() {
      removeTarget();
      proxyServer.close();
    },
  };
}

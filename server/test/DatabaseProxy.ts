import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** A TCP proxy on loopback that simulates an outage of the PostgreSQL server behind it. */
export class DatabaseProxy {
  /** While true, connections stay open and all data is discarded, as in a network partition. */
  isUnresponsive = false;

  private port = 0;
  private readonly sockets = new Set();
  private readonly server = createServer({ allowHalfOpen: true }, downstream => {
    const { host, port } = new Client({ connectionString: this.databaseUrl });
    const upstream = connect(port, host);
    this.forwardData(downstream, upstream);
    this.forwardData(upstream, downstream);
  });

  constructor(databaseUrl) {
    this.databaseUrl = databaseUrl;
  }

  get url() {
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** After `close`, listens on the same port again. */
  async listen() {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = this.server.address().port;
  }

  /** Destroys open connections and refuses new ones. */
  close() {
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  private forwardData(source, destination) {
    this.sockets.add(source);
    source.on('data', chunk => this.isUnresponsive || destination.write(chunk));
    source.on('end', () => this.isUnresponsive || destination.end());
    source.on('error', () => destination.destroy());
  }
}

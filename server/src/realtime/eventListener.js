import { EventEmitter } from 'node:events';
import pg from 'pg';
import { buildConnectionOptions } from '../db/pool.js';
import { EVENT_CHANNEL } from './events.js';

const RECONNECT_DELAY_MS = 1000;

/** Holds the LISTEN connection. Emits 'event' for each notification and 'disconnect' on loss. */
export class EventListener extends EventEmitter {
  isConnected = false;
  #databaseUrl;
  #logger;
  #client;
  #reconnectTimer;

  constructor({ config, logger }) {
    super();
    this.#databaseUrl = config.databaseUrl;
    this.#logger = logger;
  }

  async connect() {
    this.#client = new pg.Client({
      ...buildConnectionOptions(this.#databaseUrl),
      application_name: 'palier-events',
    });
    this.#client.on('notification', ({ payload }) => this.emit('event', JSON.parse(payload)));
    this.#client.on('error', this.#logError);
    // pg emits 'end' after a lost connection and after a failed attempt alike.
    this.#client.once('end', this.#scheduleReconnect);

    await this.#client.connect();
    await this.#client.query(`LISTEN ${EVENT_CHANNEL}`);
    this.isConnected = true;
  }

  async close() {
    this.isConnected = false;
    clearTimeout(this.#reconnectTimer);
    this.#client.off('end', this.#scheduleReconnect);
    await this.#client.end();
  }

  #logError = (error) => {
    this.#logger.warn(`event listener connection failed: ${error.message}`);
  };

  #scheduleReconnect = () => {
    this.isConnected = false;
    this.emit('disconnect');
    this.#reconnectTimer = setTimeout(this.#attemptReconnect, RECONNECT_DELAY_MS);
  };

  #attemptReconnect = async () => {
    try {
      await this.connect();
    } catch (error) {
      this.#logger.warn(`event listener reconnection failed: ${error.message}`);
      // During a failover, a standby accepts the connection and refuses LISTEN.
      await this.#client.end();
    }
  };
}

import { EventEmitter } from 'node:events';

/** The socket's event names with no network behind them. A test answers on `server`, and calls `push`. */
export class LocalSocket extends EventEmitter {
  connected = false;
  server = new EventEmitter();

  push(event, payload?) {
    super.emit(event, payload);
    return this;
  }

  connect() {
    this.connected = true;
    return this.push('connect');
  }

  disconnect() {
    this.connected = false;
    return this.push('disconnect');
  }

  emit(event, ...args) {
    return this.server.emit(event, ...args);
  }

  off(event?, listener?) {
    return event ? super.off(event, listener) : this.removeAllListeners();
  }

  timeout() {
    return {
      emitWithAck: (event, input) =>
        new Promise((acknowledge) => this.emit(event, input, acknowledge)),
    };
  }
}

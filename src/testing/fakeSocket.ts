import { EventEmitter } from 'node:events';

class FakeSocket extends EventEmitter {
  active = true;
  connected = true;

  connect() {
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect() {
    this.connected = false;
    this.emit('disconnect', 'transport close');
    return this;
  }
}

export const fakeSocket = new FakeSocket().setMaxListeners(0);

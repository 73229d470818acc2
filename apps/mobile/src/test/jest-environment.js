const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Hands Node's network clients to jest-setup.ts, because the preset's clients send nothing. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetworkClients = { fetch, Headers, Request, Response, WebSocket };
  }
};

import { randomBytes } from 'node:crypto';
import type { RequestListener, ServerResponse } from 'node:http';

import { sendFile } from './file-response';
import { getReportedInfo, type StandInDevice } from './stand-in-device';

function sendJson(response: ServerResponse, body: unknown): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendPairingToken(response: ServerResponse, device: StandInDevice): void {
  if (!device.isInPairingMode) {
    response.writeHead(403).end();
    return;
  }
  const token = randomBytes(16).toString('hex');
  device.pairingTokens.add(token);
  sendJson(response, { token });
}

function sendListing(response: ServerResponse, device: StandInDevice): void {
  const files = device.files.map(({ name, sizeBytes, timestamp }) => ({
    name,
    sizeBytes,
    recordedAt: timestamp,
  }));
  sendJson(response, { files });
}

/** Serves `device` as docs/recorder-protocol.md specifies. */
export function createEarmarkListener(device: StandInDevice): RequestListener {
  return (request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const route = `${request.method ?? 'GET'} ${url.pathname}`;
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';

    if (route === 'GET /earmark/v1/info') {
      sendJson(response, getReportedInfo(device));
    } else if (route === 'POST /earmark/v1/pair') {
      sendPairingToken(response, device);
    } else if (!device.pairingTokens.has(token)) {
      response.writeHead(401).end();
    } else if (route === 'POST /earmark/v1/unpair') {
      device.pairingTokens.delete(token);
      response.writeHead(204).end();
    } else if (route === 'GET /earmark/v1/files') {
      sendListing(response, device);
    } else if (route === 'GET /earmark/v1/download') {
      const file = device.files.find(({ name }) => name === url.searchParams.get('name'));
      sendFile(response, file, request.headers.range);
    } else {
      response.writeHead(404).end();
    }
  };
}

import { AxiosError } from 'axios';

import { getErrorMessage } from './error-messages';
import { classifyErrorResponse, convertAxiosError, RequestError } from './request-error';

test.each([
  ['ECONNABORTED', '', 'timeout'],
  ['ERR_NETWORK', 'timeout', 'timeout'],
  ['ERR_NETWORK', 'Unable to resolve host', 'unreachable'],
  ['ERR_CANCELED', '', 'cancelled'],
])('classifies %s with native message "%s" as %s', (code, responseText, expectedKind) => {
  const error = convertAxiosError(new AxiosError('failed', code, undefined, { responseText }));

  expect(error).toMatchObject({ failure: { kind: expectedKind } });
});

test("shows the server's message for an unknown error code", () => {
  const failure = classifyErrorResponse(400, {
    error: { code: 'new_code', message: 'Try later.' },
  });

  expect(getErrorMessage(new RequestError(failure))).toBe('Try later.');
});

test("shows nothing of a proxy's error page", () => {
  const failure = classifyErrorResponse(502, '<h1>502 Bad Gateway</h1>');

  expect(getErrorMessage(new RequestError(failure))).toMatch(/^The server isn't answering/);
});

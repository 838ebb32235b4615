/** Asks for a code, and reads it from the inbox. */
export async function emailedCode({stranger, inbox}, email) {
  await stranger.post('/auth/code/request', {email});
  return inbox.codeFor(email);
}

/** The whole answer to a right code: `{status, headers, body}`. */
export async function proveEmail(server, email, options) {
  const code = await emailedCode(server, email);
  return server.stranger.call('POST', '/auth/code/verify', {
    email,
    code,
    ...options,
  });
}

export const otherThan = (code) => (code === '000000' ? '000001' : '000000');

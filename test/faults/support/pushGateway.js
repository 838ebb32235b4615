// The PUSH_GATEWAY module of each server process. It posts to pushService.js.
export default {
  async send(userId, title, body, {link}) {
    const response = await fetch(process.env.PUSH_SERVICE_URL, {
      method: 'POST',
      body: JSON.stringify({userId, title, link}),
    });
    if (!response.ok)
      throw new Error(`The push service returned status ${response.status}.`);
  },
};

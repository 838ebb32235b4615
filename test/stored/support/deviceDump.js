export async function dumpDevice({credentials, storage}) {
  const values = {};
  for (const key of (await storage.getAllKeys()).sort())
    values[key] = await storage.getItem(key);
  return {token: await credentials.load(), values};
}

export async function restoreDevice({credentials, storage}, {token, values}) {
  await credentials.save(token);
  for (const [key, value] of Object.entries(values))
    await storage.setItem(key, value);
}

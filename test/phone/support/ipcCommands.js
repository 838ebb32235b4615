/** The child's half of backend.js: answers each `{command, args}` with that command's result. */
export function serveCommands({url, commands, stop}) {
  process.on('message', async ({command, args}) =>
    process.send({result: await commands[command](...args)}),
  );
  process.on('disconnect', stop);
  process.send({result: url});
}

import {createPhoneDevice} from '../../../phone/index.js';
import {contract, TOKEN} from '../../device/contract.js';
import {startDeviceServer} from '../../device/server.js';
import {phone} from '../support/phone.js';

let server;
beforeAll(async () => {
  server = await startDeviceServer();
});
afterAll(() => server.close());

const user = {
  willChoose: (file) => (phone.nextFile = file),
  goOffline: () => phone.setOnline(false),
  paste: () => phone.clipboard,
  receivedFile() {
    const [{name, bytes}] = phone.sharedFiles;
    return {name, text: String(Buffer.from(bytes))};
  },
};

test.each(contract)('the phone’s Device $name', async ({steps, expected}) => {
  await createPhoneDevice().credentials.save(TOKEN);
  let result;
  for (const step of steps) {
    const device = createPhoneDevice({serverUrl: server.url});
    await device.credentials.load();
    result = await step({device, user}, result);
  }
  expect(result).toEqual(expected);
});

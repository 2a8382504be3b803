import { createHttpTransport } from "../../app/src/services/api/httpTransport.js";
import {
  newLogin,
  openDevice,
  registerAccount,
} from "../../test/support/device.js";

/** An account on the server that holds these `{ entity, id, fields }`. Gives its login. */
export async function seedAccount(server, edits) {
  const transport = createHttpTransport({ serverUrl: server.url });
  const login = newLogin();
  const device = await openDevice({
    transport,
    tokens: await registerAccount(transport, login),
  });
  await device.records.save(edits);
  await device.sync.run();
  const { pending, failed } = await device.sync.status();
  await device.close();
  if (pending + failed > 0)
    throw new Error(`${pending + failed} records were not stored`);
  return login;
}

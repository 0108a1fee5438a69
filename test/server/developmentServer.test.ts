import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";

import { CHART_INDEX_PATH } from "@/api/chartSchemas";

import { startDevelopmentServer } from "../../dev/server/startDevelopmentServer";

it("warns in one line without PostgreSQL, and still serves charts", async () => {
  const listener = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(listener, "listening");
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();

  const server = await startDevelopmentServer({
    port: 0,
    databaseUrl: `postgres://postgres@127.0.0.1:${(listener.address() as AddressInfo).port}/limpkin_dev`,
    chartFiles: { readIndex: async () => "{}", readLakeChart: async () => null },
  });
  const { status } = await fetch(server.url + CHART_INDEX_PATH);
  await server.close();
  listener.close();

  expect(status).toBe(200);
  expect(warnSpy.mock.calls).toEqual([[expect.stringMatching(/^No PostgreSQL.*$/)]]);
});

import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { z } from "zod";

import { createHttpClient, NetworkError } from "@/api/httpClient";

import { createSimulatedSystem } from "../../dev/simulator/simulatedSystem";

let server: Server;

async function createClient(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const system = createSimulatedSystem({
    serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
  return { ...system, ...createHttpClient(system) };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it("encodes the query", async () => {
  const { requestJson } = await createClient((request, response) =>
    response.end(JSON.stringify(request.url)),
  );
  expect(await requestJson("/search", z.string(), { query: { q: "a&b é" } })).toBe("/search?q=a%26b+%C3%A9");
});

it.each<[string, RequestListener]>([
  ["no response", () => undefined],
  ["a body that stalls", (_request, response) => response.write("[")],
])("times out at 15 s on %s", async (_description, handleRequest) => {
  const { requestJson, clock } = await createClient(handleRequest);
  const request = requestJson("/points", z.unknown());
  await once(server, "request");
  clock.advance(15_000);
  await expect(request).rejects.toThrow(new NetworkError("GET /points failed: no response in 15000 ms"));
});

it("rejects with NetworkError when the connection drops", async () => {
  const { requestJson } = await createClient((request) => request.socket.destroy());
  await expect(requestJson("/points", z.unknown())).rejects.toThrow(NetworkError);
});

it("keeps the status of an error page that is not JSON", async () => {
  const { requestJson } = await createClient((_request, response) => response.writeHead(502).end("<html>"));
  await expect(requestJson("/points", z.unknown())).rejects.toMatchObject({ statusCode: 502 });
});

it("rejects a body that does not match the schema", async () => {
  const { requestJson } = await createClient((_request, response) => response.end("{}"));
  await expect(requestJson("/points", z.array(z.unknown()))).rejects.toThrow(z.ZodError);
});

// Usage: npm run server
import closeWithGrace from "close-with-grace";

import { openChartDirectory } from "../charts/chartFiles";
import { parseConfiguration, serverConfigurationSchema } from "../configuration";
import { createServer } from "../createServer";
import { readGazetteer } from "../search/gazetteer";
import { createPlaceIndex } from "../search/placeIndex";
import { openMigratedDatabase } from "./openMigratedDatabase";
import { runCommand } from "./runCommand";

const SHUTDOWN_TIMEOUT_MS = 15_000;

runCommand(async () => {
  const configuration = parseConfiguration(serverConfigurationSchema, process.env);
  const chartDirectory = configuration.CHART_OUTPUT_DIR;
  const server = createServer({
    connection: await openMigratedDatabase(configuration.DATABASE_URL),
    placeIndex: createPlaceIndex(readGazetteer()),
    chartFiles: chartDirectory ? openChartDirectory(chartDirectory) : undefined,
    smtpUrl: configuration.SMTP_URL,
    mailFrom: configuration.MAIL_FROM,
    trustedProxies: configuration.TRUSTED_PROXIES,
    log: { level: "info" },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ signal, err }) => {
    if (err) server.log.error({ err }, "shutting down after an uncaught error");
    else server.log.info({ signal }, "shutting down");
    await server.close();
  });
  await server.listen({ port: configuration.PORT, host: configuration.HOST });
});

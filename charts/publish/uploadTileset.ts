/// <reference types="mapbox__mapbox-sdk" />
import { readFile } from "node:fs/promises";
import { setTimeout as delay } from "node:timers/promises";

import type { MapiRequest } from "@mapbox/mapbox-sdk/lib/classes/mapi-request";
import type { UploadsService } from "@mapbox/mapbox-sdk/services/uploads";
import { AwsClient } from "aws4fetch";
import { z } from "zod";

/** The region of Mapbox's staging bucket. */
const STAGING_REGION = "us-east-1";
const STAGING_RETRY_COUNT = 3;

const credentialsSchema = z.object({
  url: z.url(),
  accessKeyId: z.string(),
  secretAccessKey: z.string(),
  sessionToken: z.string(),
});
const uploadSchema = z.object({ id: z.string(), complete: z.boolean(), error: z.string().nullish() });

export interface TilesetUpload {
  filePath: string;
  tilesetId: string;
  name: string;
}

export interface PollingOptions {
  intervalMs: number;
  timeoutMs: number;
}

async function sendRequest<Body>(request: MapiRequest, schema: z.ZodType<Body>): Promise<Body> {
  // The SDK rejects with a plain object that holds the request, access token included, so it is not kept.
  const response = await request.send().catch((error: { statusCode?: number; message?: string }) => {
    const status = error.statusCode ? ` with HTTP ${error.statusCode}` : "";
    throw new Error(`Mapbox request failed${status}: ${error.message}`);
  });
  return schema.parse(response.body);
}

/** Returns the URL of the staged file. */
async function stageFile(uploads: UploadsService, filePath: string): Promise<string> {
  const body = await readFile(filePath);
  const { url, ...credentials } = await sendRequest(uploads.createUploadCredentials(), credentialsSchema);
  const s3 = new AwsClient({
    ...credentials,
    service: "s3",
    region: STAGING_REGION,
    retries: STAGING_RETRY_COUNT,
  });
  const response = await s3.fetch(url, { method: "PUT", body });
  if (!response.ok) throw new Error(`Staging on S3 failed with HTTP ${response.status}`);
  return url;
}

/** Creates or replaces a tileset with Mapbox's Uploads API, and waits until Mapbox has processed it. */
export async function uploadTileset(
  uploads: UploadsService,
  { filePath, tilesetId, name }: TilesetUpload,
  { intervalMs, timeoutMs }: PollingOptions,
): Promise<void> {
  const url = await stageFile(uploads, filePath);
  let upload = await sendRequest(uploads.createUpload({ tileset: tilesetId, url, name }), uploadSchema);
  for (let waitedMs = 0; !upload.complete && !upload.error; waitedMs += intervalMs) {
    if (waitedMs >= timeoutMs) throw new Error(`Upload ${upload.id} was not complete after ${timeoutMs} ms`);
    await delay(intervalMs);
    upload = await sendRequest(uploads.getUpload({ uploadId: upload.id }), uploadSchema);
  }
  if (upload.error) throw new Error(`Mapbox rejected the file: ${upload.error}`);
}

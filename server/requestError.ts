import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";

import type { ErrorBody } from "@/api/errorBody";

/** A failure whose status and message are meant for the client. */
export class RequestError extends Error {
  readonly field?: string;

  constructor(
    readonly statusCode: number,
    message: string,
    options: ErrorOptions & { field?: string } = {},
  ) {
    super(message, options);
    this.field = options.field;
  }
}

function describeValidationError({ issues: [issue] }: ZodError): ErrorBody {
  const field = String(issue?.path[0] ?? "body");
  return { message: `${field}: ${issue?.message}`, field };
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof ZodError) {
    reply.code(400).send(describeValidationError(error));
    return;
  }

  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error.cause ?? error }, "request failed");
  const body: ErrorBody =
    error instanceof RequestError
      ? { message: error.message, field: error.field }
      : { message: statusCode < 500 ? error.message : "Internal server error" };
  reply.code(statusCode).send(body);
}

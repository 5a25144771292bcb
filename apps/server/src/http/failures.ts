import { ApiError, errorStatuses } from '@asthma-diary/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function refusalOf(error: FastifyError, request: FastifyRequest): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new ApiError('tooLarge', `The body is over ${request.routeOptions.bodyLimit} bytes.`);
  if (statusCode === 415) return new ApiError('unsupportedMediaType', 'The body must be application/json.');
  return statusCode < 500 ? new ApiError('invalidRequest', error.message) : undefined;
}

export function sendFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error, request);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { code, message, retryAfterSeconds } =
    refusal ?? new ApiError('unavailable', 'The server cannot do this at the moment. Try again.');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(errorStatuses[code]).send({ error: code, message });
}

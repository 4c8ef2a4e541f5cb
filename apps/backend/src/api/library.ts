import { LANGUAGES } from '@desktide/shared/content/languages';
import { ERROR_STATUS } from '@desktide/shared/schemas/errors';
import type { LibraryList } from '@desktide/shared/schemas/library';
import { type ErrorRequestHandler, type Request, type RequestHandler, Router } from 'express';
import { z } from 'zod/v3';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { authorizeFile, createFileAddress, type FileRequest } from '../services/library/access';
import { renderExpiredLinkPage } from '../services/library/expiredLinkPage';
import { listItems } from '../services/library/items';
import { validateInput } from './body';
import { accountOf, signedIn } from './guards';

const fileRequestSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES).default('vi'),
  expires: z.string().optional(),
  signature: z.string().optional(),
});

function parseFileRequest({ query, params }: Request): FileRequest {
  return validateInput({ ...query, ...params }, fileRequestSchema);
}

/** Media players expect an empty 416 response. `sendFile` has already set `Content-Range`. */
const handleUnsatisfiableRange: ErrorRequestHandler = (error, _request, response, next) => {
  if (error.status === 416) response.status(416).end();
  else next(error);
};

/** A browser that navigates to an expired URL gets an HTML page. Other clients get the JSON error. */
const handleExpiredSignature: ErrorRequestHandler = (error, request, response, next) => {
  const isSignatureError = error instanceof ApiError && error.code === 'premium_required';
  if (!isSignatureError || request.accepts('json', 'html') !== 'html') return next(error);
  const { language } = parseFileRequest(request);
  response.status(ERROR_STATUS.premium_required).send(renderExpiredLinkPage(language));
};

export function createLibraryRouter(context: Context): Router {
  const handleFileRequest: RequestHandler = async (request, response) => {
    const { path, mimeType } = await authorizeFile(context, parseFileRequest(request));
    response.sendFile(path, {
      root: context.contentDirectory,
      // `path` was validated by the publish command, and may have a segment that starts with a dot.
      dotfiles: 'allow',
      headers: { 'Content-Type': mimeType, 'Cache-Control': 'private, no-cache' },
    });
  };

  return Router()
    .get('/library', signedIn(context), async (_request, response) => {
      response.json({ items: await listItems(context) } satisfies LibraryList);
    })
    .get('/library/:id/address', signedIn(context), async (request, response) => {
      response.json(await createFileAddress(context, accountOf(response), parseFileRequest(request)));
    })
    .get('/library/:id/file', handleFileRequest, handleExpiredSignature)
    .use(handleUnsatisfiableRange);
}

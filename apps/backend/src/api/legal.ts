import { language } from '@desktide/shared/schemas/fields';
import { type RequestHandler, Router } from 'express';
import { renderLegalPage, type LegalText } from '../services/legal/page';
import { PRIVACY } from '../services/legal/privacy';
import { TERMS } from '../services/legal/terms';

export function legalRoutes(contact?: string): Router {
  function show(text: LegalText): RequestHandler {
    return (request, response) => {
      const wanted = request.query.lang ?? request.acceptsLanguages('en', 'vi');
      response
        .vary('Accept-Language')
        .send(renderLegalPage(text, language.safeParse(wanted).data ?? 'en', contact));
    };
  }
  return Router().get('/privacy', show(PRIVACY)).get('/terms', show(TERMS));
}

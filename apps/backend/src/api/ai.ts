import { chatRequest, documentRequest, insightsRequest, stepsRequest } from '@desktide/shared/schemas/ai';
import { Router } from 'express';
import type { Context } from '../core/context';
import { answerQuestion, findStruggles, readDocument, suggestSteps } from '../services/ai/tasks';
import { bodyOf, receiveBody } from './body';
import { accountOf, premiumOnly, signedIn } from './guards';

export function aiRoutes(context: Context): Router {
  const guards = [signedIn(context), premiumOnly(context), receiveBody(192 * 1024)];
  return Router()
    .post('/ai/chat', ...guards, async (request, response) => {
      response.json(await answerQuestion(context, accountOf(response).id, bodyOf(request, chatRequest)));
    })
    .post('/ai/insights', ...guards, async (request, response) => {
      response.json(await findStruggles(context, accountOf(response).id, bodyOf(request, insightsRequest)));
    })
    .post('/ai/steps', ...guards, async (request, response) => {
      response.json(await suggestSteps(context, accountOf(response).id, bodyOf(request, stepsRequest)));
    })
    .post('/ai/document', ...guards, async (request, response) => {
      response.json(await readDocument(context, accountOf(response).id, bodyOf(request, documentRequest)));
    });
}

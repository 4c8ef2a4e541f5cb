import { planReply, type PlanReply } from '@desktide/shared/schemas/billing';
import { parseReply, type Api } from './client';

/** With a null `proof`, returns the plan that the server already has. */
export async function postProof(api: Api, proof: string | null): Promise<PlanReply> {
  return parseReply(planReply, await api({ method: 'POST', url: '/billing/proof', data: { proof } }));
}

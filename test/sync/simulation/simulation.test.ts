import fc from 'fast-check';
import { test } from 'vitest';
import { sharedServer } from '../../../apps/backend/test/support/servers';
import { syncInOrder } from '../support/device';
import { expectAccountIsolation, expectConvergence, expectNoDataLoss } from './invariants';
import { OPERATIONS } from './operations';
import { createSimulationState, DEVICE_COUNT, installSlowCommitTrigger } from './state';

const STEP_COUNT = 120;
const RUN_COUNT = Number(process.env.RUNS ?? 4);
const FIRST_SEED = fc.readConfigureGlobal().seed!;
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

const server = await sharedServer();
await installSlowCommitTrigger(server);

const stepArbitrary = fc.record({
  runOperation: fc.oneof(...OPERATIONS.map(({ run, weight }) => ({ arbitrary: fc.constant(run), weight }))),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(),
});

test.each(SEEDS)('three devices converge with nothing lost or revived (seed %i)', async (seed) => {
  const state = await createSimulationState(server);
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });

  for (const { runOperation, deviceIndex, choice } of steps) {
    await runOperation({
      state,
      device: state.devices[deviceIndex]!,
      pickOne: (options) => options[choice % options.length]!,
    });
  }
  await syncInOrder(...state.devices, ...state.devices);

  await expectConvergence(state);
  await expectNoDataLoss(state);
  await expectAccountIsolation(state);
});

import { HOUR } from '@desktide/backend/core/durations';
import { checkIn, topicStep } from '../../support/records';
import type { TestAccount } from '../support/account';
import { createBackup, restoreBackup } from '../support/backup';
import { syncInOrder, type SyncDevice } from '../support/device';
import { NETWORK_FAULTS, REJECTED_NOTE, respondWithHtml } from '../support/proxy';
import { extractMarker, SLOW_COMMIT_SUFFIX, type SimulationState } from './state';

interface Step {
  state: SimulationState;
  device: SyncDevice;
  /** A seeded choice. */
  pickOne<T>(options: readonly T[]): T;
}

async function addEntry({ state, device }: Step, suffix = '') {
  const marker = state.createMarker();
  const id = await device.addEntry(marker + suffix);
  const { updatedAt } = await device.readRecord(id);
  state.versions.push({ id, updatedAt, marker, device });
}

/** Edits an entry, or deletes it if `marker` is null. Only the oldest three qualify, to provoke conflicts. */
async function changeEntry({ state, device, pickOne }: Step, marker: string | null) {
  const bodies = new Map<string, any>((await device.readRecords()).map(({ id, body }) => [id, body]));
  const ids = [...new Set(state.versions.map(({ id }) => id))];
  const id = pickOne(ids.filter((candidate) => bodies.get(candidate)?.kind === 'checkin').slice(0, 3));
  if (!id) return;

  await (marker ? device.editEntry(id, marker) : device.journal.entries.remove(id));
  const { updatedAt } = await device.readRecord(id);
  state.versions.push({ id, updatedAt, marker, device, parentMarker: extractMarker(bodies.get(id)) });
}

const editEntry = (step: Step) => changeEntry(step, step.state.createMarker());

const deleteEntry = (step: Step) => changeEntry(step, null);

const runSync = ({ device }: Step) => syncInOrder(device);

/** The clock moves only here, which makes equal timestamps common. */
function advanceClock({ state }: Step) {
  state.nowMs += HOUR;
}

function skewClock({ state, device, pickOne }: Step) {
  state.clockSkewsMs[state.devices.indexOf(device)] = pickOne([0, 0, -2, 2, -9000, 9000]) * HOUR;
}

function injectNetworkFault({ device, pickOne }: Step) {
  return device.runSync(pickOne(Object.values(NETWORK_FAULTS)));
}

function delayRequest({ state, device }: Step) {
  return device.runSync((forwardRequest) => {
    state.delayedRequests.push(forwardRequest);
  });
}

async function deliverDelayedRequest({ state }: Step) {
  const forwardRequest = state.delayedRequests.shift();
  if (forwardRequest) await (await forwardRequest()).text();
}

async function changeEntryDuringSync(step: Step) {
  const applyChange = step.pickOne([editEntry, editEntry, editEntry, deleteEntry]);
  await editEntry(step);
  await step.device.runSync((forwardRequest) => forwardRequest().finally(() => applyChange(step)));
}

/** While one device's push is uncommitted, a second device pushes and a third pulls. */
async function raceSlowCommit(step: Step) {
  const [writer, reader] = step.state.devices.filter((device) => device !== step.device);
  await addEntry(step, SLOW_COMMIT_SUFFIX);
  await addEntry({ ...step, device: writer! });
  await step.device.runSync(async (forwardRequest) => {
    const [response] = await Promise.all([forwardRequest(), syncInOrder(writer!, reader!)]);
    return response;
  });
}

async function restartAppDuringSync({ device }: Step) {
  let restart: Promise<void> | undefined;
  await device.runSync((forwardRequest) => forwardRequest().finally(() => (restart = device.restart())));
  await restart;
}

async function fillDiskDuringSync({ device }: Step) {
  const { databases } = device.services;
  databases.before = async (sql) => {
    if (sql.includes('INTO records')) throw new Error('database or disk is full');
  };
  await device.runSync();
  databases.before = async () => {};
}

function addEntryWithInvalidUnicode(step: Step) {
  return addEntry(step, step.pickOne([' a\0b', ' \ud83d', ' \udc00\0']));
}

async function addRejectedEntry({ state, device }: Step) {
  state.rejectedRecords.push({ id: await device.addEntry(REJECTED_NOTE), device });
}

/** `device` pulls the record at once, so that a restore cannot remove its only copy. */
async function pushThroughApi({ state, device }: Step, record) {
  await state.account.api.sync([record]);
  state.versions.push({ ...record, marker: extractMarker(record.body), device: null });
  await syncInOrder(device);
}

function pushStepWithoutTopic(step: Step) {
  return pushThroughApi(step, topicStep({ text: step.state.createMarker() }));
}

function pushUnknownField(step: Step) {
  const entry = checkIn({ note: step.state.createMarker(), weather: 'rain' });
  step.state.idsWithUnknownField.add(entry.id);
  return pushThroughApi(step, entry);
}

function pushUnknownType(step: Step) {
  return pushThroughApi(step, { ...checkIn(), type: 'voiceNote', body: { text: step.state.createMarker() } });
}

async function backUpServer({ state }: Step) {
  state.backup = await createBackup(state.server, state.account.id);
}

function restoreServer({ state }: Step) {
  return restoreBackup(state.server, state.backup);
}

async function pushSameIdAsOtherAccount({ state, pickOne }: Step) {
  const record = checkIn({ id: pickOne(state.versions)?.id, updatedAt: Date.UTC(2100, 0), createdAt: 0 });
  await state.otherAccount.api.sync([record]);
  state.otherAccountRecords.set(record.id, record);
}

async function replaceSession(device: SyncDevice, account: TestAccount) {
  await device.runSync(respondWithHtml(401));
  await device.waitForSignOut();
  await device.app.session.begin(await account.createSession());
}

async function syncAsOtherAccount({ state, device }: Step) {
  await replaceSession(device, state.otherAccount);
  await syncInOrder(device);
  await replaceSession(device, state.account);
}

/** Every operation, with its relative frequency. */
export const OPERATIONS: { run(step: Step): unknown; weight: number }[] = [
  { run: addEntry, weight: 4 },
  { run: editEntry, weight: 14 },
  { run: deleteEntry, weight: 3 },
  { run: runSync, weight: 8 },
  { run: advanceClock, weight: 3 },
  { run: skewClock, weight: 2 },
  { run: injectNetworkFault, weight: 4 },
  { run: delayRequest, weight: 1 },
  { run: deliverDelayedRequest, weight: 1 },
  { run: changeEntryDuringSync, weight: 3 },
  { run: raceSlowCommit, weight: 1 },
  { run: restartAppDuringSync, weight: 1 },
  { run: fillDiskDuringSync, weight: 1 },
  { run: addEntryWithInvalidUnicode, weight: 1 },
  { run: addRejectedEntry, weight: 1 },
  { run: pushStepWithoutTopic, weight: 1 },
  { run: pushUnknownField, weight: 1 },
  { run: pushUnknownType, weight: 1 },
  { run: backUpServer, weight: 1 },
  { run: restoreServer, weight: 1 },
  { run: pushSameIdAsOtherAccount, weight: 1 },
  { run: syncAsOtherAccount, weight: 1 },
];

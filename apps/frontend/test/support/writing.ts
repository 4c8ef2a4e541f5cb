import { vi } from 'vitest';
import { putVersions } from '../../src/db/rows';
import { openDevice } from './device';

/** A device whose clock and zone a test moves, with short ways to write in its journal and read it. */
export async function openWriter(zone = 'Asia/Ho_Chi_Minh', services = {}) {
  vi.stubEnv('TZ', zone);
  let now = new Date('2027-01-12T09:00').getTime();
  const device = await openDevice({ ...services, now: () => now });
  const today = () => device.app.clock.today.get();

  const writer = Object.assign(device, {
    today,
    /** Sets the clock to a local time in 2027, given as `MM-DD HH:mm`, or to one with its year. */
    at(local) {
      now = new Date(local.length > 11 ? local : `2027-${local}`).getTime();
      return writer;
    },
    flyTo: (other) => vi.stubEnv('TZ', other),
    async checkIn(fields = {}) {
      const form = { ...device.journal.entries.newForm('checkin'), mood: 3, ...fields };
      await device.journal.entries.add(form);
      return form.id;
    },
    /** Puts built records in the journal as they are. */
    store: (records) => putVersions(device.services.databases.connection, records, 'synced'),
    reflectionForm: (fields = {}) => ({
      ...device.journal.entries.newForm('reflection'),
      title: 'Demo',
      moment: 'We showed it.',
      takeaway: 'Ask first',
      ...fields,
    }),
    entry: (id) => device.journal.entries.byId(id).read(),
    async edit(id, fields) {
      const original = await writer.entry(id);
      await device.journal.entries.edit({ ...original, ...fields }, original);
    },
    all: () => device.journal.entries.between('0000', '9999').read(),
    dates: async () => (await writer.all()).map((entry) => entry.occurredOn),
    streak: () => device.journal.insights.streak(today()).read(),
    findings: () => device.journal.insights.findings(today()).read(),
  });
  return writer;
}

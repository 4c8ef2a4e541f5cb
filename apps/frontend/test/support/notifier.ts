/** A phone's notification system, whose user gives `answer` when asked for permission. */
export function testNotifier() {
  const phone = {
    status: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    timesInSettings: 0,
    pending: [],
    shown: [],
    tap: (_id) => {},
    /** Shows what is due by that local time, and returns it. */
    deliver(local) {
      const due = phone.pending.filter(({ at }) => at <= new Date(local).getTime());
      phone.pending = phone.pending.filter((one) => !due.includes(one));
      phone.shown.push(...due);
      return due.sort((a, b) => a.at - b.at);
    },

    permission: async () => phone.status,
    async askPermission() {
      phone.timesAsked++;
      if (phone.status === 'undetermined') phone.status = phone.answer;
    },
    openSettings: async () => void phone.timesInSettings++,
    nameChannel: async () => {},
    scheduled: async () => phone.pending.map(({ id }) => id),
    schedule: async (notification) => void phone.pending.push(notification),
    cancel: async (id) => void (phone.pending = phone.pending.filter((one) => one.id !== id)),
    dismissAll: async () => void (phone.shown = []),
    onTap(listener) {
      phone.tap = listener;
      return () => {};
    },
  };
  return phone;
}

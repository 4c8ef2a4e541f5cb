import type { App } from './fixtures';

/** Empties the body of every pushed record, so that the server rejects it. */
export function invalidatePushedRecords({ page }: App) {
  return page.route('**/sync', (route) => {
    const { cursor, records } = route.request().postDataJSON();
    return route.continue({
      postData: { cursor, records: records.map((record: object) => ({ ...record, body: {} })) },
    });
  });
}

/** Fails the next SQLite query that contains `sqlFragment`, with `messageText` in the error's message. */
export function failNextQuery({ page }: App, fault: { sqlFragment: string; messageText: string }) {
  return page.evaluate(({ sqlFragment, messageText }) => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = new Proxy(postMessage, {
      apply(_target, worker, [message]) {
        if (message.data?.source?.includes(sqlFragment)) {
          message.data.source = `SELECT ${messageText}`;
          Worker.prototype.postMessage = postMessage;
        }
        postMessage.call(worker, message);
      },
    });
  }, fault);
}

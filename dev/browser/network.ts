import {observed} from '../../src/tasks/Observed';
import type {Observed} from '../../src/tasks/Observed';
import type {Conditions} from '../standIns/conditions';

/** Firebase reaches its servers by `fetch` and `XMLHttpRequest`. Both fail once the signal aborts. */
const cutRequestsWith = (cut: () => AbortSignal): void => {
  const {fetch} = window;
  window.fetch = (input, init) =>
    fetch(input, {
      ...init,
      signal: AbortSignal.any(init?.signal ? [cut(), init.signal] : [cut()]),
    });

  window.XMLHttpRequest = class extends XMLHttpRequest {
    private failed = false;

    get readyState(): number {
      return this.failed ? this.DONE : super.readyState;
    }

    send(body?: XMLHttpRequestBodyInit): void {
      const signal = cut();
      if (signal.aborted) {
        setTimeout(() => {
          this.failed = true;
          this.dispatchEvent(new Event('readystatechange'));
        });
        return;
      }
      const abort = (): void => this.abort();
      signal.addEventListener('abort', abort);
      this.addEventListener('loadend', () =>
        signal.removeEventListener('abort', abort),
      );
      super.send(body);
    }
  };
};

/** Makes airplane mode end this page's open requests and refuse new ones. Tells whether it is online. */
export const switchableNetwork = (
  conditions: Observed<Conditions>,
): Observed<boolean> => {
  const online = observed(true);
  let connection = new AbortController();
  cutRequestsWith(() => connection.signal);

  const update = (): void => {
    const connected = navigator.onLine && !conditions.get().airplaneMode;
    if (connected === online.get()) {
      return;
    }
    if (connected) {
      connection = new AbortController();
    } else {
      connection.abort(new TypeError('Failed to fetch'));
    }
    online.set(connected);
  };
  update();
  conditions.subscribe(update);
  window.addEventListener('online', update);
  window.addEventListener('offline', update);
  return online;
};

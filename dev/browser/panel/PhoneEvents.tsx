import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {PHONE_EVENT} from '../phoneEvents';
import type {PhoneEvent} from '../phoneEvents';

const SHOWN = 5;

const WORDS: Record<PhoneEvent['kind'], string> = {
  openSettings: 'Open Settings',
  openLink: 'Open a link',
  shareText: 'Share text',
  vibrate: 'Vibrate',
  keepRunning: 'Keep running in the background',
  stopRunning: 'Stop running in the background',
};

const PhoneEvents = (): ReactElement => {
  const [events, setEvents] = useState<PhoneEvent[]>([]);

  useEffect(() => {
    const note = (event: Event): void => {
      const {detail} = event as CustomEvent<PhoneEvent>;
      setEvents(earlier => [detail, ...earlier].slice(0, SHOWN));
    };
    window.addEventListener(PHONE_EVENT, note);
    return () => window.removeEventListener(PHONE_EVENT, note);
  }, []);

  return (
    <section>
      <h2>Asked of the system</h2>
      {events.length === 0 && (
        <small>Vibrations, links and shared text appear here.</small>
      )}
      {events.map(({kind, detail}, index) => (
        <p key={index}>
          {WORDS[kind]}
          <small>{detail}</small>
        </p>
      ))}
    </section>
  );
};

export default PhoneEvents;

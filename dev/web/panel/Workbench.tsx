import {
  APP_PATH,
  firstDayOf,
  formats,
  SERVER_TIME_HEADER,
  seoulInstant,
  seoulMonth,
  shiftMonth,
} from '@hoopbell/domain';
import { Fragment, useEffect, useRef, useState } from 'react';
import { CARDS } from '../../cards';
import { LOGIN_GUIDE, PASSWORD } from '../../logins';
import type { Sent } from '../../server/outbox';
import './panel.css';

const POLL_MS = 2000;
const INBOX_SHOWN = 30;

const ask = (method: string, path: string, body?: object) =>
  fetch(`/dev/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

function useServer() {
  const [state, setState] = useState<{ now: string; inbox: Sent[] }>();
  useEffect(() => {
    async function read() {
      const response = await ask('GET', 'outbox');
      const { items } = (await response.json()) as { items: Sent[] };
      return {
        now: response.headers.get(SERVER_TIME_HEADER) ?? '',
        inbox: items.slice(-INBOX_SHOWN).reverse(),
      };
    }
    const poll = () => read().then(setState, () => setState(undefined));
    const timer = setInterval(poll, POLL_MS);
    void poll();
    return () => clearInterval(timer);
  }, []);
  return state;
}

const Copy = ({ text }: { text: string }) => (
  <button
    type="button"
    className="copy"
    title="Copy"
    onClick={() => navigator.clipboard.writeText(text)}
  >
    {text}
  </button>
);

/** The app in a frame the size of a phone or a laptop, with what a developer needs beside it. */
export function Workbench() {
  const server = useServer();
  const [device, setDevice] = useState(
    location.hash === '#laptop' ? 'laptop' : 'phone',
  );
  const phone = useRef<HTMLIFrameElement>(null);

  async function travelTo(now: Date) {
    await ask('PUT', 'clock', { now });
    await ask('POST', 'jobs');
    phone.current?.contentWindow?.location.reload();
  }

  return (
    <main className={`workbench ${device}`}>
      <nav aria-label="Device">
        {['phone', 'laptop'].map(each => (
          <a
            key={each}
            href={`#${each}`}
            aria-current={each === device}
            onClick={() => setDevice(each)}
          >
            {each}
          </a>
        ))}
      </nav>
      <iframe
        ref={phone}
        title="HoopBell"
        src={`${APP_PATH}/`}
        allow="camera"
      />
      <aside>
        <section>
          <h2>Test logins</h2>
          <p>
            <Copy text={PASSWORD} /> is the password of all
          </p>
          {LOGIN_GUIDE.map(({ heading, logins }) => (
            <Fragment key={heading}>
              <h3>{heading}</h3>
              {logins.map(({ phone: number, kind, name }) => (
                <p key={number}>
                  <Copy text={number} /> <b>{kind}</b> {name}
                </p>
              ))}
            </Fragment>
          ))}
        </section>
        <section>
          <h2>Test cards</h2>
          {CARDS.map(({ number, outcome }) => (
            <p key={number}>
              <Copy text={number} /> {outcome}
            </p>
          ))}
        </section>
        <section>
          <h2>Clock</h2>
          <p>
            <b>
              {server
                ? `${formats.en.moment(server.now)} in Seoul`
                : 'The server is not answering'}
            </b>
          </p>
          <form
            action={form =>
              travelTo(new Date(`${String(form.get('now'))}+09:00`))
            }
          >
            <input
              required
              name="now"
              type="datetime-local"
              aria-label="Time in Seoul"
            />
            <button>Set</button>
            <button type="button" onClick={() => travelTo(new Date())}>
              Real time
            </button>
          </form>
          {server && (
            <button
              className="primary"
              onClick={() =>
                travelTo(
                  seoulInstant(
                    firstDayOf(shiftMonth(seoulMonth(server.now), 1)),
                    '09:00',
                  ),
                )
              }
            >
              Run the 1st-of-month charge
            </button>
          )}
        </section>
        <section>
          <h2>Mail, SMS and pushes</h2>
          {server?.inbox.length === 0 && (
            <p>Nothing has been sent yet. Codes and notices appear here.</p>
          )}
          {server?.inbox.map(({ channel, to, text }, index) => (
            <article key={index}>
              <b>{channel}</b> to {to}
              <pre>{text}</pre>
            </article>
          ))}
        </section>
      </aside>
    </main>
  );
}

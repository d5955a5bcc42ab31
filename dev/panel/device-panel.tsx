import { useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DAY_MS } from '@/constants/durations';
import { LOCK_TIMEOUT_MS } from '@/constants/limits';
import type { DeviceControls } from '../browser/device-controls';

const SWITCHES = [
  ['isOffline', 'Airplane mode'],
  ['allowsCamera', 'Allow the camera'],
  ['allowsCalendar', 'Allow the calendar'],
  ['allowsNotifications', 'Allow notifications'],
  ['hasWritableCalendar', 'Has a writable calendar'],
  ['hasScreenLock', 'Has biometrics or a passcode'],
  ['passesUnlock', 'Biometrics succeed'],
] as const;
const FONT_SCALES = [1, 1.3, 1.5, 2];

function formatInstant(instant: string | number): string {
  return new Date(instant).toLocaleString();
}

function Section({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  return (
    <section aria-label={title} style={styles.section}>
      <strong>{title}</strong>
      {children.length > 0 ? children : 'None'}
    </section>
  );
}

function Controls({ device, onRestart }: { device: DeviceControls; onRestart(): void }): ReactNode {
  const state = useStore(device.store);

  function setFontScale(fontScale: number): void {
    device.store.setState({ fontScale });
    onRestart();
  }

  return (
    <div style={styles.controls}>
      <Section title="Phone settings">
        {SWITCHES.map(([key, label]) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) => device.store.setState({ [key]: target.checked })}
            />{' '}
            {label}
          </label>
        ))}
        <label>
          Text size{' '}
          <select value={state.fontScale} onChange={({ target }) => setFontScale(Number(target.value))}>
            {FONT_SCALES.map((scale) => (
              <option key={scale} value={scale}>{`${scale * 100}%`}</option>
            ))}
          </select>
        </label>
      </Section>
      <Section title="Time">
        <button onClick={() => device.skipTime(0)}>Leave the app and return</button>
        <button onClick={() => device.skipTime(LOCK_TIMEOUT_MS)}>Skip 15 minutes</button>
        <button onClick={() => device.skipTime(DAY_MS)}>Skip 24 hours</button>
        <button onClick={() => device.skipTime(-state.clockOffsetMs)}>Reset the clock</button>
        <button onClick={onRestart}>Restart the app</button>
      </Section>
      <Section title="Notifications">
        {state.deliveredNotifications.map(({ identifier, title }) => (
          <button key={identifier} onClick={() => device.tapNotification(identifier)}>
            {title}
          </button>
        ))}
      </Section>
      <Section title="Calendar">
        {state.calendarEvents.map(({ id, title, startsAt, location }) => (
          <span key={id}>{[title, formatInstant(startsAt), location].filter(Boolean).join(' · ')}</span>
        ))}
      </Section>
      <Section title="Scheduled reminders">
        {state.scheduledNotifications.map(({ identifier, title, fireAt }) => (
          <span key={identifier}>{`${formatInstant(fireAt)} · ${title}`}</span>
        ))}
      </Section>
    </div>
  );
}

/** The app in a phone-sized frame, with the controls of the simulated phone beside it. */
export function DevicePanel(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [device, setDevice] = useState<DeviceControls>();
  return (
    <main style={styles.page}>
      <iframe
        ref={frameRef}
        title="Workline"
        src="/"
        style={styles.frame}
        onLoad={() => setDevice(frameRef.current?.contentWindow?.standInDevice)}
      />
      {device && (
        <Controls device={device} onRestart={() => frameRef.current?.contentWindow?.location.reload()} />
      )}
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    alignItems: 'flex-start',
    gap: 24,
    padding: 24,
    overflow: 'auto',
    background: '#E2E8F0',
    font: '14px/1.4 system-ui',
  },
  frame: { flex: 'none', width: 390, height: 844, border: '8px solid #0F172A', borderRadius: 28 },
  controls: {
    flex: 1,
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))',
    gap: 12,
  },
  section: {
    display: 'flex',
    flexDirection: 'column',
    gap: 8,
    padding: 16,
    borderRadius: 12,
    background: '#FFFFFF',
  },
} satisfies Record<string, CSSProperties>;

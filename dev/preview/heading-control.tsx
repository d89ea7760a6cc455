import { type CSSProperties, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { clampNumber } from '../../src/domain/math';
import { normalizeDegrees } from '../../src/domain/qibla';
import type { SettingsStore } from '../../src/storage';
import type { FakeServices } from '../stand-ins';
import { FLAT_PITCH_DEGREES } from '../stand-ins/sensor-simulation';

interface HeadingControlProps {
  services: FakeServices;
  /** The sensors simulate the magnetic field at its saved location. */
  settings: SettingsStore;
}

const MAX_PITCH_DEGREES = 60;
// The breakpoint of preview.css, from which there is space beside the phone.
const WIDE_WINDOW_QUERY = '(min-width: 900px)';

const KEY_STEPS: Record<string, [headingDegrees: number, pitchDegrees: number]> = {
  ArrowLeft: [-2, 0],
  ArrowRight: [2, 0],
  ArrowUp: [0, 5],
  ArrowDown: [0, -5],
};

const SLIDERS = [
  { name: 'headingDegrees', label: 'Heading (← →)', min: 0, max: 359 },
  { name: 'pitchDegrees', label: 'Pitch (↓ ↑)', min: FLAT_PITCH_DEGREES, max: MAX_PITCH_DEGREES },
] as const;

/** A popover is in the top layer, so the phone's frame does not clip it. */
function showOnWideWindow(popover: HTMLElement): () => void {
  const query = matchMedia(WIDE_WINDOW_QUERY);
  const updateVisibility = (): void => void popover.togglePopover(query.matches);
  updateVisibility();
  query.addEventListener('change', updateVisibility);
  return () => query.removeEventListener('change', updateVisibility);
}

/** Turns the simulated phone with the arrow keys, or with sliders beside it on a wide window. */
export function HeadingControl({ services: { motion }, settings }: HeadingControlProps): ReactNode {
  const position = useStore(settings, (state) => state.location);
  const { headingDegrees, pitchDegrees } = motion;
  const [attitude, setAttitude] = useState({ headingDegrees, pitchDegrees });

  useLayoutEffect(() => {
    Object.assign(motion, attitude, position && { position });
  }, [motion, attitude, position]);

  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent): void {
      const steps = KEY_STEPS[key];
      if (!steps || motion.subscriberCount === 0 || target instanceof HTMLInputElement) {
        return;
      }
      const [headingStep, pitchStep] = steps;
      const pitch = motion.pitchDegrees + pitchStep;
      setAttitude({
        headingDegrees: normalizeDegrees(motion.headingDegrees + headingStep),
        pitchDegrees: clampNumber(pitch, FLAT_PITCH_DEGREES, MAX_PITCH_DEGREES),
      });
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [motion]);

  return (
    <aside dir="ltr" popover="manual" ref={showOnWideWindow} style={PANEL_STYLE}>
      <strong>Simulated compass</strong>
      {SLIDERS.map(({ name, label, min, max }) => (
        <label key={name} style={LABEL_STYLE}>
          {label}: {Math.round(attitude[name])}°
          <input
            type="range"
            min={min}
            max={max}
            value={attitude[name]}
            onChange={({ target }) => setAttitude({ ...attitude, [name]: target.valueAsNumber })}
          />
        </label>
      ))}
    </aside>
  );
}

const PANEL_STYLE: CSSProperties = {
  inset: 'auto 16px 16px auto',
  width: 180,
  padding: 16,
  border: 0,
  borderRadius: 16,
  font: '13px system-ui',
};

const LABEL_STYLE: CSSProperties = { display: 'grid', gap: 4, marginTop: 12 };

import type { RideGlance } from '@shared/ports';

export const SYSTEM_ACTIONS = ['start', 'stop', 'follow'] as const;

/** All that the system and other apps can ask for. None of them discards a ride. */
export type SystemAction = (typeof SYSTEM_ACTIONS)[number];

/** One place where the system shows a ride. */
export interface Surface {
  /** Runs once before each ride's first glance. */
  prepare?(): Promise<void>;
  show(glance: RideGlance): Promise<void>;
  clear(): Promise<void>;
  /** For a surface whose buttons are not links. Returns how to stop listening. */
  onAction?(handler: (action: SystemAction) => void): () => void;
}

/** What a widget draws. Text only: iOS keeps it in UserDefaults, which cannot hold null. */
export interface Face {
  headline: string;
  detail: string;
  /** Distance left and arrival time; empty between rides. */
  figures: string;
  /** Opened by a tap on the widget. */
  url: string;
  buttonLabel: string;
  buttonUrl: string;
}

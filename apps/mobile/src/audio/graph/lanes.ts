import { msToFrames, voiceEndFrame, type Voice } from '@stepjam/core/music';

import { MAX_PARAM_EVENTS } from '../workarounds.ts';

/** Long enough for one note to have stopped ringing in the filters before the next. */
const REST_FRAMES = msToFrames(100);
/** A cut can add this many events to an envelope. */
const EVENTS_PER_CUT = 1;

/** The bookings of one chain. They are kept apart from its nodes, so that exports can plan ahead. */
export interface Lane {
  hasHighPass: boolean;
  hasLowPass: boolean;
  /** When its last voice ends. */
  quietFrame: number;
  queuedEvents: number;
}

export interface Booking {
  lane: Lane;
  /** When the voice before this one ends. */
  quietFrame: number;
}

/** Books a voice on one of a track's lanes, adding a lane if none is free. */
export function bookLane(lanes: Lane[], voice: Voice, nowFrame: number): Booking {
  const hasHighPass = voice.highPass !== null;
  const hasLowPass = voice.lowPass !== null;
  const events = voice.envelope.length + EVENTS_PER_CUT;

  const eventsAhead = (lane: Lane): number => (lane.quietFrame <= nowFrame ? 0 : lane.queuedEvents);
  const isFree = (lane: Lane): boolean =>
    lane.hasHighPass === hasHighPass &&
    lane.hasLowPass === hasLowPass &&
    lane.quietFrame + REST_FRAMES <= voice.startFrame &&
    eventsAhead(lane) + events <= MAX_PARAM_EVENTS;

  let lane = lanes.find(isFree);
  if (!lane) {
    lane = { hasHighPass, hasLowPass, quietFrame: 0, queuedEvents: 0 };
    lanes.push(lane);
  }

  const booking = { lane, quietFrame: lane.quietFrame };
  lane.queuedEvents = eventsAhead(lane) + events;
  lane.quietFrame = voiceEndFrame(voice);
  return booking;
}

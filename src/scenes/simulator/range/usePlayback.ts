import {useEffect, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import type {Shot} from '@/types/shot';

/** Playback runs at twice real time. */
const PLAYBACK_MS_PER_FLIGHT_S = 500;

/** Advances flightProgress from 0 to 1 over the flight of shot. Playback stops when shot changes or isEnabled is false. */
export function usePlayback(shot: Shot, isEnabled: boolean) {
  const [playingShot, setPlayingShot] = useState<Shot | null>(null);
  const [progress, setProgress] = useState(0);
  const isPlaying = isEnabled && playingShot === shot && progress < 1;

  if (playingShot && !isPlaying) {
    setPlayingShot(null);
  }

  useEffect(() => {
    if (playingShot) {
      let startTimeMs: number | undefined;
      const durationMs =
        playingShot.result.flightTimeS * PLAYBACK_MS_PER_FLIGHT_S;
      let frameId = requestAnimationFrame(function advanceFrame(timeMs) {
        startTimeMs ??= timeMs;
        setProgress((timeMs - startTimeMs) / durationMs);
        frameId = requestAnimationFrame(advanceFrame);
      });
      return () => cancelAnimationFrame(frameId);
    }
  }, [playingShot]);

  return {
    isPlaying,
    flightProgress: isPlaying ? progress : 1,
    onToggle: useLatestCallback(() => {
      setProgress(0);
      setPlayingShot(current => (current ? null : shot));
    }),
  };
}

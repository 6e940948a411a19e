import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { CameraFeedProps } from './CameraFeed';
import { decode } from './decoder.web';

const BETWEEN_FRAMES_MS = 150;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function readCodes(
  video: HTMLVideoElement,
  left: AbortSignal,
  onCode: (code: string) => void,
): Promise<void> {
  while (!left.aborted) {
    const codes = video.readyState >= video.HAVE_CURRENT_DATA ? await decode(video) : [];
    if (!left.aborted) codes.forEach(onCode);
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
  }
}

/** expo-camera's web view leaves the camera on for good if it is closed while still starting. */
export function CameraFeed({ torch, onCode, onFailure }: CameraFeedProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const report = useEffectEvent(onCode);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const leaving = new AbortController();
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });

    async function show(stream: MediaStream): Promise<void> {
      const screen = video.current;
      if (!screen) return;
      screen.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
      // Not `autoplay`, which a browser pauses whenever the picture is scrolled out of sight.
      await screen.play();
      await readCodes(screen, leaving.signal, (code) => report(code));
    }
    opening.then(show).catch(() => leaving.signal.aborted || fail());

    return () => {
      leaving.abort();
      opening.then(
        (stream) => stream.getTracks().forEach((each) => each.stop()),
        () => undefined,
      );
    };
  }, []);

  useEffect(() => {
    // A camera with no torch may refuse.
    const wanted = { torch } as MediaTrackConstraintSet;
    track?.applyConstraints({ advanced: [wanted] }).catch(() => undefined);
  }, [track, torch]);

  return <video ref={video} aria-hidden muted playsInline style={FILL} />;
}

import { useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { smoothAttitude } from '../../lib/finder/attitudeFilter';
import { computeFrame, type FinderFrame, type FinderScene } from '../../lib/finder/frame';
import { isPhoneUpright } from '../../lib/finder/projection';
import { type Attitude, turnAttitude } from '../../lib/orientation/attitude';
import type { OrientationState } from '../../store/orientationStore';
import { useStores } from '../../store/StoresContext';

/** Null while there is no reading or the phone is tilted. */
export type AnimatedFrame = SharedValue<FinderFrame | null>;

/** The part of a frame that decides which views exist. */
export type FrameContent = { isTilted: boolean; labelIds: string[]; hasUnlabelled: boolean; hasArrow: boolean };

function getContent(frame: FinderFrame | null, isTilted: boolean): FrameContent {
  return {
    isTilted,
    labelIds: frame?.labels.map(({ id }) => id) ?? [],
    hasUnlabelled: Boolean(frame?.unlabelledCount),
    hasArrow: Boolean(frame?.arrow),
  };
}

/** Each sensor reading moves the views through `frame`. The caller re-renders only when `content` changes. */
export function useFinderFrame(
  scene: FinderScene,
  declinationDeg: number,
): { frame: AnimatedFrame; content: FrameContent } {
  const { orientation } = useStores();
  const frame = useSharedValue<FinderFrame | null>(null);
  const [content, setContent] = useState(() => getContent(null, false));
  const previousRef = useRef({ attitude: null as Attitude | null, content });

  useEffect(() => {
    function updateFrame({ attitude: reading }: OrientationState): void {
      const previous = previousRef.current;
      const attitude = reading && smoothAttitude(previous.attitude, reading);
      const isTilted = attitude !== null && !isPhoneUpright(attitude, !previous.content.isTilted);
      const nextFrame = attitude && !isTilted ? computeFrame(scene, turnAttitude(attitude, declinationDeg)) : null;
      const nextContent = getContent(nextFrame, isTilted);
      previousRef.current = { attitude, content: nextContent };
      frame.set(nextFrame);
      if (JSON.stringify(nextContent) !== JSON.stringify(previous.content)) setContent(nextContent);
    }
    updateFrame(orientation.getState());
    return orientation.subscribe(updateFrame);
  }, [orientation, scene, declinationDeg, frame]);

  return { frame, content };
}

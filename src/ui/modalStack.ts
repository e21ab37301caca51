import { createContext, useContext, useId, useLayoutEffect, type Dispatch, type SetStateAction } from 'react';

type ModalStack = { modalIds: readonly string[]; setModalIds?: Dispatch<SetStateAction<string[]>> };

/** The open sheets, bottom first. Screen readers reach only the last one. */
export const ModalStackContext = createContext<ModalStack>({ modalIds: [] });

/** Adds the calling sheet to the stack while `isActive`, and returns whether another one is above it. */
export function useIsCovered(isActive: boolean): boolean {
  const id = useId();
  const { modalIds, setModalIds } = useContext(ModalStackContext);
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    setModalIds?.((ids) => [...ids, id]);
    return () => setModalIds?.((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isActive, setModalIds]);
  return modalIds.includes(id) && modalIds.at(-1) !== id;
}

import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has a screen reader speak `text` when it appears or changes. A falsy `text` is not spoken. */
export function useAnnouncement(text) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (text) {
      screenReader.announce(text);
    }
  }, [screenReader, text]);
}

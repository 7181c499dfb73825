import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/**
 * Returns a function that gives equal content the same record id, so a retry makes no duplicate.
 * Edited content gets a new id, or the server would take it for a retry.
 */
export function useContentId() {
  const { createId } = useServices();
  const [idsByJson] = useState(() => new Map());

  return function getContentId(content) {
    const json = JSON.stringify(content);
    if (!idsByJson.has(json)) {
      idsByJson.set(json, createId());
    }
    return idsByJson.get(json);
  };
}

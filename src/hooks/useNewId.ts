import { useState } from 'react';
import { useServices } from './useServices';

/** One id for the lifetime of a form, so that saving again after a timeout makes no duplicate. */
export function useNewId(): string {
  const [id] = useState(useServices().createId);
  return id;
}

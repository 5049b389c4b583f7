import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

/** One key for as long as a form is open, so that saving it twice adds one record. */
export function useRepeatKey(): string {
  const [key] = useState(() => nanoid());
  return key;
}

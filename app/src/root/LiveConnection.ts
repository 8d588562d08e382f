import { useEffect } from 'react';
import { keepSocketOpen, refreshOnFrames } from '@/shared/services';

export function LiveConnection(): null {
  useEffect(refreshOnFrames, []);
  useEffect(keepSocketOpen, []);
  return null;
}

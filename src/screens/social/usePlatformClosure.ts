import type { Platform } from '../../types/filters';

export interface ClosureText {
  statusText: string;
  reasonText: string;
}

export function usePlatformClosure(_platform: Platform): ClosureText | null {
  return null;
}

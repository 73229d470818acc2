import { router } from 'expo-router';

export const DETAIL_TABS = ['transcript', 'summary', 'mindMap'] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];

/** Where Recording detail opens. */
export interface DetailLocation {
  id: string;
  tab?: DetailTab;
  startMs?: number;
  segmentId?: string;
  /** A search query whose matches are highlighted. */
  query?: string;
}

export function openRecording(location: DetailLocation): void {
  router.push({ pathname: '/recording/[id]', params: { ...location } });
}

import { router } from 'expo-router';

import { type AyahId, getPageFirstAyahId } from '../../domain/quran';
import { loadQuranMetadata } from '../../storage';

export function openReader(ayahId: AyahId): void {
  router.navigate(`/quran/read?ayahId=${ayahId}`);
}

export function openHighlightedAyah(ayahId: AyahId): void {
  router.navigate(`/quran/read?ayahId=${ayahId}&highlight=true`);
}

export function openPage(pageNumber: number): void {
  openReader(getPageFirstAyahId(loadQuranMetadata(), pageNumber));
}

import { openURL } from 'expo-linking';
import { apiUrl } from '../api';
import { currentLanguage } from '../i18n';

/** A page of the public site, in the user's language. */
export function siteUrl(path: string): string {
  return `${apiUrl()}${path}${currentLanguage() === 'en' ? '?lang=en' : ''}`;
}

export function openSite(path: string): void {
  void openURL(siteUrl(path));
}

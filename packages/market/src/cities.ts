import data from '../data/saudi-cities.json';
import type { Named } from './language';
import { foldedWords, stems, withoutArticle } from './words';

export interface Point {
  lat: number;
  lng: number;
}

export interface City extends Named, Point {
  id: string;
  region: Named;
  aliases: string[];
}

const regions = new Map<string, Named>(data.regions.map((region) => [region.id, region]));

/** The capital, then the largest first, which is the order that pickers show. */
export const CITIES: City[] = data.cities
  .map((city) => ({ city, rank: city.id === 'riyadh' ? Infinity : (city.population ?? 0) }))
  .sort((a, b) => b.rank - a.rank)
  .map(({ city }) => ({ ...city, region: regions.get(city.regionId)! }));

const citiesById = new Map(CITIES.map((city) => [city.id, city]));

export function isCityId(id: string): boolean {
  return citiesById.has(id);
}

export function cityById(id: string): City {
  const city = citiesById.get(id);
  if (!city) throw new Error(`Unknown city: ${id}`);
  return city;
}

export function cityNames(city: City): string[] {
  return [city.nameAr, city.nameEn, ...city.aliases];
}

/** Cities with a name or alias whose words begin with the typed ones. */
export function findCities(typed: string): City[] {
  const wanted = foldedWords(typed);
  return CITIES.filter((city) =>
    cityNames(city).some((name) => {
      const words = foldedWords(name);
      const forms = [...words, ...stems(name), words.join('')];
      return wanted.every((word) =>
        forms.some((form) => form.startsWith(word) || form.startsWith(withoutArticle(word))),
      );
    }),
  );
}

import { COUNTRIES, getCountryForRegion, getRulesLink } from './countries';

test('covers the ten countries', () => {
  expect(COUNTRIES).toEqual(['NL', 'BE', 'GB-ENG', 'AU', 'ES', 'DE', 'AR', 'NZ', 'IN', 'FR']);
});

test.each([
  ['NL', 'outdoor', 'https://www.knhb.nl/spelregels-hockey'],
  ['NL', 'indoor', 'https://www.knhb.nl/spelregels-hockey'],
  ['BE', 'outdoor', 'https://hockey.be/nl/officials-division/spelregels-outdoor/'],
  ['BE', 'indoor', 'https://hockey.be/nl/officials-division/spelregels-indoor/'],
  ['DE', 'outdoor', 'https://magazin.hockey.de/faszination-hockey/hockey-regeln'],
  ['FR', 'outdoor', 'https://ffhockey.org/jouer-au-hockey/le-jeu.html'],
  ['FIH', 'outdoor', 'https://www.fih.hockey/about-fih/official-documents/rules-of-hockey'],
  ['FIH', 'indoor', 'https://www.fih.hockey/about-fih/official-documents/rules-of-hockey'],
])('%s %s links to a rules page', (country, variant, url) => {
  expect(getRulesLink(country, variant)).toEqual({ url, isHomePage: false });
});

test.each([
  ['GB-ENG', ['outdoor', 'indoor'], 'https://www.englandhockey.co.uk/'],
  ['AU', ['outdoor', 'indoor'], 'https://www.hockey.org.au/'],
  ['ES', ['outdoor', 'indoor'], 'https://eshockey.es/'],
  ['AR', ['outdoor', 'indoor'], 'https://www.cahockey.org.ar/'],
  ['NZ', ['outdoor', 'indoor'], 'https://hockeynz.co.nz/'],
  ['IN', ['outdoor', 'indoor'], 'https://www.hockeyindia.org/'],
  ['DE', ['indoor'], 'https://www.hockey.de/'],
  ['FR', ['indoor'], 'https://www.ffhockey.org/'],
])('%s %j links to the home page of the federation', (country, variants, url) => {
  for (const variant of variants) {
    expect(getRulesLink(country, variant)).toEqual({ url, isHomePage: true });
  }
});

test.each([
  ['NL', 'NL'],
  ['IN', 'IN'],
  ['GB', 'GB-ENG'],
  ['US', 'FIH'],
  [null, 'FIH'],
])('region %p defaults to %s', (regionCode, expectedCountry) => {
  expect(getCountryForRegion(regionCode)).toBe(expectedCountry);
});

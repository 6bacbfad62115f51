export const INTERNATIONAL = 'FIH';

/** The countries that have presets, as ISO 3166 codes. */
export const COUNTRIES = ['NL', 'BE', 'GB-ENG', 'AU', 'ES', 'DE', 'AR', 'NZ', 'IN', 'FR'];

const FIH_RULES_URL = 'https://www.fih.hockey/about-fih/official-documents/rules-of-hockey';

const RULES_URLS = {
  NL: {
    outdoor: 'https://www.knhb.nl/spelregels-hockey',
    indoor: 'https://www.knhb.nl/spelregels-hockey',
  },
  BE: {
    outdoor: 'https://hockey.be/nl/officials-division/spelregels-outdoor/',
    indoor: 'https://hockey.be/nl/officials-division/spelregels-indoor/',
  },
  DE: { outdoor: 'https://magazin.hockey.de/faszination-hockey/hockey-regeln' },
  FR: { outdoor: 'https://ffhockey.org/jouer-au-hockey/le-jeu.html' },
  [INTERNATIONAL]: { outdoor: FIH_RULES_URL, indoor: FIH_RULES_URL },
};

const FEDERATION_URLS = {
  'GB-ENG': 'https://www.englandhockey.co.uk/',
  AU: 'https://www.hockey.org.au/',
  ES: 'https://eshockey.es/',
  DE: 'https://www.hockey.de/',
  AR: 'https://www.cahockey.org.ar/',
  NZ: 'https://hockeynz.co.nz/',
  IN: 'https://www.hockeyindia.org/',
  FR: 'https://www.ffhockey.org/',
};

/** Returns the rules page, or the federation's home page where no rules page is known. */
export function getRulesLink(country, variant) {
  const rulesUrl = RULES_URLS[country]?.[variant];
  return { url: rulesUrl ?? FEDERATION_URLS[country], isHomePage: !rulesUrl };
}

/** Maps a device region code to a country with presets. A device reports England as 'GB'. */
export function getCountryForRegion(regionCode) {
  const country = regionCode === 'GB' ? 'GB-ENG' : regionCode;
  return COUNTRIES.includes(country) ? country : INTERNATIONAL;
}

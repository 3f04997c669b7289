export interface Locale {
  /** Returns a BCP 47 tag, such as `en-GB`. */
  getLanguageTag(): string;
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region setting. */
  getCountryCode(): string;
}

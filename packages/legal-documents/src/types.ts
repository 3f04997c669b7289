export interface LegalLink {
  label: string;
  url: string;
}

/** All strings are plain text; a renderer must escape them. */
export interface LegalSection {
  heading: string;
  paragraphs?: readonly string[];
  listItems?: readonly string[];
  links?: readonly LegalLink[];
}

export interface LegalDocument {
  title: string;
  summary: string;
  /** ISO 8601 date of the latest change to the text. */
  updatedOn: string;
  sections: readonly LegalSection[];
}

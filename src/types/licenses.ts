export interface Credit {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyright: string;
  /** An index into `LicenseCatalog.texts`, which holds each distinct text once. */
  textIndex: number;
}

export interface LicenseCatalog {
  sections: { title: string; credits: Credit[] }[];
  texts: string[];
}

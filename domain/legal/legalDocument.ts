export interface LegalSection {
  heading: string;
  paragraphs: string[];
  /** Builds a last paragraph from the governorate's retention period, which is null until one is chosen. */
  describeRetention?(monthCount: number | null): string;
}

export interface LegalDocument {
  title: string;
  sections: LegalSection[];
}

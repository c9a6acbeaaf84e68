import type { FieldOwner, ProfileId, SignerRole, Stage, Treatment } from '../vocabulary';

export interface Option {
  value: string;
  label: string;
}

export interface FieldRule {
  owner: FieldOwner;
  /** A property of the record (`taxId`) or a key of its `fields`. */
  key: string;
  label: string;
  hint?: string;
  /** `choices` holds several options joined by commas; `flag` holds `yes` or `no`. The default is `text`. */
  input?: 'text' | 'longText' | 'number' | 'choice' | 'choices' | 'flag';
  options?: Option[];
  /** Required at this stage and every later one. Absent for an optional field. */
  requiredFrom?: Stage;
  /** Required only for this kind of waste. */
  onlyFor?: 'hazardous' | 'nonHazardous';
  /** Who enters a field of a line. */
  enteredBy?: 'driver' | 'disposal';
}

export interface DocumentKind {
  title: string;
  /** What the document is, and what it is not. Printed on every PDF. */
  notice: string;
  firstSigner: 'generator' | 'transporter';
  declarations: Record<SignerRole, string>;
}

export interface Deadline {
  key: string;
  label: string;
  /** Days after issue. An organisation can set its own. */
  days: number;
}

/** One country's rules, as data. A change to a released profile takes a new version. */
export interface Profile {
  id: ProfileId;
  version: number;
  name: string;
  fields: FieldRule[];
  /** Beyond one manifest for each route and generator. */
  splitBy: ('site' | 'hazard')[];
  documents: { hazardous: DocumentKind; nonHazardous: DocumentKind };
  /** The hauler makes the official number of a hazardous load itself, at planning. */
  allocatesConsignmentCode?: boolean;
  containerTypes: Option[];
  treatmentCodes: (Option & { treatment: Treatment; interim?: boolean })[];
  /** The law's own test of a difference at receipt, beside the 5% flag. */
  discrepancy?: { weightPercent: number; pieceCount: boolean };
  deadlines: Deadline[];
  retentionYears: number | null;
  exportFormat?: 'epa-emanifest' | 'defra-receipt';
}

import { SIGNER_ROLES, type BatchStatus, type ManifestStatus, type SignerRole, type Stage } from '../vocabulary';
import { hasArrived, isFinished } from './batch';

export interface LineFacts {
  /** Null while a signature names a stop whose collection has not arrived. */
  status: BatchStatus | null;
  signedBy: Record<SignerRole, boolean>;
}

export interface ManifestFacts {
  voided: boolean;
  lines: LineFacts[];
  /** The stage of each required field that is empty. */
  missing: Stage[];
}

export function awaitedSigners(lines: LineFacts[]): SignerRole[] {
  return SIGNER_ROLES.filter((role) => lines.length === 0 || lines.some((line) => !line.signedBy[role]));
}

export function manifestStatus({ voided, lines, missing }: ManifestFacts): ManifestStatus {
  if (voided) return 'void';
  const statuses = lines.flatMap((line) => line.status ?? []);
  const awaited = awaitedSigners(lines);
  const issued =
    statuses.length === lines.length &&
    awaited.every((role) => role === 'receiver') &&
    missing.every((stage) => stage === 'close');
  if (!issued) return 'draft';
  if (awaited.length === 0 && missing.length === 0 && statuses.every(isFinished)) return 'closed';
  return statuses.some((status) => status === 'in_transit' || hasArrived(status)) ? 'in_transit' : 'issued';
}

export const isFinal = (status: ManifestStatus): boolean => status === 'closed' || status === 'void';

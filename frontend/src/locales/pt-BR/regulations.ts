import { REGULATIONS_PT_BR } from '@waste/core';

export const regulations: Record<string, string> = { ...REGULATIONS_PT_BR };

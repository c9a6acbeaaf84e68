import Big from 'big.js';

export interface Component {
  name: string;
  mgPerKg: number | null;
}

const MG_PER_KG_IN_A_PERCENT = 10_000;

/** One substance a line, as `Lead: 500 mg/kg`, `Xylene: 2.5%` or a name alone. Null if a line is none of these. */
export function readComponents(typed: string): Component[] | null {
  const components: Component[] = [];
  for (const line of typed.split(/[\n;]/).filter((part) => part.trim() !== '')) {
    const [, name, amount, unit] = /^([^:]+)(?:: *(\d{1,7}(?:\.\d{1,6})?) *(mg\/kg|%))?$/i.exec(line.trim()) ?? [];
    if (!name) return null;
    const mgPerKg = amount ? new Big(amount).times(unit === '%' ? MG_PER_KG_IN_A_PERCENT : 1).toNumber() : null;
    if (mgPerKg !== null && (mgPerKg === 0 || mgPerKg > 100 * MG_PER_KG_IN_A_PERCENT)) return null;
    components.push({ name: name.trim(), mgPerKg });
  }
  return components.length > 0 ? components : null;
}

/** Defra's codes for persistent organic pollutants. */
export const POP_CODES = (
  'ALD CHL CLD DCF DDT DECABDE DLD END ENDN HBB HBCD HCB HCBD HCH HEPTABDE HEXABDE HPT MRX PBDES PCB PCDD_PCDF PCNS ' +
  'PCP PECBZ PENTABDE PFHXS PFOA PFOS SCCPS TETRABDE TOX'
).split(' ');

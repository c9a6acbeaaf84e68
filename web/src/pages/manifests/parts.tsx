import { Box, ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { Option } from '@waste/core';
import type { ManifestFact, Mark } from '@waste/frontend';
import type { ReactNode } from 'react';
import { Facts } from '../../components/Facts';
import { Tag } from '../../components/StatusChip';
import { colors } from '../../styles/theme';

/** Chips or buttons in a row that wraps. */
export const Cluster = ({ children, end }: { children: ReactNode; end?: boolean }) => (
  <Box
    sx={{
      display: 'flex',
      justifyContent: end ? 'flex-end' : undefined,
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 0.75,
      '&:empty': { display: 'none' },
    }}
  >
    {children}
  </Box>
);

export function Marks({ marks, children }: { marks: Mark[]; children?: ReactNode }) {
  return (
    <Cluster>
      {children}
      {marks.map(({ label, tone }) => (
        <Tag key={label} tone={tone}>
          {label}
        </Tag>
      ))}
    </Cluster>
  );
}

export const FactNote = ({ children }: { children: ReactNode }) => (
  <span style={{ display: 'block', fontSize: 13, fontWeight: 400, color: colors.tones.underWay.text }}>{children}</span>
);

export function RecordFacts({ facts }: { facts: ManifestFact[] }) {
  const items = facts.map(({ label, value, missing, note }) => ({
    label,
    value: (
      <>
        {missing ? <Tag tone="refused">{value}</Tag> : value}
        {note && <FactNote>{note}</FactNote>}
      </>
    ),
  }));
  return <Facts items={items} minColumnWidth={190} />;
}

interface SegmentsProps {
  label: string;
  options: Option[];
  value: string;
  onChange: (value: string) => void;
}

/** A few short choices in a grey track. */
export function Segments({ label, options, value, onChange }: SegmentsProps) {
  return (
    <ToggleButtonGroup
      exclusive
      aria-label={label}
      value={value}
      onChange={(_event, chosen: string | null) => chosen !== null && onChange(chosen)}
      sx={{
        p: '3px',
        width: 'fit-content',
        maxWidth: '100%',
        bgcolor: colors.field,
        '&& .MuiToggleButton-root': {
          m: 0,
          px: 1.75,
          py: 0.5,
          minHeight: 39,
          border: 0,
          borderRadius: '8px',
          lineHeight: 1.25,
          color: colors.secondText,
        },
        '&& .MuiToggleButton-root.Mui-selected': {
          bgcolor: colors.card,
          color: colors.text,
          boxShadow: '0 1px 3px rgb(15 23 42 / 0.18)',
        },
      }}
    >
      {options.map((option) => (
        <ToggleButton key={option.value} value={option.value}>
          {option.label}
        </ToggleButton>
      ))}
    </ToggleButtonGroup>
  );
}

export const SEVERITY = {
  waiting: 'warning',
  underWay: 'info',
  neutral: 'info',
  done: 'success',
  refused: 'error',
} as const satisfies Record<Mark['tone'], string>;
